import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/dimensions';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../constants/typography';
import type { VerseHeading } from '../../models/BibleVerse';
import { useSettingsStore } from '../../stores/settingsStore';
import { AppText } from '../AppText';
import { Row } from '../Stack';

/** A Psalm title, an acrostic letter or a speaker label above its verse. */
export function VerseHeadingText({ heading }: { heading: VerseHeading }): ReactElement {
  const textScale = useSettingsStore((settings) => settings.readerTextScale);
  const isTitle = heading.kind === 'title';
  const variant = isTitle ? 'lesson' : 'tagStrong';
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  // The Hebrew letter is a separate element: at the start of a line it would make the line right-to-left.
  const [, hebrewLetter, text = ''] = /^(?:([\u05d0-\u05ea]) )?(.*)$/.exec(heading.text) ?? [];

  return (
    <Row style={!isTitle && styles.sectionStart}>
      {hebrewLetter !== undefined && (
        <AppText aria-hidden variant="promise" color="primary" style={styles.hebrewLetter}>
          {hebrewLetter}
        </AppText>
      )}
      <AppText
        role="heading"
        variant={variant}
        color="textSecondary"
        style={{ fontSize: fontSize * textScale, lineHeight: lineHeight * textScale }}
      >
        {isTitle ? text : text.toUpperCase()}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  sectionStart: { paddingTop: SPACING.sm },
  hebrewLetter: { fontFamily: FONT_FAMILIES.hebrew },
});
