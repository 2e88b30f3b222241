import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';

import type { RootStackParams } from '../models/routes/RootStackParams';

const LINK_PREFIX = 'sheaf://';

const LINK_CONFIG: LinkingOptions<RootStackParams>['config'] = {
  screens: {
    Tabs: { screens: { Today: 'today', Prayer: 'prayers' } },
    PrayerDetail: 'prayer/:prayerId',
    PlanDetail: 'plan/:planId',
    WordEntry: 'word/:strongId',
    JoinGroup: 'join/:code',
  },
};

/** The action that opens a `sheaf://` link, or undefined for any other URL. */
export function getLinkAction(url: string): NavigationAction | undefined {
  if (!url.startsWith(LINK_PREFIX)) return undefined;
  // A query string would become route params, which a link must not set.
  const [path = ''] = url.slice(LINK_PREFIX.length).split(/[?#]/);
  if (!/^[\w/-]+$/.test(path)) return undefined;
  const state = getStateFromPath(path, LINK_CONFIG);
  return state && getActionFromState(state, LINK_CONFIG);
}
