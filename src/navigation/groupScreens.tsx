import { CreateGroupScreen } from '../screens/groups/CreateGroupScreen';
import { EditGroupScreen } from '../screens/groups/EditGroupScreen';
import { GroupDayScreen } from '../screens/groups/GroupDayScreen';
import { GroupDetailScreen } from '../screens/groups/GroupDetailScreen';
import { GroupMembersScreen } from '../screens/groups/GroupMembersScreen';
import { GroupOptionsScreen } from '../screens/groups/GroupOptionsScreen';
import { JoinGroupScreen } from '../screens/groups/JoinGroupScreen';
import { RootStack } from './RootStack';

export const groupScreens = (
  <RootStack.Group>
    <RootStack.Screen name="CreateGroup" component={CreateGroupScreen} />
    <RootStack.Screen name="JoinGroup" component={JoinGroupScreen} />
    <RootStack.Screen name="GroupDetail" component={GroupDetailScreen} />
    <RootStack.Screen name="GroupDay" component={GroupDayScreen} />
    <RootStack.Screen name="GroupOptions" component={GroupOptionsScreen} />
    <RootStack.Screen name="GroupMembers" component={GroupMembersScreen} />
    <RootStack.Screen name="EditGroup" component={EditGroupScreen} />
  </RootStack.Group>
);
