import type { ReactElement } from 'react';

import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import type { Settings } from '../../models/Settings';
import { useSettingsStore } from '../../stores/settingsStore';
import { IconButton } from '../IconButton';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet } from '../modals/Sheet';
import { SegmentedControl } from '../SegmentedControl';
import { Row } from '../Stack';
import { SwitchRow } from '../SwitchRow';

const TEXT_SCALES = [0.8, 0.9, 1, 1.1, 1.25, 1.4, 1.6, 1.8];

const THEME_OPTIONS: { value: Settings['theme']; label: string }[] = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'sepia', label: 'Sepia' },
  { value: 'dark', label: 'Dark' },
];

/** Each change applies at once, to the text behind the sheet. */
export function TextOptionsSheet({ onClose }: { onClose(): void }): ReactElement {
  const { readerTextScale, theme, isRedLetterEnabled } = useSettingsStore();
  const { mutate: updateSettings } = useUpdateSettings();

  function renderScaleButton(icon: 'minus' | 'plus', label: string, scale: number | undefined): ReactElement {
    return (
      <IconButton
        icon={icon}
        label={label}
        color="primary"
        background="primaryContainer"
        isDisabled={scale === undefined}
        onPress={() => updateSettings({ readerTextScale: scale ?? readerTextScale })}
      />
    );
  }

  return (
    <Sheet title="Text options" onClose={onClose}>
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => updateSettings({ theme: value })}
      />
      <ListGroup>
        <ListRow
          title="Text size"
          subtitle={`${Math.round(readerTextScale * 100)}%`}
          trailing={
            <Row>
              {renderScaleButton(
                'minus',
                'Smaller text',
                TEXT_SCALES.filter((scale) => scale < readerTextScale).at(-1),
              )}
              {renderScaleButton(
                'plus',
                'Larger text',
                TEXT_SCALES.find((scale) => scale > readerTextScale),
              )}
            </Row>
          }
        />
        <SwitchRow
          title="Words of Jesus in red"
          isOn={isRedLetterEnabled}
          onChange={(isOn) => updateSettings({ isRedLetterEnabled: isOn })}
        />
      </ListGroup>
    </Sheet>
  );
}
