import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenReader } from '../../hooks/useOpenReader';
import type { JournalSearchResult } from '../../models/JournalSearch';

export function useOpenResult(): (result: JournalSearchResult) => void {
  const navigation = useAppNavigation();
  const openReader = useOpenReader();
  return (result) => {
    switch (result.kind) {
      case 'note':
      case 'lesson':
        return navigation.push('NoteDetail', { noteId: result.id });
      case 'prayer':
      case 'answer':
        return navigation.push('PrayerDetail', { prayerId: result.id });
      case 'reflection':
        return navigation.push('Reflection', { sessionId: result.id });
      case 'series':
        return navigation.push('SeriesDetail', { seriesId: result.id });
      case 'highlight':
      case 'verse':
        return openReader([result.ref]);
    }
  };
}
