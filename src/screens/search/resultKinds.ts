import type { IconName } from '../../components/Icon';
import type { IconTileTone } from '../../components/IconTile';
import type { JournalKind, ResultKind } from '../../models/JournalSearch';

export const GROUP_LABELS: Record<ResultKind, string> = {
  note: 'Notes',
  lesson: 'Lessons',
  prayer: 'Prayers',
  answer: 'Answers',
  reflection: 'Reflections',
  series: 'Series',
  highlight: 'Highlights',
  verse: 'Bible',
};

export const KIND_TILES: Record<JournalKind, { icon: IconName; tone?: IconTileTone }> = {
  note: { icon: 'edit-3' },
  lesson: { icon: 'feather', tone: 'accent' },
  prayer: { icon: 'heart' },
  answer: { icon: 'sun', tone: 'accent' },
  reflection: { icon: 'clock' },
  series: { icon: 'layers' },
};
