import type { ReactElement } from 'react';

import { TextPromptSheet } from '../../../components/modals/TextPromptSheet';

export const MAX_SERIES_TITLE_LENGTH = 200;

interface SeriesTitleSheetProps {
  /** Absent for a new series. */
  currentTitle?: string;
  isSubmitting: boolean;
  onSubmit(title: string): void;
  onClose(): void;
}

export function SeriesTitleSheet({ currentTitle, ...sheetProps }: SeriesTitleSheetProps): ReactElement {
  const isNew = currentTitle === undefined;
  return (
    <TextPromptSheet
      {...sheetProps}
      title={isNew ? 'New series' : 'Rename series'}
      label="Series name"
      submitLabel={isNew ? 'Create series' : 'Rename'}
      initialValue={currentTitle}
      maxLength={MAX_SERIES_TITLE_LENGTH}
    />
  );
}
