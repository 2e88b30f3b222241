import { Portal } from '@gorhom/portal';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { use, useEffect, useId, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { registerSheet, useIsBelowModalSheet } from '../../stores/sheetStore';
import { SheetFrame, type SheetProps } from './SheetFrame';

function SheetPortal({ isModal = true, ...sheetProps }: SheetProps): ReactElement {
  const navigation = use(NavigationContext);
  const id = useId();
  const isCovered = useIsBelowModalSheet(id);

  useEffect(() => {
    // Runs a commit before the content mounts, so it cannot hide the keyboard of an autoFocus field.
    if (isModal) Keyboard.dismiss();
    return registerSheet({ id, isModal });
  }, [id, isModal]);

  return (
    <Portal>
      {/* The portal host renders an unkeyed array, in which one sheet would inherit another's state. */}
      <NavigationContext key={id} value={navigation}>
        <SheetFrame {...sheetProps} isModal={isModal} isCovered={isCovered} />
      </NavigationContext>
    </Portal>
  );
}

/**
 * A bottom sheet, open while it is mounted and its screen has focus. It draws in a portal rather than a
 * native Modal, so that the lock screen covers it. The portal delivers props one render late: keep the
 * state of a controlled text input in a component inside the sheet.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  return useIsFocused() ? <SheetPortal {...props} /> : null;
}
