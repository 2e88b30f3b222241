import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { VerseResultCard } from '../../components/bible/VerseResultCard';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { MarkedText } from '../../components/MarkedText';
import { Row, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { SIZES, SPACING } from '../../constants/dimensions';
import { formatDate } from '../../domain/dates/formatDates';
import { formatReferences } from '../../domain/references/formatReferences';
import { joinCaption } from '../../domain/text/formatText';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { JournalResult, JournalSearchResult } from '../../models/JournalSearch';
import { KIND_TILES } from './resultKinds';

function formatCaption({ kind, speaker, date, answeredDate, isPrivate }: JournalResult): string {
  const dateText = formatDate(answeredDate ?? date, 'medium');
  switch (kind) {
    case 'note':
    case 'lesson':
      return joinCaption(speaker, dateText);
    case 'prayer':
    case 'answer':
      return joinCaption(
        isPrivate ? 'Private prayer' : 'Prayer',
        answeredDate ? `Answered ${dateText}` : dateText,
      );
    case 'reflection':
      return joinCaption('Study reflection', dateText);
    case 'series':
      return 'Series';
  }
}

export function ResultCard({
  result,
  onOpen,
}: {
  result: JournalSearchResult;
  onOpen(): void;
}): ReactElement {
  const styles = useStyles();
  if ('ref' in result) {
    const label = joinCaption(formatReferences([result.ref]), result.version);
    return <VerseResultCard label={label} content={result} onPress={onOpen} />;
  }
  const { kind, title, snippet, matchedThemes } = result;
  const hasMark = title.ranges.length + snippet.ranges.length > 0;
  const caption = formatCaption(result);
  return (
    <Card
      onPress={onOpen}
      accessibilityLabel={[title.text, caption, snippet.text].filter(Boolean).join(', ')}
    >
      <Row gap="md">
        <IconTile {...KIND_TILES[kind]} />
        <Stack gap="none" isFlexible>
          <MarkedText {...title} variant="bodyStrong" numberOfLines={2} />
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </Stack>
      </Row>
      {snippet.text !== '' && (
        <View style={styles.quotation}>
          <MarkedText {...snippet} />
        </View>
      )}
      {!hasMark && matchedThemes.length > 0 && (
        <Row isWrapping>
          {matchedThemes.map((theme) => (
            <Tag key={theme} label={theme} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quotation: { paddingLeft: SPACING.md, borderLeftWidth: SIZES.accentBar, borderLeftColor: colors.border },
}));
