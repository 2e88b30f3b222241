import { screen } from '@testing-library/react-native';

import type { Group } from '../../src/models/Group';
import { getGroupService } from '../../src/services/groups/getGroupService';
import type { TestServices } from '../createTestServices';
import { renderScreen } from '../renderScreen';
import { startTestServer, type TestServer } from './startTestServer';
import { TestDevice } from './TestDevice';

// The React Native presets have no XMLHttpRequest, so requests go through axios's Node build.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

/** A group of two on the in-memory server. `own` is the phone on screen, and `other` the second member's. */
interface GroupScreenFixture {
  server: TestServer;
  services: TestServices;
  ownGroup: Group;
  other: TestDevice;
  otherGroup: Group;
  renderGroupScreen(
    name: 'GroupDetail' | 'GroupOptions' | 'GroupMembers' | 'EditGroup' | 'GroupDay',
  ): Promise<void>;
  /** The other member's group after a poll. */
  pollOtherGroup(): Promise<Group>;
}

/** Registers the hooks that fill the returned fixture before each test. Ruth is the creator. */
export function setUpGroupScreens(ownRole: 'creator' | 'member'): GroupScreenFixture {
  const fixture = {
    async renderGroupScreen(name) {
      const groupId = fixture.ownGroup.id;
      const route =
        name === 'GroupDay' ? { name, params: { groupId, dayIndex: 0 } } : { name, params: { groupId } };
      await renderScreen(route, { services: fixture.services });
    },
    async pollOtherGroup() {
      await fixture.other.groups.pollGroup(fixture.otherGroup.id);
      return fixture.other.getGroup(fixture.otherGroup.id);
    },
  } as GroupScreenFixture;

  beforeEach(async () => {
    // A refused request is logged as well as shown.
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    fixture.server = await startTestServer();
    const own = await TestDevice.launch(fixture.server.url);
    fixture.other = await TestDevice.launch(fixture.server.url);
    const isCreator = ownRole === 'creator';
    const createdGroup = await (isCreator ? own : fixture.other).createGroup();
    const joinedGroup = await (isCreator ? fixture.other : own).joinGroup(createdGroup.code!);
    [fixture.ownGroup, fixture.otherGroup] = isCreator
      ? [createdGroup, joinedGroup]
      : [joinedGroup, createdGroup];
    fixture.services = own.services;
  });

  afterEach(async () => {
    if (screen.isDetached !== true) screen.unmount();
    await getGroupService(fixture.services).flushQueue();
    await fixture.server.close();
  });

  return fixture;
}
