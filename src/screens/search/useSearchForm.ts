import { useState } from 'react';

import { isQuestion } from '../../domain/search/isQuestion';
import type { QuestionPart } from '../../domain/search/refineQuestion';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { JournalFilters, SearchMode } from '../../models/JournalSearch';
import type { SearchRoutes } from '../../models/routes/SearchRoutes';

export interface SearchForm {
  inputText: string;
  /** `inputText` once typing pauses. */
  text: string;
  mode: SearchMode;
  chosenFilters: JournalFilters;
  removedParts: QuestionPart[];
  setText(text: string): void;
  setMode(mode: SearchMode): void;
  addFilters(filters: JournalFilters): void;
  removeFilter(name: keyof JournalFilters): void;
  removePart(part: QuestionPart): void;
}

export function useSearchForm(params: SearchRoutes['JournalSearch'] = {}): SearchForm {
  const [inputText, setInputText] = useState(params.query ?? '');
  const [chosenMode, setChosenMode] = useState<SearchMode | undefined>(params.mode);
  const [chosenFilters, setChosenFilters] = useState<JournalFilters>(
    params.theme ? { theme: params.theme } : {},
  );
  const [removedParts, setRemovedParts] = useState<QuestionPart[]>([]);
  const text = useDebouncedValue(inputText);
  const removePart = (part: QuestionPart): void => setRemovedParts([...removedParts, part]);

  return {
    inputText,
    text,
    mode: text.trim() === '' ? 'search' : (chosenMode ?? (isQuestion(text) ? 'ask' : 'search')),
    chosenFilters,
    removedParts,
    setMode: setChosenMode,
    removePart,
    setText(nextText) {
      setInputText(nextText);
      if (removedParts.length > 0) setRemovedParts([]);
      if (nextText === '') setChosenMode(params.mode);
    },
    addFilters: (filters) => setChosenFilters({ ...chosenFilters, ...filters }),
    removeFilter(name) {
      setChosenFilters(Object.fromEntries(Object.entries(chosenFilters).filter(([key]) => key !== name)));
      removePart(`filter:${name}`);
    },
  };
}
