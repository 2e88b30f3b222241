import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the control, presses it, and renders the updates that follow without a timer. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}
