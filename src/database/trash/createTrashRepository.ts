import { getNoteTitle } from '../../domain/notes/getNoteTitle';
import { getPurgeCutoff } from '../../domain/trash/trashRetention';
import type { TrashedItem, TrashKey } from '../../models/TrashedItem';
import { createNoteTrashRepository } from '../notes/createNoteTrashRepository';
import { createPrayerTrashRepository } from '../prayers/createPrayerTrashRepository';
import type { RepositoryContext } from '../RepositoryContext';

/** One trash over notes and prayers. */
export interface TrashRepository {
  /** The items that have not expired, most recently trashed first. */
  listItems(): Promise<TrashedItem[]>;
  trashItem(item: TrashKey): Promise<void>;
  restoreItem(item: TrashKey): Promise<void>;
  deleteItems(items: TrashKey[]): Promise<void>;
  purgeExpiredItems(): Promise<void>;
}

export function createTrashRepository(context: RepositoryContext): TrashRepository {
  const notes = createNoteTrashRepository(context);
  const prayers = createPrayerTrashRepository(context);

  return {
    async listItems() {
      const noteItems = (await notes.listTrashedNotes()).map((note): TrashedItem => ({
        kind: 'note',
        id: note.id,
        title: getNoteTitle(note),
        deletedAt: note.deletedAt,
      }));
      const prayerItems = (await prayers.listTrashedPrayers()).map((prayer): TrashedItem => ({
        ...prayer,
        kind: 'prayer',
      }));
      const cutoff = getPurgeCutoff(context.clock.getNow());
      return [...noteItems, ...prayerItems]
        .filter((item) => item.deletedAt >= cutoff)
        .sort((left, right) => Date.parse(right.deletedAt) - Date.parse(left.deletedAt));
    },

    trashItem: ({ kind, id }) => (kind === 'note' ? notes.trashNote(id) : prayers.trashPrayer(id)),

    restoreItem: ({ kind, id }) => (kind === 'note' ? notes.restoreNote(id) : prayers.restorePrayer(id)),

    async deleteItems(items) {
      for (const { kind, id } of items)
        await (kind === 'note' ? notes.deleteNote(id) : prayers.deletePrayer(id));
    },

    async purgeExpiredItems() {
      const cutoff = getPurgeCutoff(context.clock.getNow());
      await notes.purgeNotes(cutoff);
      await prayers.purgePrayers(cutoff);
    },
  };
}
