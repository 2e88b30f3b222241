import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useBackButton } from './useBackButton';

type Params = { Lower: undefined; Upper: undefined };

const Stack = createNativeStackNavigator<Params>();
const navigationRef = createNavigationContainerRef<Params>();
const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
const onBack = jest.fn();

function BackListener(): null {
  useBackButton(onBack);
  return null;
}

function renderStack() {
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Lower" component={BackListener} />
        <Stack.Screen name="Upper">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

function pressBack() {
  act(() => void [...listeners].some((listener) => Reflect.apply(listener, undefined, [])));
}

beforeEach(() => {
  onBack.mockClear();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

test('takes Back while its screen has focus', () => {
  renderStack();
  pressBack();
  expect(onBack).toHaveBeenCalledTimes(1);
});

test('leaves Back to a screen that lies above its own', () => {
  renderStack();
  act(() => navigationRef.navigate('Upper'));
  pressBack();
  expect(navigationRef.getCurrentRoute()?.name).toBe('Lower');
  expect(onBack).not.toHaveBeenCalled();
});
