import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';

import { RADIUS } from '../constants/dimensions';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../constants/typography';
import { parseReferences } from '../domain/references/parseReferences';
import { createThemedStyles } from '../hooks/createThemedStyles';
import type { VerseRef } from '../models/VerseRef';
import { AppText, type AppTextProps } from './AppText';

interface LinkedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  onOpenReference(refs: VerseRef[]): void;
}

/** Text whose Scripture references are links. */
export function LinkedText({
  text,
  onOpenReference,
  variant = 'note',
  ...textProps
}: LinkedTextProps): ReactElement {
  const styles = useStyles();
  const isSans = TEXT_VARIANTS[variant].fontFamily === FONT_FAMILIES.sans;
  const parts: ReactNode[] = [];
  let textIndex = 0;
  for (const { startIndex, endIndex, refs } of parseReferences(text)) {
    parts.push(
      text.slice(textIndex, startIndex),
      <Text
        key={startIndex}
        role="link"
        onPress={() => onOpenReference(refs)}
        style={[styles.link, isSans && styles.sansLink]}
      >
        {text.slice(startIndex, endIndex)}
      </Text>,
    );
    textIndex = endIndex;
  }
  return (
    <AppText variant={variant} {...textProps}>
      {parts}
      {text.slice(textIndex)}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    fontFamily: FONT_FAMILIES.serifSemiBold,
    color: colors.primary,
    backgroundColor: colors.primaryContainer,
    borderRadius: RADIUS.badge / 2,
  },
  sansLink: { fontFamily: FONT_FAMILIES.sansSemiBold },
}));
