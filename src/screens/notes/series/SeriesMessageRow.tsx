import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row, Stack } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { RADIUS, SIZES, SPACING } from '../../../constants/dimensions';
import { formatNoteCaption } from '../../../domain/notes/formatNoteCaption';
import { getNoteTitle } from '../../../domain/notes/getNoteTitle';
import { formatReferences } from '../../../domain/references/formatReferences';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import type { CalendarDate } from '../../../models/dates';
import type { NoteSummary } from '../../../models/Note';

interface SeriesMessageRowProps {
  note: NoteSummary;
  messageNumber: number;
  currentDate: CalendarDate;
  onPress(): void;
  onRemove(): void;
}

export function SeriesMessageRow({
  note,
  messageNumber,
  currentDate,
  onPress,
  onRemove,
}: SeriesMessageRowProps): ReactElement {
  const styles = useStyles();
  const title = getNoteTitle(note);
  return (
    <Card style={styles.card}>
      <AppPressable onPress={onPress} style={styles.content}>
        <View style={styles.numberTile}>
          <AppText variant="heading" color="primary">
            {messageNumber}
          </AppText>
        </View>
        <Stack gap="xs" isFlexible>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatNoteCaption(note, currentDate)}
          </AppText>
          {note.passages.length > 0 && (
            <Row>
              <Tag label={formatReferences(note.passages)} tone="primary" />
            </Row>
          )}
        </Stack>
      </AppPressable>
      <IconButton icon="minus-circle" label={`Remove ${title} from the series`} onPress={onRemove} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  content: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  numberTile: {
    minWidth: SIZES.iconTile,
    minHeight: SIZES.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.primaryContainer,
  },
}));
