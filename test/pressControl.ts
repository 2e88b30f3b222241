import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
