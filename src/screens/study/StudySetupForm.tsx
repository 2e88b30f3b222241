import { useState, type ReactElement, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import { type BlockerSetup, getBlockingObstacle } from '../../services/blockerSetup';
import type { StudyOptions, StudySession } from '../../models/StudySession';
import { BlockingOptions } from './BlockingOptions';
import { ReadingChoice, type ReadingOption } from './ReadingChoice';

const DURATION_OPTIONS = [15, 30, 45, 60, null].map((value) => ({
  value,
  label: String(value ?? 'No limit'),
}));
const DEFAULT_MINUTES = 15;

interface StudySetupFormProps {
  header: ReactNode;
  /** The first is selected. */
  readingOptions: [ReadingOption, ...ReadingOption[]];
  latestSession: StudySession | null;
  blockerSetup: BlockerSetup;
  isStarting: boolean;
  onStart(options: StudyOptions): void;
}

export function StudySetupForm({
  header,
  readingOptions,
  latestSession,
  blockerSetup,
  isStarting,
  onStart,
}: StudySetupFormProps): ReactElement {
  const [minutes, setMinutes] = useState(latestSession ? latestSession.minutes : DEFAULT_MINUTES);
  const [reading, setReading] = useState(readingOptions[0]);
  const [shouldBlockApps, setShouldBlockApps] = useState(
    latestSession?.shouldBlockApps === true || getBlockingObstacle(blockerSetup) === null,
  );
  const { passages, planDay } = reading;

  const footer = (
    <ScreenFooter>
      <Button
        label="Begin"
        icon="clock"
        isLoading={isStarting}
        onPress={() => onStart({ minutes, passages, planDay, shouldBlockApps })}
      />
    </ScreenFooter>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <AppText variant="note">
          Read without hurry, write down what stays with you, and end in prayer.
        </AppText>
        <Stack gap="sm">
          <SectionLabel>Minutes</SectionLabel>
          <SegmentedControl
            label="Minutes"
            options={DURATION_OPTIONS}
            value={minutes}
            onChange={setMinutes}
          />
        </Stack>
        <ReadingChoice options={readingOptions} value={reading} onChange={setReading} />
        <BlockingOptions
          setup={blockerSetup}
          shouldBlockApps={shouldBlockApps}
          onChange={setShouldBlockApps}
        />
      </ScrollContent>
    </Screen>
  );
}
