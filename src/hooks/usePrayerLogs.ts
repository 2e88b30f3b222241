import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createPrayerLogRepository } from '../database/prayers/createPrayerLogRepository';
import type { CalendarDate, DateRange } from '../models/dates';
import { playHaptic } from '../services/playHaptic';
import { useRepository } from './useRepository';

interface PrayedChange {
  prayerId: string;
  day: CalendarDate;
  isPrayed: boolean;
}

export function usePrayedDays(prayerId: string, range: DateRange): UseQueryResult<CalendarDate[]> {
  const repository = useRepository(createPrayerLogRepository);
  return useQuery({
    queryKey: ['prayers', 'prayedDays', prayerId, range],
    queryFn: () => repository.listPrayedDays(prayerId, range),
    // Keeps the calendar's days mounted while a month loads, so that a press is not lost.
    placeholderData: [],
    meta: { reads: ['prayers'] },
  });
}

export function useSetPrayed(): UseMutationResult<void, Error, PrayedChange> {
  const repository = useRepository(createPrayerLogRepository);
  return useMutation({
    mutationFn: async ({ prayerId, day, isPrayed }) => {
      await repository.setPrayed(prayerId, day, isPrayed);
      if (isPrayed) playHaptic();
    },
    meta: { writes: ['prayers'] },
  });
}
