import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Row, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { SPACING } from '../../constants/dimensions';
import type { QuestionPart } from '../../domain/search/refineQuestion';
import { useAskAnswer } from '../../hooks/useJournalSearch';
import type { Keyword, Question } from '../../models/JournalSearch';
import { PassageLink } from './PassageLink';
import { ResultList } from './ResultList';

interface AskResultsProps {
  text: string;
  question: Question;
  onRemovePart(part: QuestionPart): void;
  onSearch(): void;
}

function KeywordTags({
  keywords,
  onRemovePart,
}: Pick<AskResultsProps, 'onRemovePart'> & { keywords: Keyword[] }): ReactElement {
  const themeNames = [...new Set(keywords.flatMap((keyword) => keyword.themeNames))];
  return (
    <Row isWrapping style={styles.tags}>
      {keywords.map(({ text }) => (
        <Tag
          key={text}
          tone="primary"
          icon="x"
          label={`“${text}”`}
          accessibilityLabel={`Remove the word ${text}`}
          onPress={() => onRemovePart(`keyword:${text}`)}
        />
      ))}
      {themeNames.map((name) => (
        <Tag
          key={name}
          icon="x"
          label={`Related: ${name}`}
          accessibilityLabel={`Remove words related to ${name}`}
          onPress={() => onRemovePart(`theme:${name}`)}
        />
      ))}
    </Row>
  );
}

function AnswerSummary({ relatedWords }: { relatedWords: string[] }): ReactElement {
  return (
    <AppText role="status" variant="caption" color="textSecondary" style={styles.summary}>
      From your own notes and prayers.
      {relatedWords.map((word, index) => (
        <Fragment key={word}>
          {index === 0 ? ' Also matched ' : index === relatedWords.length - 1 ? ' and ' : ', '}
          <AppText variant="captionStrong" color="textSecondary">
            {word}
          </AppText>
        </Fragment>
      ))}
      {relatedWords.length > 0 && '.'}
    </AppText>
  );
}

export function AskResults({ text, question, onRemovePart, onSearch }: AskResultsProps): ReactElement {
  const answerQuery = useAskAnswer(question);
  const hasFilter = Object.keys(question.filters).length > 0;
  const searchButton = (
    <Button label="Search everything instead" variant="link" size="small" onPress={onSearch} />
  );
  const emptyState = (
    <EmptyState
      icon="search"
      title="Nothing found in your notes"
      message={
        hasFilter
          ? 'Try other words, or remove one of the filters above.'
          : 'Try other words, a name or a passage.'
      }
    >
      {searchButton}
    </EmptyState>
  );

  return (
    <QueryView query={answerQuery}>
      {({ results, relatedWords }) => (
        <ResultList
          text={text}
          items={results}
          emptyState={emptyState}
          footer={results.length > 0 && searchButton}
          header={
            <Stack gap="none">
              <KeywordTags keywords={question.keywords} onRemovePart={onRemovePart} />
              <PassageLink refs={question.filters.passage} />
              {results.length > 0 && <AnswerSummary relatedWords={relatedWords} />}
            </Stack>
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  tags: { rowGap: 0 },
  summary: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
