import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { CONTENT_COLUMN, SPACING } from '../../constants/dimensions';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { getStepFraction } from '../../domain/study/studyTimers';
import { useTickingTime } from '../../hooks/useTickingTime';
import type { StudySession, StudyState } from '../../models/StudySession';

const STEPS: { state: StudyState; label: string }[] = [
  { state: 'running', label: 'Read' },
  { state: 'reflecting', label: 'Reflect' },
  { state: 'praying', label: 'Pray' },
];

export function StudySteps({ session }: { session: StudySession }): ReactElement {
  const currentFraction = getStepFraction(session, useTickingTime());
  const currentIndex = STEPS.findIndex(({ state }) => state === session.state);
  return (
    <Row style={styles.row}>
      {STEPS.map(({ label }, index) => (
        <Stack key={label} gap="xs" isFlexible>
          <ProgressBar
            label={label}
            fraction={index === currentIndex ? currentFraction : Number(index < currentIndex)}
          />
          <AppText
            variant={index === currentIndex ? 'captionStrong' : 'caption'}
            color={index === currentIndex ? 'primary' : 'textSecondary'}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {label}
          </AppText>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
