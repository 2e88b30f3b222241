import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { FONT_FAMILIES, TEXT_VARIANTS } from '../../constants/typography';
import { describeOmittedVerse } from '../../domain/bible/createPassage';
import { splitIntoRuns } from '../../domain/bible/splitIntoRuns';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { BibleVerse } from '../../models/BibleVerse';
import { useSettingsStore } from '../../stores/settingsStore';
import { AppText } from '../AppText';
import { TextRuns } from './TextRuns';

const EN_SPACE = '\u2002';

/** A verse with its number and its mid-verse speaker labels, at the reader's text size. */
export function ReaderVerseText({ verse }: { verse: BibleVerse }): ReactElement {
  const { colors } = useAppTheme();
  const textScale = useSettingsStore((settings) => settings.readerTextScale);
  const isRedLetter = useSettingsStore((settings) => settings.isRedLetterEnabled);
  const fontSize = TEXT_VARIANTS.scripture.fontSize * textScale;
  const lineHeight = TEXT_VARIANTS.scripture.lineHeight * textScale;
  const smallTextStyle = [styles.smallText, { fontSize: TEXT_VARIANTS.tag.fontSize * textScale }];
  const innerHeadings = verse.headings.filter((heading) => heading.index > 0);

  return (
    <AppText variant="scripture" style={{ fontSize, lineHeight }}>
      <Text style={[smallTextStyle, { color: colors.primary }]}>{`${verse.verse}${EN_SPACE}`}</Text>
      {verse.text === '' && (
        <Text style={[styles.omitted, { color: colors.textSecondary }]}>
          {describeOmittedVerse(verse.version)}
        </Text>
      )}
      {[null, ...innerHeadings].map((heading, index) => (
        <Fragment key={index}>
          {heading && (
            <Text
              style={[smallTextStyle, { color: colors.textSecondary }]}
            >{`\n${heading.text.toUpperCase()}\n`}</Text>
          )}
          <TextRuns
            runs={splitIntoRuns(verse.text, verse.spans, heading?.index, innerHeadings[index]?.index)}
            fontSize={fontSize}
            isRedLetter={isRedLetter}
          />
        </Fragment>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  smallText: { fontFamily: FONT_FAMILIES.sansSemiBold },
  omitted: { fontFamily: FONT_FAMILIES.serifItalic },
});
