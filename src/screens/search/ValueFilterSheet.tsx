import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Sheet } from '../../components/modals/Sheet';
import { QueryView } from '../../components/QueryView';
import { SearchField } from '../../components/SearchField';
import { toNameKey } from '../../domain/text/normalizeText';
import { useFilterOptions } from '../../hooks/useJournalSearch';
import type { FilterOptions, JournalFilters } from '../../models/JournalSearch';

interface ValueFilterSheetProps {
  name: 'speakers' | 'theme';
  onSelect(filters: JournalFilters): void;
  onClose(): void;
}

interface Choice {
  label: string;
  filters: JournalFilters;
}

const MAX_CHOICE_COUNT = 60;
const SHORT_LIST_COUNT = 12;

const SHEET_TEXTS = {
  speakers: { title: 'Speaker', emptyMessage: 'Speakers appear here once your notes name them.' },
  theme: { title: 'Theme', emptyMessage: 'Themes appear here once you add them to notes or prayers.' },
};

function listChoices(name: 'speakers' | 'theme', { speakers, themes }: FilterOptions): Choice[] {
  return name === 'theme'
    ? themes.map((theme) => ({ label: theme, filters: { theme } }))
    : speakers.map((speaker) => ({ label: speaker.name, filters: { speakers: [speaker] } }));
}

function ChoiceList({
  choices,
  onSelect,
}: Pick<ValueFilterSheetProps, 'onSelect'> & { choices: Choice[] }): ReactElement {
  const [filterText, setFilterText] = useState('');
  const matches = choices.filter(({ label }) => toNameKey(label).includes(toNameKey(filterText)));
  return (
    <>
      {choices.length > SHORT_LIST_COUNT && (
        <SearchField
          label="Find in this list"
          placeholder="Find"
          value={filterText}
          onChangeText={setFilterText}
        />
      )}
      <ChipRow isWrapping>
        {matches.slice(0, MAX_CHOICE_COUNT).map(({ label, filters }) => (
          <Chip key={label} label={label} onPress={() => onSelect(filters)} />
        ))}
      </ChipRow>
      {matches.length === 0 && <AppText color="textSecondary">Nothing here has that name.</AppText>}
      {matches.length > MAX_CHOICE_COUNT && (
        <AppText color="textSecondary">Type a few letters to find the others.</AppText>
      )}
    </>
  );
}

export function ValueFilterSheet({ name, onSelect, onClose }: ValueFilterSheetProps): ReactElement {
  const optionsQuery = useFilterOptions();
  const { title, emptyMessage } = SHEET_TEXTS[name];
  const choices = optionsQuery.data && listChoices(name, optionsQuery.data);
  return (
    <Sheet title={title} isTall={(choices?.length ?? 0) > SHORT_LIST_COUNT} onClose={onClose}>
      <QueryView query={{ ...optionsQuery, data: choices }} layout="inline">
        {(loadedChoices) =>
          loadedChoices.length > 0 ? (
            <ChoiceList choices={loadedChoices} onSelect={onSelect} />
          ) : (
            <AppText color="textSecondary">{emptyMessage}</AppText>
          )
        }
      </QueryView>
    </Sheet>
  );
}
