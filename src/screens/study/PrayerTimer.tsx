import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { SPACING } from '../../constants/dimensions';
import { formatTimer, getPrayedSeconds, getStepFraction } from '../../domain/study/studyTimers';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTickingTime } from '../../hooks/useTickingTime';
import type { StudySession } from '../../models/StudySession';

const MAX_DIAMETER = 228;
const MIN_DIAMETER = 176;
const MAX_HEIGHT_FRACTION = 0.3;
const STROKE_WIDTH = SPACING.sm;

export function PrayerTimer({ session }: { session: StudySession }): ReactElement {
  const { colors } = useAppTheme();
  const now = useTickingTime();
  const { height } = useWindowDimensions();
  const diameter = Math.max(MIN_DIAMETER, Math.min(MAX_DIAMETER, height * MAX_HEIGHT_FRACTION));
  const center = diameter / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  const timerText = formatTimer(getPrayedSeconds(session, now));

  return (
    <View
      accessible
      role="timer"
      aria-label={`${timerText} in prayer`}
      style={[styles.frame, { width: diameter, height: diameter }]}
    >
      <View style={styles.ring}>
        <Svg width={diameter} height={diameter}>
          <Circle {...ring} stroke={colors.border} />
          <Circle
            {...ring}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[circumference * getStepFraction(session, now), circumference]}
          />
        </Svg>
      </View>
      <AppText
        variant="numeral"
        maxFontSizeMultiplier={1}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.numerals}
      >
        {timerText}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        in prayer
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
  numerals: { fontVariant: ['tabular-nums'], paddingHorizontal: SPACING.lg },
});
