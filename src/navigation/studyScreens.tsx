import { BlockedAppsScreen } from '../screens/study/BlockedAppsScreen';
import { ReflectionListScreen } from '../screens/study/ReflectionListScreen';
import { ReflectionScreen } from '../screens/study/ReflectionScreen';
import { StudySessionScreen } from '../screens/study/StudySessionScreen';
import { StudySetupScreen } from '../screens/study/StudySetupScreen';
import { RootStack } from './RootStack';

export const studyScreens = (
  <RootStack.Group>
    <RootStack.Screen name="StudySetup" component={StudySetupScreen} />
    {/* The back gesture would take the reader's swipe to the previous passage. */}
    <RootStack.Screen
      name="StudySession"
      component={StudySessionScreen}
      options={{ gestureEnabled: false }}
    />
    <RootStack.Screen name="ReflectionList" component={ReflectionListScreen} />
    <RootStack.Screen name="Reflection" component={ReflectionScreen} />
    <RootStack.Screen name="BlockedApps" component={BlockedAppsScreen} />
  </RootStack.Group>
);
