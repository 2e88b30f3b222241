import { useState, type ReactElement } from 'react';

import type { GroupDay } from '../../../contract/fields';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { StartDateRow } from '../../components/plans/StartDateRow';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { buildDates, type Cadence } from '../../domain/groups/groupSchedules';
import { useBackButton } from '../../hooks/useBackButton';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import type { CalendarDate } from '../../models/dates';
import type { VerseRef } from '../../models/VerseRef';
import { PlanDateList } from './PlanDateList';

const CADENCE_OPTIONS = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekdays', label: 'Weekdays' },
  { value: 'weekly', label: 'Weekly' },
] as const;

interface CreateDatesStepProps {
  schedule: VerseRef[][];
  isSubmitting: boolean;
  onSubmit(days: GroupDay[]): void;
  onBack(): void;
}

export function CreateDatesStep({
  schedule,
  isSubmitting,
  onSubmit,
  onBack,
}: CreateDatesStepProps): ReactElement {
  const currentDate = useCurrentDate();
  const [cadence, setCadence] = useState<Cadence>('daily');
  const [dates, setDates] = useState(() => buildDates(currentDate, schedule.length, cadence));
  const [startDate = currentDate] = dates;
  useBackButton(onBack);

  function rebuildDates(nextStartDate: CalendarDate, nextCadence: Cadence): void {
    setCadence(nextCadence);
    setDates(buildDates(nextStartDate, schedule.length, nextCadence));
  }

  function submitDays(): void {
    onSubmit(dates.map((date, index) => ({ date, refs: schedule[index] ?? [] })));
  }

  return (
    <Screen
      header={<ScreenHeader title="Choose the dates" onLeadingPress={onBack} />}
      footer={
        <ScreenFooter>
          <Button label="Create group" isLoading={isSubmitting} onPress={submitDays} />
        </ScreenFooter>
      }
    >
      <PlanDateList schedule={schedule} dates={dates} currentDate={currentDate} onChange={setDates}>
        <ListGroup>
          <StartDateRow
            startDate={startDate}
            currentDate={currentDate}
            onChange={(date) => rebuildDates(date, cadence)}
          />
        </ListGroup>
        <SegmentedControl<Cadence>
          label="How often"
          options={CADENCE_OPTIONS}
          value={cadence}
          onChange={(nextCadence) => rebuildDates(startDate, nextCadence)}
        />
      </PlanDateList>
    </Screen>
  );
}
