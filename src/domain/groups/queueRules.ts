import type { GroupAction, GroupChange, GroupFailure } from '../../models/GroupAction';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** The changes that hold typed text, which stays in the queue after a failure until the user discards it. */
const RETAINED_TYPES: readonly GroupChange['type'][] = ['create', 'join', 'editPlan', 'addPost'];

const PLAN_CHANGE_TYPES: readonly GroupChange['type'][] = [
  'create',
  'join',
  'editPlan',
  'setDayRead',
  'leave',
];

/** Doubles with each failed attempt. `jitter`, from 0 to 1, spreads the retries of many devices. */
export function getRetryDelayMs(failedAttemptCount: number, jitter: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failedAttemptCount - 1), MAX_RETRY_DELAY_MS);
  return Math.round(delayMs * (1 - jitter / 4));
}

/** The queue after the server refused `failedAction`. A create or join fails its group's other actions too. */
export function failAction(
  actions: readonly GroupAction[],
  failedAction: GroupAction,
  failure: GroupFailure,
): GroupAction[] {
  const hasDependents = failedAction.change.type === 'create' || failedAction.change.type === 'join';
  return actions.flatMap((action) => {
    const isDependent = hasDependents && action.groupId === failedAction.groupId && !action.failure;
    if (action.id !== failedAction.id && !isDependent) return [action];
    return RETAINED_TYPES.includes(action.change.type) ? [{ ...action, failure }] : [];
  });
}

/** Makes the failed actions that match pending again, behind those that are pending already. */
export function requeueActions(
  actions: readonly GroupAction[],
  isMatch: (action: GroupAction) => boolean,
): GroupAction[] {
  const isRequeued = (action: GroupAction): boolean => action.failure !== null && isMatch(action);
  const requeuedActions = actions.filter(isRequeued).map((action) => ({ ...action, failure: null }));
  return [...actions.filter((action) => !isRequeued(action)), ...requeuedActions];
}

/** Whether a change shows in the group's plan on Today and in Plans. */
export function affectsPlan({ type }: GroupChange): boolean {
  return PLAN_CHANGE_TYPES.includes(type);
}
