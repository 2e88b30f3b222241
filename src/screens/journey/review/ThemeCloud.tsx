import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Stack';
import { SPACING } from '../../../constants/dimensions';
import type { TextVariant } from '../../../constants/typography';
import { formatCount } from '../../../domain/text/formatText';
import type { LabelledCount } from '../../../models/LabelledCount';

function selectVariant(countRatio: number): TextVariant {
  if (countRatio === 1) return 'display';
  if (countRatio >= 0.6) return 'serifTitle';
  return countRatio >= 0.35 ? 'promise' : 'note';
}

/** `themes`, most used first, sized by use and arranged outward from the most used. */
export function ThemeCloud({ themes }: { themes: LabelledCount[] }): ReactElement {
  const maxCount = themes[0]?.count ?? 1;
  const arrangedThemes = [
    ...themes.filter((_, index) => index % 2 === 1).reverse(),
    ...themes.filter((_, index) => index % 2 === 0),
  ];
  return (
    <Row isWrapping gap="none" style={styles.cloud}>
      {arrangedThemes.map(({ label, count }, index) => (
        <AppText
          key={label}
          aria-label={`${label}, ${formatCount(count, 'time')}`}
          variant={selectVariant(count / maxCount)}
          color={count === maxCount ? 'accent' : index % 2 === 0 ? 'primary' : 'text'}
          isCentered
        >
          {label}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cloud: { justifyContent: 'center', columnGap: SPACING.xl, rowGap: SPACING.lg, marginVertical: 'auto' },
});
