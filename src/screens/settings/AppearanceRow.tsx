import { useState, type ReactElement } from 'react';

import { TextOptionsSheet } from '../../components/bible/TextOptionsSheet';
import { ListRow } from '../../components/ListRow';
import { joinCaption } from '../../domain/text/formatText';
import type { Settings } from '../../models/Settings';
import { useSettingsStore } from '../../stores/settingsStore';

const THEME_CAPTIONS: Record<Settings['theme'], string> = {
  system: 'Follows your phone',
  light: 'Light',
  sepia: 'Sepia',
  dark: 'Dark',
};

export function AppearanceRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const theme = useSettingsStore((settings) => settings.theme);
  const textScale = useSettingsStore((settings) => settings.readerTextScale);
  return (
    <>
      <ListRow
        icon="sun"
        title="Appearance"
        subtitle={joinCaption(
          THEME_CAPTIONS[theme],
          textScale !== 1 && `Bible text ${Math.round(textScale * 100)}%`,
        )}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <TextOptionsSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
