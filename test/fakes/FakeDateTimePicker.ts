import { createElement, type ReactElement } from 'react';

import type { DateTimePickerProps } from '../../src/device/DateTimePickerProps';

/**
 * Pick with `fireEvent(screen.getByTestId('date-time-picker'), 'change', date)`. It renders a host element by
 * name, so that tests on Node load it without React Native.
 */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return createElement('DateTimePicker', { ...props, testID: 'date-time-picker' });
}
