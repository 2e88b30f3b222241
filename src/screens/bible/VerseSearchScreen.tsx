import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { MAX_QUERY_LENGTH } from '../../domain/bible/parseBibleQuery';
import type { SearchScope } from '../../domain/bible/searchScopes';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useRecentQueries } from '../../hooks/useRecentQueries';
import { useBibleVersion } from '../../hooks/useScripture';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import type { VerseRef } from '../../models/VerseRef';
import { VerseSearchIntro } from './VerseSearchIntro';
import { VerseSearchResults } from './VerseSearchResults';
import { FilterBar } from './FilterBar';
import { SearchScopeChips } from './SearchScopeChips';

export function VerseSearchScreen({ navigation, route }: ScreenProps<'VerseSearch'>): ReactElement {
  const version = useBibleVersion();
  const { addQuery } = useRecentQueries('bible');
  const [input, setInput] = useState(route.params?.query ?? '');
  const [scope, setScope] = useState<SearchScope>(route.params?.book ?? 'bible');
  const query = useDebouncedValue(input.trim());

  function openRefs(refs: VerseRef[]): void {
    Keyboard.dismiss();
    addQuery(query);
    navigation.push('Reader', { refs });
  }

  return (
    <Screen
      header={
        <ScreenHeader>
          <SearchField
            label="Search the Bible"
            placeholder={`Search the ${version}`}
            autoFocus={!route.params?.query}
            maxLength={MAX_QUERY_LENGTH}
            value={input}
            onChangeText={setInput}
            onSubmitEditing={() => addQuery(input)}
          />
        </ScreenHeader>
      }
    >
      <FilterBar label="Where to search">
        <SearchScopeChips scope={scope} onChange={setScope} />
      </FilterBar>
      {query === '' ? (
        <VerseSearchIntro onSelectQuery={setInput} />
      ) : (
        <VerseSearchResults
          key={`${scope} ${query}`}
          query={query}
          scope={scope}
          onChangeQuery={setInput}
          onChangeScope={setScope}
          onOpen={openRefs}
        />
      )}
    </Screen>
  );
}
