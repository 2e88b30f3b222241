import type { ReactElement } from 'react';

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

export interface DateValues {
  cadence: Cadence;
  dates: CalendarDate[];
}

interface CreateDatesStepProps {
  schedule: VerseRef[][];
  /** `dates` is rebuilt from its first item when its length differs from the schedule's. */
  values: DateValues;
  isSubmitting: boolean;
  onChange(values: DateValues): void;
  onSubmit(days: GroupDay[]): void;
  onBack(): void;
}

export function CreateDatesStep({
  schedule,
  values: { cadence, dates: chosenDates },
  isSubmitting,
  onChange,
  onSubmit,
  onBack,
}: CreateDatesStepProps): ReactElement {
  const currentDate = useCurrentDate();
  const [startDate = currentDate] = chosenDates;
  const dates =
    chosenDates.length === schedule.length ? chosenDates : buildDates(startDate, schedule.length, cadence);
  useBackButton(onBack);

  function rebuildDates(nextStartDate: CalendarDate, nextCadence: Cadence): void {
    onChange({ cadence: nextCadence, dates: buildDates(nextStartDate, schedule.length, nextCadence) });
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
      <PlanDateList
        schedule={schedule}
        dates={dates}
        currentDate={currentDate}
        onChange={(nextDates) => onChange({ cadence, dates: nextDates })}
      >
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
