import { create } from 'zustand';

interface OpenSheet {
  id: string;
  isModal: boolean;
}

/** `sheets` is in stacking order, lowest first. */
const useSheetStore = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

/** Returns a function that unregisters `sheet`. */
export function registerSheet(sheet: OpenSheet): () => void {
  useSheetStore.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
  return () =>
    useSheetStore.setState(({ sheets }) => ({ sheets: sheets.filter((other) => other !== sheet) }));
}

/** Whether a modal sheet lies above the sheet `sheetId`, or above the screens when it is omitted. */
export function useIsBelowModalSheet(sheetId?: string): boolean {
  return useSheetStore(({ sheets }) =>
    sheets.slice(sheets.findIndex(({ id }) => id === sheetId) + 1).some(({ isModal }) => isModal),
  );
}
