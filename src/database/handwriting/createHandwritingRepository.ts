import type { Stroke } from '../../models/Handwriting';
import type { RepositoryContext } from '../RepositoryContext';
import { readStrokes } from './strokeReads';

export interface HandwritingRepository {
  /** In drawing order: as last saved, or with the draft's changes applied. */
  getStrokes(noteId: string, revision: 'saved' | 'draft'): Promise<Stroke[]>;
}

export function createHandwritingRepository({ database }: RepositoryContext): HandwritingRepository {
  return {
    getStrokes: async (noteId, revision) =>
      (await readStrokes(database, [noteId], revision)).get(noteId) ?? [],
  };
}
