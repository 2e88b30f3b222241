import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressControl } from './pressControl';

/** Chooses `value` in the open `DateTimeSheet`, and confirms it as the platform does. */
export async function pickDateTime(value: Date): Promise<void> {
  const picker = await screen.findByTestId('date-time-picker');
  fireEvent(picker, 'change', value);
  if (Platform.OS === 'android') fireEvent(picker, 'dismiss');
  else await pressControl('Done');
}
