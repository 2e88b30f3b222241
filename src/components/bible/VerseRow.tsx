import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';

import { SIZES, SPACING } from '../../constants/dimensions';
import { describeOmittedVerse } from '../../domain/bible/createPassage';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { BibleVerse } from '../../models/BibleVerse';
import type { HighlightColor } from '../../models/Highlight';
import { AppPressable } from '../AppPressable';
import { Icon } from '../Icon';
import { HIGHLIGHT_STYLES } from './highlightStyles';
import { ReaderVerseText } from './ReaderVerseText';
import { VerseHeadingText } from './VerseHeadingText';

interface VerseRowProps {
  verse: BibleVerse;
  highlightColor: HighlightColor | null;
  isSelected: boolean;
  /** Briefly non-null for the verses that the reader was opened at. */
  targetOpacity: SharedValue<number> | null;
  hasNote: boolean;
  hasPrayer: boolean;
  onToggle(verse: number): void;
  onOpenAnnotations(verse: number): void;
}

function formatVerseLabel({ verse, highlightColor, isSelected }: VerseRowProps): string {
  const states = [highlightColor && `highlighted ${highlightColor}`, isSelected && 'selected'].filter(
    Boolean,
  );
  return `${[`Verse ${verse.verse}`, ...states].join(', ')}. ${verse.text || describeOmittedVerse(verse.version)}`;
}

/** Its props are primitive or stable, so that a highlight or a selection re-renders only its own rows. */
export const VerseRow = memo(function VerseRow(props: VerseRowProps): ReactElement {
  const {
    verse,
    highlightColor,
    isSelected,
    targetOpacity,
    hasNote,
    hasPrayer,
    onToggle,
    onOpenAnnotations,
  } = props;
  const styles = useStyles();
  const { colors } = useAppTheme();
  const heading = verse.headings.find(({ index }) => index === 0);
  const annotationKinds = [hasNote && 'notes', hasPrayer && 'prayers'].filter(Boolean).join(' and ');

  return (
    <View>
      {heading && (
        <View style={styles.heading}>
          <VerseHeadingText heading={heading} />
        </View>
      )}
      <View
        style={[
          isSelected && styles.selected,
          highlightColor && { backgroundColor: colors[HIGHLIGHT_STYLES[highlightColor].background] },
        ]}
      >
        {targetOpacity && (
          <Animated.View testID="target-mark" style={[styles.target, { opacity: targetOpacity }]} />
        )}
        {isSelected && <View style={styles.selectionBar} />}
        <AppPressable
          aria-label={formatVerseLabel(props)}
          onPress={() => onToggle(verse.verse)}
          style={[
            styles.verse,
            verse.startsParagraph && verse.verse > 1 && !heading && styles.paragraphStart,
          ]}
        >
          <ReaderVerseText verse={verse} />
        </AppPressable>
        {annotationKinds !== '' && (
          <AppPressable
            aria-label={`Your ${annotationKinds} on verse ${verse.verse}`}
            onPress={() => onOpenAnnotations(verse.verse)}
            style={styles.marks}
          >
            {hasNote && <Icon name="edit-3" size="small" color="primary" />}
            {hasPrayer && <Icon name="heart" size="small" color="primary" />}
          </AppPressable>
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  heading: { paddingLeft: SPACING.lg + SPACING.xs, paddingRight: SPACING.xxl, paddingBottom: SPACING.xs },
  verse: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.xxl,
  },
  paragraphStart: { paddingTop: SPACING.lg },
  selected: { backgroundColor: colors.primaryContainer },
  selectionBar: { ...StyleSheet.absoluteFill, width: SIZES.accentBar, backgroundColor: colors.primary },
  target: {
    ...StyleSheet.absoluteFill,
    borderLeftWidth: SIZES.accentBar,
    borderLeftColor: colors.accent,
    backgroundColor: colors.accentContainer,
  },
  marks: {
    position: 'absolute',
    right: 0,
    width: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingRight: SPACING.md,
  },
}));
