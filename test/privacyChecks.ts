import { screen } from '@testing-library/react-native';

import { setAppState } from './renderScreen';

/** The rendered texts, input values and accessibility labels that contain "Secret", on unfocused screens too. */
export function findSecretTexts(): string[] {
  return screen.root
    .findAll((node) => typeof node.type === 'string')
    .flatMap(({ props }) => [props.children, props.value, props.accessibilityLabel].flat())
    .filter((text) => typeof text === 'string' && text.includes('Secret'));
}

export async function cycleThroughBackground(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}
