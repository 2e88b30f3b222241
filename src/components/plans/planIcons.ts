import type { PlanKind } from '../../models/Plan';
import type { IconName } from '../Icon';

export const PLAN_ICONS: Record<PlanKind, IconName> = { starter: 'map', yearly: 'calendar', group: 'users' };
