import { Portal } from '@gorhom/portal';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { use, type ReactElement } from 'react';

import { SheetFrame, type SheetFrameProps } from './SheetFrame';

/**
 * A bottom sheet, open while it is mounted and its screen has focus. It draws in a portal rather than a
 * native Modal, so that the lock screen covers it. The portal delivers props one render late: keep the
 * state of a controlled text input in a component inside the sheet.
 */
export function Sheet(props: SheetFrameProps): ReactElement | null {
  const navigation = use(NavigationContext);
  if (!useIsFocused()) return null;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <SheetFrame {...props} />
      </NavigationContext>
    </Portal>
  );
}
