import type { PrayerContent } from '../../models/Prayer';
import { formatReferences } from '../references/formatReferences';

function getContentKey({ title, body, ref, themes, isPrivate }: PrayerContent): string {
  return JSON.stringify([title, body, ref && formatReferences([ref]), themes, isPrivate]);
}

export function isSamePrayerContent(left: PrayerContent, right: PrayerContent): boolean {
  return getContentKey(left) === getContentKey(right);
}
