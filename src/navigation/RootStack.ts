import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParams } from '../models/routes/RootStackParams';

export const RootStack = createNativeStackNavigator<RootStackParams>();
