import { flagRepeats } from '../../domain/import/flagRepeats';
import { createEmptyContent } from '../../domain/notes/noteContent';
import type { ImportCandidate, Outline } from '../../models/Outline';
import { writeNote } from '../notes/writeNote';
import type { RepositoryContext } from '../RepositoryContext';

export interface ImportRepository {
  previewOutlines(outlines: readonly Outline[]): Promise<ImportCandidate[]>;
  /** Adds every outline as a new note, or none. */
  importOutlines(outlines: readonly Outline[]): Promise<void>;
}

export function createImportRepository({ database, clock, createId }: RepositoryContext): ImportRepository {
  return {
    async previewOutlines(outlines) {
      const existingNotes = await database.getAll<Pick<Outline, 'title' | 'date'>>(
        `SELECT title, date
         FROM notes
         WHERE deleted_at IS NULL AND date IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(outlines.map((outline) => outline.date))],
      );
      return flagRepeats(outlines, existingNotes);
    },

    importOutlines: (outlines) =>
      database.runTransaction(async (transaction) => {
        const startMs = clock.getNow().getTime() - outlines.length;
        for (const [index, outline] of outlines.entries()) {
          // Distinct creation times keep the notes of one date in the file's order.
          const createdAt = new Date(startMs + index).toISOString();
          await writeNote(
            transaction,
            createId(),
            { ...createEmptyContent(outline.date), ...outline },
            createdAt,
          );
        }
      }),
  };
}
