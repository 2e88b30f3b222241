import { createChapterRef } from '../../domain/references/verseRefs';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useNextPlanReadings, usePlanReading } from '../../hooks/usePlans';
import type { StudyRoutes } from '../../models/routes/StudyRoutes';
import { useReaderStore } from '../../stores/readerStore';
import { type ReadingOption, toReadingOption } from './ReadingChoice';

interface ReadingOptionsQuery {
  data: [ReadingOption, ...ReadingOption[]] | undefined;
  isError: boolean;
  refetch(): unknown;
}

const NO_PLAN_DAY = { planId: '', dayIndex: 0 };

/** What the route asks for, then the plans' next days, then the reader's current chapter. */
export function useReadingOptions({
  passages,
  planDay,
}: StudyRoutes['StudySetup'] = {}): ReadingOptionsQuery {
  const position = useReaderStore((state) => state.position);
  const nextReadings = useNextPlanReadings(useCurrentDate());
  const requestedReading = usePlanReading(planDay ?? NO_PLAN_DAY);
  const status = {
    isError: nextReadings.isError || requestedReading.isError,
    refetch: () => Promise.all([nextReadings.refetch(), requestedReading.refetch()]),
  };
  if (!nextReadings.data || requestedReading.data === undefined) return { ...status, data: undefined };

  const readerOption = {
    passages: [createChapterRef(position)],
    planDay: null,
    caption: 'Open in your Bible',
  };
  const [firstOption = readerOption, ...otherOptions] = [
    ...(requestedReading.data ? [toReadingOption(requestedReading.data)] : []),
    ...(passages && !requestedReading.data ? [{ passages, planDay: null, caption: 'Your choice' }] : []),
    ...nextReadings.data.map(toReadingOption),
    readerOption,
  ];
  return { ...status, data: [firstOption, ...otherOptions] };
}
