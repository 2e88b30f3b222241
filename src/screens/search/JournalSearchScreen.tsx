import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { parseQuestion } from '../../domain/search/parseQuestion';
import { MAX_QUERY_LENGTH } from '../../domain/search/queryWords';
import { refineQuestion } from '../../domain/search/refineQuestion';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useSpeakerOptions } from '../../hooks/useJournalSearch';
import { useIsPrivateUnlocked } from '../../hooks/usePrivateUnlock';
import type { SpeakerOption } from '../../models/JournalSearch';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import type { SearchRoutes } from '../../models/routes/SearchRoutes';
import { AskResults } from './AskResults';
import { FilterChips } from './FilterChips';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';
import { type SearchForm, useSearchForm } from './useSearchForm';

function SearchBody({ form, speakers }: { form: SearchForm; speakers: SpeakerOption[] }): ReactElement {
  const currentDate = useCurrentDate();
  const { text, chosenFilters } = form;
  const question =
    form.mode === 'ask'
      ? refineQuestion(parseQuestion(text, { currentDate, speakers }), form.removedParts, chosenFilters)
      : null;
  const isIdle = !/[\p{L}\p{N}]/u.test(text) && Object.keys(chosenFilters).length === 0;

  function selectSuggestion(suggestion: string): void {
    Keyboard.dismiss();
    form.setText(suggestion);
  }

  return (
    <>
      <FilterChips
        filters={question?.filters ?? chosenFilters}
        currentDate={currentDate}
        onAdd={form.addFilters}
        onRemove={form.removeFilter}
      />
      {isIdle && <SearchSuggestions speakers={speakers} onSelect={selectSuggestion} />}
      {!isIdle && question && (
        <AskResults
          text={text}
          question={question}
          onRemovePart={form.removePart}
          onSearch={() => form.setMode('search')}
        />
      )}
      {!isIdle && !question && (
        <SearchResults text={text} filters={chosenFilters} onAsk={() => form.setMode('ask')} />
      )}
    </>
  );
}

function SearchPage({
  params,
  autoFocus,
}: {
  params: SearchRoutes['JournalSearch'];
  autoFocus: boolean;
}): ReactElement {
  const form = useSearchForm(params);
  const speakersQuery = useSpeakerOptions();
  const header = (
    <ScreenHeader>
      <SearchField
        label="Search or ask"
        placeholder={params?.mode === 'ask' ? 'Ask your notes anything…' : 'Search, or ask a question'}
        autoFocus={autoFocus}
        maxLength={MAX_QUERY_LENGTH}
        value={form.inputText}
        onChangeText={form.setText}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <QueryView query={speakersQuery}>
        {(speakers) => <SearchBody form={form} speakers={speakers} />}
      </QueryView>
    </Screen>
  );
}

/** Starts afresh when private prayers lock: the query, a filter or a result on screen may come from one. */
export function JournalSearchScreen({ route: { params } }: ScreenProps<'JournalSearch'>): ReactElement {
  const isUnlocked = useIsPrivateUnlocked();
  const [lock, setLock] = useState({ isUnlocked, lockCount: 0 });
  if (lock.isUnlocked !== isUnlocked)
    setLock({ isUnlocked, lockCount: lock.lockCount + Number(!isUnlocked) });

  const isFirstPage = lock.lockCount === 0;
  return (
    <SearchPage
      key={lock.lockCount}
      params={isFirstPage ? params : { mode: params?.mode }}
      autoFocus={isFirstPage && !params?.query && !params?.theme}
    />
  );
}
