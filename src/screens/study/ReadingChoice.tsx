import { useState, type ReactElement } from 'react';

import { PassagePickerSheet } from '../../components/bible/PassagePickerSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatReferences } from '../../domain/references/formatReferences';
import type { PlanReading } from '../../models/Plan';
import type { StudyOptions } from '../../models/StudySession';

export interface ReadingOption extends Pick<StudyOptions, 'passages' | 'planDay'> {
  caption: string;
}

interface ReadingChoiceProps {
  options: ReadingOption[];
  value: ReadingOption;
  onChange(option: ReadingOption): void;
}

export function toReadingOption({ plan, day }: PlanReading): ReadingOption {
  return {
    passages: day.refs,
    planDay: { planId: plan.id, dayIndex: day.index },
    caption: `${plan.title} · Day ${day.index + 1}`,
  };
}

function getOptionKey({ planDay, passages }: ReadingOption): string {
  return planDay ? `${planDay.planId}/${planDay.dayIndex}` : formatReferences(passages);
}

export function ReadingChoice({ options, value, onChange }: ReadingChoiceProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const optionsByKey = new Map([...options, value].map((option) => [getOptionKey(option), option]));

  return (
    <>
      <ListGroup label="What to read">
        {[...optionsByKey].map(([key, option]) => (
          <ListRow
            key={key}
            icon={option.planDay ? 'calendar' : 'book-open'}
            title={formatReferences(option.passages)}
            subtitle={option.caption}
            isSelected={key === getOptionKey(value)}
            onPress={() => onChange(option)}
          />
        ))}
        <ListRow icon="search" title="Choose a passage" onPress={() => setIsPicking(true)} />
      </ListGroup>
      {isPicking && (
        <PassagePickerSheet
          onSelect={(passages) => {
            onChange({ passages, planDay: null, caption: 'Your choice' });
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
