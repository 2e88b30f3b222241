import type { ReactElement } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PLAN_ICONS } from '../../components/plans/planIcons';
import { QueryView } from '../../components/QueryView';
import { formatReferences } from '../../domain/references/formatReferences';
import { joinCaption } from '../../domain/text/formatText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWordSummary } from '../../hooks/useLexicon';
import { usePlanList, usePlanReadingsOn } from '../../hooks/usePlans';
import type { CalendarDate } from '../../models/dates';
import type { PlanReading } from '../../models/Plan';

function ReadingRow({ reading: { plan, day } }: { reading: PlanReading }): ReactElement {
  const navigation = useAppNavigation();
  const isRead = day.readAt !== null;
  return (
    <ListRow
      icon={isRead ? 'check' : PLAN_ICONS[plan.kind]}
      tone={isRead ? 'solid' : 'primary'}
      title={formatReferences(day.refs)}
      subtitle={joinCaption(plan.title, `Day ${day.index + 1}`, isRead && 'Read')}
      onPress={() =>
        plan.kind === 'group'
          ? navigation.navigate('GroupDay', { groupId: plan.id, dayIndex: day.index })
          : navigation.navigate('PlanReading', { planId: plan.id, dayIndex: day.index })
      }
    />
  );
}

/** Opens the entry even when its summary failed to load: that screen has the error state and the retry. */
function WordRow({ strongId }: { strongId: string }): ReactElement {
  const navigation = useAppNavigation();
  const word = useWordSummary(strongId).data;
  return (
    <ListRow
      icon="type"
      title={word ? joinCaption(word.translit, word.gloss) : 'A word from today’s verse'}
      subtitle="Word of the day"
      onPress={() => navigation.navigate('WordEntry', { strongId })}
    />
  );
}

function PlansRow(): ReactElement {
  const navigation = useAppNavigation();
  const hasNoPlans = usePlanList().data?.length === 0;
  return (
    <ListRow
      icon="list"
      title={hasNoPlans ? 'Choose a reading plan' : 'Reading plans'}
      subtitle={hasNoPlans ? 'Thirty days, a year, or with friends' : undefined}
      onPress={() => navigation.navigate('Plans')}
    />
  );
}

export function DailyReadings({
  currentDate,
  wordStrongId,
}: {
  currentDate: CalendarDate;
  wordStrongId: string;
}): ReactElement {
  return (
    <QueryView query={usePlanReadingsOn(currentDate)} layout="inline">
      {(readings) => (
        <ListGroup>
          {readings.map((reading) => (
            <ReadingRow key={`${reading.plan.id}:${reading.day.index}`} reading={reading} />
          ))}
          <WordRow strongId={wordStrongId} />
          <PlansRow />
        </ListGroup>
      )}
    </QueryView>
  );
}
