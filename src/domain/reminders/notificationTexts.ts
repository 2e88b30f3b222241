import type { WordSummary } from '../../models/Lexicon';
import type { TitledReminder } from '../../models/Reminder';

export interface NotificationText {
  title: string;
  body: string;
  url: string;
}

export type NotificationWord = Pick<WordSummary, 'strongId' | 'language' | 'translit' | 'gloss'>;

const MAX_LISTED_TITLES = 3;

function getRepeatingUrl(reminders: readonly TitledReminder[]): string {
  const urls = new Set(
    reminders.flatMap(({ target }) =>
      target.type === 'wordOfDay' ? [] : [`sheaf://${target.type}/${encodeURIComponent(target.id)}`],
    ),
  );
  const [firstUrl] = urls;
  if (firstUrl && urls.size === 1) return firstUrl;
  return reminders.every(({ target }) => target.type === 'prayer') ? 'sheaf://prayers' : 'sheaf://today';
}

function getRepeatingTitle(hasPrayer: boolean, hasPlan: boolean): string {
  if (hasPrayer && hasPlan) return 'Time to read and pray';
  return hasPlan ? 'Time to read' : 'Time to pray';
}

/** A withheld title contributes nothing to the body, not even to a count. */
export function getRepeatingText(
  reminders: readonly TitledReminder[],
  isAppLockEnabled: boolean,
): NotificationText {
  const titles = [
    ...new Set(
      reminders.flatMap(({ target, title }) =>
        title === null || (target.type === 'prayer' && isAppLockEnabled) ? [] : [title],
      ),
    ),
  ];
  const listedTitles = titles.slice(0, MAX_LISTED_TITLES).join(' · ');
  const overflowCount = titles.length - MAX_LISTED_TITLES;
  const body = overflowCount > 0 ? `${listedTitles} and ${overflowCount} more` : listedTitles;

  return {
    title: getRepeatingTitle(
      reminders.some(({ target }) => target.type === 'prayer'),
      reminders.some(({ target }) => target.type === 'plan'),
    ),
    body: body || 'Take a quiet moment.',
    url: getRepeatingUrl(reminders),
  };
}

export function getWordText(word: NotificationWord): NotificationText {
  return {
    title: `Word of the day: ${word.translit}`,
    body: `${word.language} for “${word.gloss}”`,
    url: `sheaf://word/${word.strongId}`,
  };
}
