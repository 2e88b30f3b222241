import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { SectionLabel } from '../../components/SectionLabel';
import { Stack } from '../../components/Stack';
import { toLookupKey } from '../../domain/dictionary/toLookupKey';
import { useDictionarySearch, useDictionarySummaries } from '../../hooks/useDictionary';
import { HeadwordCard } from './HeadwordCard';

const MAX_QUERY_LENGTH = 60;
const SUGGESTED_HEADWORDS = [
  'conversation',
  'prevent',
  'quick',
  'suffer',
  'charity',
  'meat',
  'peculiar',
  'let',
];

function Suggestions(): ReactElement {
  const summariesQuery = useDictionarySummaries(SUGGESTED_HEADWORDS);
  return (
    <QueryView query={summariesQuery}>
      {(summaries) => (
        <ScreenList
          data={summaries}
          keyExtractor={(summary) => summary.headword}
          renderItem={({ item }) => <HeadwordCard summary={item} />}
          ListHeaderComponent={
            <Stack gap="sm">
              <AppText color="textSecondary">
                Look up a word just as the King James Bible spells it, or a person, place or subject.
              </AppText>
              <SectionLabel>Words that have changed their meaning</SectionLabel>
            </Stack>
          }
        />
      )}
    </QueryView>
  );
}

function SearchResults({ query }: { query: string }): ReactElement {
  const searchQuery = useDictionarySearch(query);
  const [firstMatch] = searchQuery.data ?? [];
  const isRedirected =
    !searchQuery.isPlaceholderData &&
    firstMatch?.isExact &&
    toLookupKey(firstMatch.headword) !== toLookupKey(query);
  return (
    <QueryView query={searchQuery}>
      {(matches) => (
        <ScreenList
          key={firstMatch?.headword}
          data={matches}
          keyExtractor={(match) => match.headword}
          renderItem={({ item }) => <HeadwordCard summary={item} />}
          ListHeaderComponent={
            isRedirected ? (
              <AppText variant="caption" color="textSecondary">
                {`You’ll find “${query}” under “${firstMatch.headword}”.`}
              </AppText>
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              icon="book"
              title="No entry for that"
              message="This dictionary has the words of the King James Bible. Check the spelling, or try just the first few letters."
            />
          }
        />
      )}
    </QueryView>
  );
}

export function DictionaryScreen(): ReactElement {
  const [text, setText] = useState('');
  const query = text.trim();
  return (
    <Screen
      header={
        <ScreenHeader>
          <SearchField
            autoFocus
            label="Search the dictionary"
            placeholder="Search the dictionary"
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </ScreenHeader>
      }
    >
      {query === '' ? <Suggestions /> : <SearchResults query={query} />}
    </Screen>
  );
}
