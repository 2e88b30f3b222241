import { createPrayerRepository } from '../src/database/prayers/createPrayerRepository';
import type { RepositoryContext } from '../src/database/RepositoryContext';
import type { PrayerContent } from '../src/models/Prayer';
import { buildPrayerContent } from './factories/buildPrayerContent';

export function seedPrayer(
  context: RepositoryContext,
  overrides: Partial<PrayerContent> = {},
  prayerId = 'prayer-1',
): Promise<void> {
  return createPrayerRepository(context).savePrayer(prayerId, buildPrayerContent(overrides));
}
