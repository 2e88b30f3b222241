import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { HeaderButton, ScreenHeader } from '../../components/ScreenHeader';
import { ScreenList } from '../../components/ScreenList';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { Stack } from '../../components/Stack';
import { OriginalWordGroup } from '../../components/words/OriginalWordGroup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDictionaryEntry } from '../../hooks/useDictionary';
import type { DictionaryEntry } from '../../models/Dictionary';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { OutlineRow } from './OutlineRow';
import { SenseList } from './SenseList';

function EntryOpening({ entry }: { entry: DictionaryEntry }): ReactElement {
  return (
    <Stack>
      <AppText role="heading" variant="serifTitle">
        {entry.headword}
      </AppText>
      {entry.summary !== entry.senses[0]?.text && <AppText variant="note">{entry.summary}</AppText>}
      {entry.senses.length > 0 && <SenseList senses={entry.senses} />}
      {entry.strongIds.length > 0 && (
        <OriginalWordGroup label="In the original languages" strongIds={entry.strongIds} />
      )}
      {entry.outline.length > 0 && <SectionLabel>In Scripture</SectionLabel>}
    </Stack>
  );
}

function RelatedEntries({ headwords }: { headwords: string[] }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Stack gap="xs">
      <SectionLabel>See also</SectionLabel>
      <ChipRow isWrapping>
        {headwords.map((headword) => (
          <Chip
            key={headword}
            label={headword}
            onPress={() => navigation.push('DictionaryEntry', { headword })}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}

function EntryContent({ entry }: { entry: DictionaryEntry }): ReactElement {
  const [expandedIndexes, setExpandedIndexes] = useState<number[]>([]);
  return (
    <ScreenList
      data={entry.outline}
      extraData={expandedIndexes}
      ItemSeparatorComponent={null}
      ListHeaderComponent={<EntryOpening entry={entry} />}
      ListFooterComponent={
        entry.relatedHeadwords.length > 0 ? <RelatedEntries headwords={entry.relatedHeadwords} /> : null
      }
      renderItem={({ item, index }) => (
        <OutlineRow
          line={item}
          isExpanded={expandedIndexes.includes(index)}
          onExpand={() => setExpandedIndexes([...expandedIndexes, index])}
        />
      )}
    />
  );
}

export function DictionaryEntryScreen({ navigation, route }: ScreenProps<'DictionaryEntry'>): ReactElement {
  const entryQuery = useDictionaryEntry(route.params.headword);
  const openSearch = (): void => navigation.push('Dictionary');
  return (
    <Screen
      header={
        <ScreenHeader
          title="Dictionary"
          actions={<HeaderButton icon="search" label="Look up another word" onPress={openSearch} />}
        />
      }
    >
      <QueryView query={entryQuery} layout="text">
        {(entry) =>
          entry ? (
            <EntryContent entry={entry} />
          ) : (
            <ScrollContent>
              <EmptyState icon="book" title="No entry for that" message="Try searching for another spelling.">
                <Button label="Search the dictionary" onPress={openSearch} />
              </EmptyState>
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
