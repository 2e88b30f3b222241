import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { formatPronunciation } from '../../domain/words/formatPronunciation';
import type { LexiconEntry } from '../../models/Lexicon';
import type { VerseRef } from '../../models/VerseRef';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardLabel } from '../CardLabel';
import { Divider } from '../Divider';
import { Row, Stack } from '../Stack';
import { Tag } from '../Tag';
import { EnglishGloss } from './EnglishGloss';

interface WordCardProps {
  entry: LexiconEntry;
  /** The English word to explain beneath the original, and the verse that it is from. */
  englishWord?: string;
  verseRef?: VerseRef;
  style?: StyleProp<ViewStyle>;
}

/** An original word: its script, how to say it, what it means and where it comes from. */
export function WordCard({ entry, englishWord, verseRef, style }: WordCardProps): ReactElement {
  return (
    <Card style={style}>
      <Stack gap="none">
        <Row isWrapping style={styles.lemmaRow}>
          <AppText role="heading" variant={entry.language === 'Greek' ? 'display' : 'hebrew'} color="primary">
            {entry.lemma}
          </AppText>
          <Tag label={entry.strongId} />
        </Row>
        <AppText variant="caption" color="textSecondary">
          <AppText variant="lesson">{entry.translit}</AppText>
          {` · say “${formatPronunciation(entry.pronunciation)}”`}
        </AppText>
      </Stack>
      <Divider />
      <Stack gap="xs">
        <CardLabel>Meaning</CardLabel>
        <AppText variant="excerpt">{entry.definition}</AppText>
        {entry.derivation !== '' && (
          <AppText variant="excerpt" color="textSecondary">
            {entry.derivation}
          </AppText>
        )}
      </Stack>
      {englishWord !== undefined && (
        <EnglishGloss word={englishWord} wordClass={entry.wordClass} verseRef={verseRef} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ lemmaRow: { justifyContent: 'space-between' } });
