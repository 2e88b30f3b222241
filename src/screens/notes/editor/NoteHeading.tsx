import { useState, type ReactElement, type ReactNode } from 'react';

import { AppTextInput } from '../../../components/AppTextInput';
import { ChipRow } from '../../../components/ChipRow';
import { DateTimeSheet } from '../../../components/modals/DateTimeSheet';
import { Row, Stack } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { parseCalendarDate, toCalendarDate } from '../../../domain/dates/calendarDates';
import { formatRecentDate } from '../../../domain/dates/formatDates';
import { formatReferences } from '../../../domain/references/formatReferences';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import type { NoteEditor } from '../../../hooks/useNoteEditor';
import { NoteDetailsSheet } from './NoteDetailsSheet';

interface NoteHeadingProps {
  editor: NoteEditor;
  /** Buttons beside the title. */
  titleActions?: ReactNode;
  onFocusTitle?(): void;
  onSubmitTitle?(): void;
}

/** The title field, and the tags that open the date picker and the details. */
export function NoteHeading({
  editor,
  titleActions,
  onFocusTitle,
  onSubmitTitle,
}: NoteHeadingProps): ReactElement {
  const { content, updateContent } = editor;
  const currentDate = useCurrentDate();
  const [openSheet, setOpenSheet] = useState<'date' | 'details' | null>(null);
  const [unparsedPassages, setUnparsedPassages] = useState<string | null>(null);
  const openDetails = (): void => setOpenSheet('details');
  const closeSheet = (): void => setOpenSheet(null);
  const dateLabel = formatRecentDate(content.date, currentDate);

  return (
    <Stack gap="none">
      <Row gap="none">
        <Stack isFlexible>
          <AppTextInput
            label="Title"
            variant="title"
            placeholder="Title"
            value={content.title}
            multiline
            scrollEnabled={false}
            // A blur would start to close the keyboard, and its late hide event would end typing in the body.
            submitBehavior={onSubmitTitle ? 'submit' : 'blurAndSubmit'}
            returnKeyType={onSubmitTitle ? 'next' : 'done'}
            onChangeText={(title) => updateContent({ title: title.replace(/\s*\n\s*/g, ' ') })}
            onFocus={onFocusTitle}
            onSubmitEditing={onSubmitTitle}
          />
        </Stack>
        {titleActions}
      </Row>
      <ChipRow isWrapping>
        <Tag label={content.speaker.trim() || 'Speaker'} icon="mic" onPress={openDetails} />
        <Tag
          label={dateLabel}
          accessibilityLabel={`Date, ${dateLabel}`}
          icon="calendar"
          onPress={() => setOpenSheet('date')}
        />
        {content.refs.length > 0 && (
          <Tag label={formatReferences(content.refs)} tone="primary" onPress={openDetails} />
        )}
        {unparsedPassages !== null && (
          <Tag
            label={`Not found: ${unparsedPassages}`}
            icon="alert-circle"
            tone="accent"
            onPress={openDetails}
          />
        )}
        <Tag label="Details" icon="sliders" onPress={openDetails} />
      </ChipRow>
      {openSheet === 'date' && (
        <DateTimeSheet
          title="Date"
          mode="date"
          initialValue={parseCalendarDate(content.date)}
          onConfirm={(date) => updateContent({ date: toCalendarDate(date) })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'details' && (
        <NoteDetailsSheet
          editor={editor}
          unparsedPassages={unparsedPassages}
          onChangeUnparsedPassages={setUnparsedPassages}
          onClose={closeSheet}
        />
      )}
    </Stack>
  );
}
