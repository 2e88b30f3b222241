import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Stack';
import { parseReferenceField } from '../../domain/references/parseReferenceField';
import { toBibleQueryText } from '../../domain/search/parseSearchQuery';
import { formatCount } from '../../domain/text/formatText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBackButton } from '../../hooks/useBackButton';
import { useSearchGroups, useSearchKind } from '../../hooks/useJournalSearch';
import type { JournalFilters, ResultKind } from '../../models/JournalSearch';
import { PassageLink } from './PassageLink';
import { ResultList } from './ResultList';

interface SearchResultsProps {
  text: string;
  filters: JournalFilters;
  onAsk(): void;
}

type PagedKind = Exclude<ResultKind, 'verse'>;

function BackInterceptor({ onBack }: { onBack(): void }): null {
  useBackButton(onBack);
  return null;
}

function KindResults({
  text,
  filters,
  kind,
  onBack,
}: Omit<SearchResultsProps, 'onAsk'> & { kind: PagedKind; onBack(): void }): ReactElement {
  const groupQuery = useSearchKind(text, filters, kind);
  // This screen stays mounted under an opened result, whose Back must navigate.
  const isFocused = useIsFocused();
  const header = (
    <Row>
      <Button label="All results" icon="chevron-left" variant="link" size="small" onPress={onBack} />
    </Row>
  );
  return (
    <>
      {isFocused && <BackInterceptor onBack={onBack} />}
      <QueryView query={groupQuery}>
        {(group) => (
          <ResultList text={text} items={[group, ...group.results]} header={header} pagedQuery={groupQuery} />
        )}
      </QueryView>
    </>
  );
}

export function SearchResults({ text, filters, onAsk }: SearchResultsProps): ReactElement {
  const navigation = useAppNavigation();
  const groupsQuery = useSearchGroups(text, filters);
  // A group stays expanded only for the search that it was opened in.
  const searchKey = JSON.stringify([text, filters]);
  const [expansion, setExpansion] = useState<{ kind: PagedKind; searchKey: string } | null>(null);
  if (expansion && expansion.searchKey !== searchKey) setExpansion(null);
  if (expansion) {
    return (
      <KindResults text={text} filters={filters} kind={expansion.kind} onBack={() => setExpansion(null)} />
    );
  }

  function showAll(kind: ResultKind): void {
    if (kind === 'verse')
      navigation.push('VerseSearch', { query: toBibleQueryText(text), book: filters.book });
    else setExpansion({ kind, searchKey });
  }

  const passage = parseReferenceField(text);
  const canAsk = text.trim() !== '' && passage.length === 0;
  const hint = Object.keys(filters).length > 0 ? 'Try removing a filter.' : 'Try fewer or different words.';
  const emptyState = (
    <EmptyState
      icon="search"
      title="Nothing found"
      message={passage.length > 0 ? 'You haven’t written about this passage yet.' : hint}
    >
      {canAsk && <Button label="Ask, with related words" variant="tonal" onPress={onAsk} />}
    </EmptyState>
  );
  return (
    <QueryView query={groupsQuery}>
      {(groups) => {
        const resultCount = groups.reduce((count, { totalCount }) => count + totalCount, 0);
        const header = (
          <>
            <PassageLink refs={passage} />
            {resultCount > 0 && (
              <Row isWrapping gap="none" style={styles.summary}>
                <AppText role="status" variant="caption" color="textSecondary">
                  {formatCount(resultCount, 'result')}
                </AppText>
                {canAsk && (
                  <Button label="Ask, with related words" variant="link" size="small" onPress={onAsk} />
                )}
              </Row>
            )}
          </>
        );
        const items = groups.flatMap((group) => [group, ...group.results]);
        return (
          <ResultList text={text} items={items} header={header} emptyState={emptyState} onShowAll={showAll} />
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({ summary: { justifyContent: 'space-between' } });
