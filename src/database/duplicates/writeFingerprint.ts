import type { SqlExecutor } from '../../device/SqlDatabase';
import { createFingerprint } from '../../domain/duplicates/fingerprint';
import { createShingles } from '../../domain/duplicates/shingles';

/** Belongs in the transaction that saves the note, after its row is written. */
export async function writeFingerprint(
  transaction: SqlExecutor,
  noteId: string,
  body: string,
): Promise<void> {
  await transaction.run(
    `INSERT INTO note_fingerprints (note_id, shingle_count, histogram)
     VALUES (:noteId, :shingleCount, :histogram)
     ON CONFLICT (note_id) DO UPDATE SET shingle_count = excluded.shingle_count, histogram = excluded.histogram`,
    { noteId, ...createFingerprint(createShingles(body)) },
  );
}
