import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Stack } from '../../components/Stack';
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

function KeywordChips({
  keywords,
  onRemovePart,
}: Pick<AskResultsProps, 'onRemovePart'> & { keywords: Keyword[] }): ReactElement {
  const themeNames = [...new Set(keywords.flatMap((keyword) => keyword.themeNames))];
  return (
    <ChipRow isWrapping>
      {keywords.map(({ text }) => (
        <Chip
          key={text}

          trailingIcon="x"
          label={`“${text}”`}
          accessibilityLabel={`Remove the word ${text}`}
          onPress={() => onRemovePart(`keyword:${text}`)}
        />
      ))}
      {themeNames.map((name) => (
        <Chip
          key={name}
          trailingIcon="x"
          label={`Related: ${name}`}
          accessibilityLabel={`Remove words related to ${name}`}
          onPress={() => onRemovePart(`theme:${name}`)}
        />
      ))}
    </ChipRow>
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
              <KeywordChips keywords={question.keywords} onRemovePart={onRemovePart} />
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
  summary: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
