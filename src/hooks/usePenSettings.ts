import type { InkColor, PenWidth } from '../models/Handwriting';
import { useSettingsStore } from '../stores/settingsStore';
import { useUpdateSettings } from './useUpdateSettings';

interface PenSettings {
  color: InkColor;
  width: PenWidth;
  isFingerDrawing: boolean;
  setColor(color: InkColor): void;
  setWidth(width: PenWidth): void;
  setFingerDrawing(isFingerDrawing: boolean): void;
  /** The first use of a stylus makes fingers scroll. After that only `setFingerDrawing` changes it. */
  recordStylusUse(): void;
}

export function usePenSettings(): PenSettings {
  const { mutate: updateSettings } = useUpdateSettings();
  const fingerMode = useSettingsStore((settings) => settings.fingerMode);
  return {
    color: useSettingsStore((settings) => settings.penColor),
    width: useSettingsStore((settings) => settings.penWidth),
    isFingerDrawing: fingerMode !== 'scroll',
    setColor: (penColor) => updateSettings({ penColor }),
    setWidth: (penWidth) => updateSettings({ penWidth }),
    setFingerDrawing: (isFingerDrawing) => updateSettings({ fingerMode: isFingerDrawing ? 'draw' : 'scroll' }),
    recordStylusUse() {
      if (fingerMode === 'auto') updateSettings({ fingerMode: 'scroll' });
    },
  };
}
