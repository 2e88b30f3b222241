import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Row, Stack } from '../../../components/Stack';
import { RADIUS, SIZES } from '../../../constants/dimensions';
import { BAR_MAX_FONT_SCALE } from '../../../constants/typography';
import { listMonthDates } from '../../../domain/journey/listMonthDates';
import { createThemedStyles } from '../../../hooks/createThemedStyles';

const MAX_BAR_HEIGHT = 160;

export function MonthBars({ year, counts }: { year: number; counts: number[] }): ReactElement {
  const styles = useStyles();
  const maxCount = Math.max(...counts);
  const months = listMonthDates(year).map(({ name }, index) => ({ name, count: counts[index] ?? 0 }));
  const description = months.flatMap(({ name, count }) => (count > 0 ? `${name} ${count}` : [])).join(', ');
  return (
    <Row accessible role="img" aria-label={`Sermons by month: ${description}`} gap="xs" style={styles.chart}>
      {months.map(({ name, count }) => (
        <Stack key={name} gap="xs" isFlexible>
          {count > 0 && (
            <AppText variant="tab" color="primary" isCentered numberOfLines={1} allowFontScaling={false}>
              {count}
            </AppText>
          )}
          <View
            style={[
              styles.bar,
              count > 0 && [styles.filled, { height: (count / maxCount) * MAX_BAR_HEIGHT }],
            ]}
          />
          <AppText variant="tab" color="textSecondary" isCentered maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {name.charAt(0)}
          </AppText>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { alignItems: 'flex-end', marginVertical: 'auto' },
  bar: { minHeight: SIZES.accentBar, borderRadius: RADIUS.badge / 2, backgroundColor: colors.border },
  filled: { backgroundColor: colors.primary },
}));
