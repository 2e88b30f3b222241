import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row, Stack } from '../../../components/Stack';
import { ICON_SIZES, SPACING } from '../../../constants/dimensions';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { usePenSettings } from '../../../hooks/usePenSettings';
import type { DrawingTool } from '../../../models/Handwriting';
import type { DrawingStore } from '../../../stores/createDrawingStore';
import { PenOptionsSheet } from './PenOptionsSheet';
import { PenSample } from './PenSample';
import { ToolButton } from './ToolButton';

interface DrawingToolbarProps {
  store: DrawingStore;
  toolKind: DrawingTool['kind'];
  onToolKindChange(toolKind: DrawingTool['kind']): void;
}

/** Feather has no eraser; this one follows its grid and line weight. */
function EraserIcon({ color }: { color: 'primary' | 'textSecondary' }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={ICON_SIZES.large} height={ICON_SIZES.large} viewBox="0 0 24 24">
      <Path
        d="M21 21H8l-6-6L14 3l8 8-10 10M7 10l8 8"
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function DrawingToolbar({ store, toolKind, onToolKindChange }: DrawingToolbarProps): ReactElement {
  const { color, width } = usePenSettings();
  const canUndo = useStore(store, (state) => state.history.undoStack.length > 0);
  const canRedo = useStore(store, (state) => state.history.redoStack.length > 0);
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  const isPen = toolKind === 'pen';

  function openOptions(): void {
    onToolKindChange('pen');
    setIsOptionsOpen(true);
  }

  return (
    <Row gap="none" style={styles.bar}>
      <Row role="radiogroup" aria-label="Tool" gap="xs">
        <ToolButton label="Pen" isSelected={isPen} onPress={() => onToolKindChange('pen')}>
          <Icon name="edit-2" size="large" color={isPen ? 'primary' : 'textSecondary'} />
        </ToolButton>
        <ToolButton label="Eraser" isSelected={!isPen} onPress={() => onToolKindChange('eraser')}>
          <EraserIcon color={isPen ? 'textSecondary' : 'primary'} />
        </ToolButton>
      </Row>
      <ToolButton label="Pen color and width" onPress={openOptions} style={styles.penOptions}>
        <PenSample color={color} width={width} />
        <Icon name="chevron-down" size="small" />
      </ToolButton>
      <Stack isFlexible />
      <IconButton icon="corner-up-left" label="Undo" isDisabled={!canUndo} onPress={store.undo} />
      <IconButton icon="corner-up-right" label="Redo" isDisabled={!canRedo} onPress={store.redo} />
      {isOptionsOpen && <PenOptionsSheet onClose={() => setIsOptionsOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  penOptions: { paddingHorizontal: SPACING.md },
});
