import type { ReactElement } from 'react';

import { VerseMatchCard } from '../../components/bible/VerseMatchCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { ScreenList } from '../../components/ScreenList';
import { SectionLabel } from '../../components/SectionLabel';
import { Stack } from '../../components/Stack';
import { parseBibleQuery } from '../../domain/bible/parseBibleQuery';
import { describeScope, type SearchScope } from '../../domain/bible/searchScopes';
import { toVerseId } from '../../domain/bible/verseIds';
import { formatReferences } from '../../domain/references/formatReferences';
import { parseReferenceQuery } from '../../domain/references/parseReferenceField';
import { formatCount, joinCaption } from '../../domain/text/formatText';
import { useVerseSearch, useBibleVersion } from '../../hooks/useScripture';
import type { VerseRef } from '../../models/VerseRef';

interface VerseSearchResultsProps {
  query: string;
  scope: SearchScope;
  onChangeQuery(query: string): void;
  onChangeScope(scope: SearchScope): void;
  onOpen(refs: VerseRef[]): void;
}

export function VerseSearchResults({
  query,
  scope,
  onChangeQuery,
  onChangeScope,
  onOpen,
}: VerseSearchResultsProps): ReactElement {
  const version = useBibleVersion();
  const clauses = parseBibleQuery(query);
  const { books, phrase } = describeScope(scope);
  const searchQuery = useVerseSearch({ version, clauses, books });
  // Without a chapter number, a word such as "mark" or "job" is meant as text.
  const typedRefs = /[a-z].*\d/i.test(query) ? parseReferenceQuery(query) : [];

  const emptyState = (
    <EmptyState
      icon="search"
      title="No verses found"
      message={`Nothing in ${phrase} (${version}) matches that. Search looks for whole words.`}
    >
      {/[a-z]$/i.test(query) && (
        <Button label="Include longer words" onPress={() => onChangeQuery(`${query}*`)} />
      )}
      {scope !== 'bible' && (
        <Button label="Search the whole Bible" variant="tonal" onPress={() => onChangeScope('bible')} />
      )}
    </EmptyState>
  );

  return (
    <QueryView query={searchQuery}>
      {({ matchCount, results }) => (
        <ScreenList
          data={results}
          pagedQuery={searchQuery}
          keyboardDismissMode="on-drag"
          keyExtractor={(result) => String(toVerseId(result, result.verse))}
          ListHeaderComponent={
            <Stack>
              {typedRefs.length > 0 && (
                <ListGroup tone="primary">
                  <ListRow
                    icon="book-open"
                    tone="solid"
                    title={`Open ${formatReferences(typedRefs)}`}
                    onPress={() => onOpen(typedRefs)}
                  />
                </ListGroup>
              )}
              {matchCount > 0 && (
                <SectionLabel>{joinCaption(formatCount(matchCount, 'verse'), version)}</SectionLabel>
              )}
            </Stack>
          }
          ListEmptyComponent={typedRefs.length > 0 ? null : emptyState}
          renderItem={({ item }) => <VerseMatchCard result={item} clauses={clauses} onOpen={onOpen} />}
        />
      )}
    </QueryView>
  );
}
