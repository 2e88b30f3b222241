import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { ScreenList } from '../../../components/ScreenList';
import { Row, Stack } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { ICON_SIZES, RADIUS, SIZES, SPACING } from '../../../constants/dimensions';
import { formatDate } from '../../../domain/dates/formatDates';
import { quoteExcerpt } from '../../../domain/import/outlineFormat';
import { getExcerpt } from '../../../domain/notes/noteContent';
import { formatReferences } from '../../../domain/references/formatReferences';
import { formatCount, joinCaption } from '../../../domain/text/formatText';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import type { ImportCandidate, ImportPreview } from '../../../models/Outline';

const MAX_LISTED_KEY_COUNT = 12;
const MAX_THEME_COUNT = 3;
const REPETITION_LABELS = { journal: 'Already in your notes', file: 'Repeated in this file' };

interface CandidateCardProps {
  candidate: ImportCandidate;
  isSelected: boolean;
  onToggle(): void;
}

function CandidateCard({
  candidate: { outline, repeats },
  isSelected,
  onToggle,
}: CandidateCardProps): ReactElement {
  const styles = useStyles();
  const caption = joinCaption(outline.speaker, formatDate(outline.date, 'medium'));
  const warning = repeats && REPETITION_LABELS[repeats];
  return (
    <AppPressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={joinCaption(outline.title, caption, warning)}
      onPress={onToggle}
    >
      <Card>
        <Row gap="md">
          <Stack gap="none" isFlexible>
            <AppText variant="heading" numberOfLines={2}>
              {outline.title}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {caption}
            </AppText>
          </Stack>
          <View style={[styles.checkbox, isSelected && styles.checked]}>
            {isSelected && <Icon name="check" color="onPrimary" />}
          </View>
        </Row>
        {outline.body !== '' && (
          <AppText variant="excerpt" numberOfLines={2}>
            {getExcerpt({ body: outline.body, lessonText: '' })}
          </AppText>
        )}
        {(warning !== null || outline.refs.length + outline.themes.length > 0) && (
          <Row isWrapping>
            {warning && <Tag tone="accent" icon="copy" label={warning} />}
            {outline.refs.length > 0 && <Tag tone="primary" label={formatReferences(outline.refs)} />}
            {outline.themes.slice(0, MAX_THEME_COUNT).map((theme) => (
              <Tag key={theme} label={theme} />
            ))}
          </Row>
        )}
      </Card>
    </AppPressable>
  );
}

function describeIgnoredKeys(keys: readonly string[]): string {
  const hiddenCount = keys.length - MAX_LISTED_KEY_COUNT;
  const names = keys.slice(0, MAX_LISTED_KEY_COUNT).map(quoteExcerpt).join(', ');
  return `Sheaf doesn’t read ${names}${hiddenCount > 0 ? ` and ${hiddenCount} more` : ''}.`;
}

interface ImportPreviewListProps {
  preview: ImportPreview;
  /** One per candidate. */
  selections: readonly boolean[];
  onToggle(index: number): void;
}

export function ImportPreviewList({ preview, selections, onToggle }: ImportPreviewListProps): ReactElement {
  const { fileName, candidates, ignoredKeys } = preview;
  const repeatCount = candidates.filter((candidate) => candidate.repeats).length;
  return (
    <ScreenList
      data={candidates}
      renderItem={({ item, index }) => (
        <CandidateCard
          candidate={item}
          isSelected={selections[index] === true}
          onToggle={() => onToggle(index)}
        />
      )}
      ListHeaderComponent={
        <Stack>
          <Stack gap="none">
            <AppText role="heading" variant="header">
              {formatCount(candidates.length, 'note')} found
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {joinCaption(
                fileName,
                repeatCount > 0 && `${formatCount(repeatCount, 'repeat')} left out unless you tap to add`,
              )}
            </AppText>
          </Stack>
          {ignoredKeys.length > 0 && (
            <Notice title="Some details will be left out" message={describeIgnoredKeys(ignoredKeys)} />
          )}
        </Stack>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  checkbox: {
    width: ICON_SIZES.large + SPACING.xs,
    height: ICON_SIZES.large + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
