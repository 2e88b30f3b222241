import type { ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';

import { FONT_FAMILIES } from '../../constants/typography';
import type { RunStyle, TextRun } from '../../domain/bible/splitIntoRuns';
import { useAppTheme } from '../../hooks/useAppTheme';

// fontVariant 'small-caps' would need lower-case text, and Android ignores it in nested text.
const SMALL_CAPS_SCALE = 0.8;

interface TextRunsProps {
  runs: readonly TextRun[];
  /** The size of the enclosing text. */
  fontSize: number;
  isRedLetter?: boolean;
}

/** The styled pieces of a verse. Must be a child of a text component. */
export function TextRuns({ runs, fontSize, isRedLetter = false }: TextRunsProps): ReactElement {
  const { colors } = useAppTheme();
  const runStyles: Record<RunStyle, TextStyle | null> = {
    added: { fontFamily: FONT_FAMILIES.serifItalic },
    smallCaps: { fontSize: fontSize * SMALL_CAPS_SCALE },
    wordsOfJesus: isRedLetter ? { color: colors.wordsOfJesus } : null,
    match: { color: colors.text, backgroundColor: colors.highlightYellow },
  };
  return (
    <>
      {runs.map(({ text, styles }, index) =>
        styles.some((style) => runStyles[style]) ? (
          <Text key={index} style={styles.map((style) => runStyles[style])}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </>
  );
}
