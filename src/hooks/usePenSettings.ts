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
  const hasSeenStylus = useSettingsStore((settings) => settings.hasSeenStylus);
  return {
    color: useSettingsStore((settings) => settings.penColor),
    width: useSettingsStore((settings) => settings.penWidth),
    isFingerDrawing: useSettingsStore((settings) => settings.isFingerDrawingEnabled),
    setColor: (penColor) => updateSettings({ penColor }),
    setWidth: (penWidth) => updateSettings({ penWidth }),
    setFingerDrawing: (isFingerDrawingEnabled) => updateSettings({ isFingerDrawingEnabled }),
    recordStylusUse() {
      if (!hasSeenStylus) updateSettings({ hasSeenStylus: true, isFingerDrawingEnabled: false });
    },
  };
}
