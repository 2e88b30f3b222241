import type { SqlExecutor } from '../src/device/SqlDatabase';
import { computeSimilarity, createShingles, isDuplicateSimilarity } from '../src/domain/duplicates/shingles';

/** The reference implementation of the duplicate check: compares `text` with every note. Returns sorted ids. */
export async function findDuplicatesExhaustively(database: SqlExecutor, text: string): Promise<string[]> {
  const shingles = createShingles(text);
  const notes = await database.getAll<{ id: string; body: string }>(
    'SELECT id, body FROM notes WHERE deleted_at IS NULL',
  );
  return notes
    .filter((note) => isDuplicateSimilarity(computeSimilarity(shingles, createShingles(note.body))))
    .map((note) => note.id)
    .sort();
}
