import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

test('announces an error once, and not its hint', () => {
  render(<TextField label="Code" hint="Six letters" />);
  screen.rerender(<TextField label="Code" error="No group with this code" value="A" />);
  screen.rerender(<TextField label="Code" error="No group with this code" value="AB" />);
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['No group with this code'],
  ]);
});
