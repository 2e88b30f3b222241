import {
  APP_LOCK_TIMEOUT_MS,
  INITIAL_LOCK_STATE,
  type LockEvent,
  type LockState,
  PROMPT_APP_LOCK_TIMEOUT_MS,
  PROMPT_PRIVATE_LOCK_TIMEOUT_MS,
  reduceLockState,
} from './lockRules';

const UNLOCKED_STATE: LockState = {
  ...INITIAL_LOCK_STATE,
  isAppLocked: false,
  isPrivateUnlocked: true,
  mayShowPrivateContent: true,
};
const USER_EXIT: LockEvent = { type: 'background', timeMs: 0, isCausedByPrompt: false };
const PROMPT_EXIT: LockEvent = { type: 'background', timeMs: 0, isCausedByPrompt: true };

function applyEvents(state: LockState, ...events: LockEvent[]): LockState {
  return events.reduce(reduceLockState, state);
}

test('a cold start is locked', () => {
  expect(INITIAL_LOCK_STATE).toMatchObject({ isAppLocked: true, isPrivateUnlocked: false });
});

test('unlocking the app leaves private prayers locked', () => {
  const state = applyEvents(INITIAL_LOCK_STATE, { type: 'authenticated', timeMs: 0 });
  expect(state).toMatchObject({ isAppLocked: false, isPrivateUnlocked: false });
});

test('going to the background locks private prayers at once', () => {
  expect(applyEvents(UNLOCKED_STATE, USER_EXIT).isPrivateUnlocked).toBe(false);
});

test.each([
  [APP_LOCK_TIMEOUT_MS - 1, false],
  [APP_LOCK_TIMEOUT_MS, true],
  [-1, true],
])('after %d ms in the background isAppLocked is %s', (timeMs, expected) => {
  expect(applyEvents(UNLOCKED_STATE, USER_EXIT, { type: 'active', timeMs }).isAppLocked).toBe(expected);
});

test('a repeated background event does not restart the timeout', () => {
  const state = applyEvents(
    UNLOCKED_STATE,
    USER_EXIT,
    { ...USER_EXIT, timeMs: APP_LOCK_TIMEOUT_MS - 1 },
    { type: 'active', timeMs: APP_LOCK_TIMEOUT_MS },
  );
  expect(state.isAppLocked).toBe(true);
});

test('the app switcher obscures the content without locking', () => {
  const state = applyEvents(UNLOCKED_STATE, { type: 'inactive', isCausedByPrompt: false });
  expect(state).toEqual({ ...UNLOCKED_STATE, isObscured: true });
});

test('the Face ID prompt changes nothing', () => {
  expect(applyEvents(UNLOCKED_STATE, { type: 'inactive', isCausedByPrompt: true })).toEqual(UNLOCKED_STATE);
});

test.each([
  [PROMPT_PRIVATE_LOCK_TIMEOUT_MS - 1, { isPrivateUnlocked: true, isAppLocked: false }],
  [PROMPT_PRIVATE_LOCK_TIMEOUT_MS, { isPrivateUnlocked: false, isAppLocked: false }],
  [PROMPT_APP_LOCK_TIMEOUT_MS, { isPrivateUnlocked: false, isAppLocked: true }],
])('after %d ms behind a system prompt the state is %j', (timeMs, expected) => {
  expect(applyEvents(UNLOCKED_STATE, PROMPT_EXIT, { type: 'active', timeMs })).toMatchObject(expected);
});

test('a slow passcode entry that resolves before the foreground does not lock again', () => {
  const timeMs = 2 * PROMPT_APP_LOCK_TIMEOUT_MS;
  const state = applyEvents(
    INITIAL_LOCK_STATE,
    PROMPT_EXIT,
    { type: 'authenticated', timeMs },
    { type: 'privateUnlocked' },
    { type: 'active', timeMs },
  );
  expect(state).toEqual(UNLOCKED_STATE);
});

test('an unlock that resolves after the user has left is ignored', () => {
  expect(applyEvents(INITIAL_LOCK_STATE, USER_EXIT, { type: 'privateUnlocked' }).isPrivateUnlocked).toBe(
    false,
  );
});

test('private content stays out of the app switcher until the app returns', () => {
  const backgroundState = applyEvents(UNLOCKED_STATE, USER_EXIT);
  expect(backgroundState.mayShowPrivateContent).toBe(true);
  expect(applyEvents(backgroundState, { type: 'active', timeMs: 1 }).mayShowPrivateContent).toBe(false);
});
