import {
  canBeDuplicate,
  createFingerprint,
  getDuplicateSizeRange,
  type Fingerprint,
} from '../../domain/duplicates/fingerprint';
import { computeSimilarity, createShingles, isDuplicateSimilarity } from '../../domain/duplicates/shingles';
import type { DuplicateNote } from '../../models/DuplicateNote';
import { NOTE_COLUMNS, toNote, type NoteRow } from '../notes/noteRows';
import type { RepositoryContext } from '../RepositoryContext';

export interface DuplicateRepository {
  /** The saved notes, other than `excludedNoteId`, whose body duplicates `text`. The most similar comes first. */
  findDuplicates(text: string, excludedNoteId: string): Promise<DuplicateNote[]>;
}

export function createDuplicateRepository({ database }: RepositoryContext): DuplicateRepository {
  async function findCandidateIds(fingerprint: Fingerprint): Promise<string[]> {
    const rows = await database.getAll<Fingerprint & { id: string }>(
      `SELECT note_id AS id, shingle_count AS shingleCount, histogram
       FROM note_fingerprints
       WHERE shingle_count BETWEEN :minCount AND :maxCount`,
      getDuplicateSizeRange(fingerprint.shingleCount),
    );
    return rows.filter((row) => canBeDuplicate(fingerprint, row)).map((row) => row.id);
  }

  return {
    async findDuplicates(text, excludedNoteId) {
      const shingles = createShingles(text);
      if (shingles.size === 0) return [];
      const candidateIds = await findCandidateIds(createFingerprint(shingles));
      const candidates = await database.getAll<NoteRow>(
        `SELECT ${NOTE_COLUMNS}
         FROM notes
         WHERE id IN (SELECT value FROM json_each(:candidateIds)) AND id <> :excludedNoteId AND deleted_at IS NULL
         ORDER BY date DESC`,
        { candidateIds: JSON.stringify(candidateIds), excludedNoteId },
      );
      return candidates
        .map((row) => ({ ...toNote(row), similarity: computeSimilarity(shingles, createShingles(row.body)) }))
        .filter((note) => isDuplicateSimilarity(note.similarity))
        .sort((left, right) => right.similarity - left.similarity);
    },
  };
}
