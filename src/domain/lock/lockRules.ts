const MINUTE_MS = 60_000;

export const APP_LOCK_TIMEOUT_MS = MINUTE_MS;

// A phone can be left unattended behind a file picker, so the exemption for system prompts is bounded.
export const PROMPT_APP_LOCK_TIMEOUT_MS = 5 * MINUTE_MS;
export const PROMPT_PRIVATE_LOCK_TIMEOUT_MS = MINUTE_MS;

export interface LockState {
  /** Independent of the app lock: unlocking the app does not unlock private prayers. */
  isPrivateUnlocked: boolean;
  /** Outlasts `isPrivateUnlocked` in the background, where the last drawn frame may still show a private prayer. */
  mayShowPrivateContent: boolean;
  /** Takes effect only while the app lock setting is on. */
  isAppLocked: boolean;
  /** True from leaving the foreground until the locks have been re-evaluated on return. */
  isObscured: boolean;
  backgroundPeriod: { startTimeMs: number; isCausedByPrompt: boolean } | null;
}

export type LockEvent =
  | { type: 'inactive'; isCausedByPrompt: boolean }
  | { type: 'background'; timeMs: number; isCausedByPrompt: boolean }
  | { type: 'active' | 'authenticated'; timeMs: number }
  | { type: 'privateUnlocked' | 'privateLocked' };

export const INITIAL_LOCK_STATE: LockState = {
  isPrivateUnlocked: false,
  mayShowPrivateContent: false,
  isAppLocked: true,
  isObscured: false,
  backgroundPeriod: null,
};

function getPrivateAccess(
  isUnlocked: boolean,
): Pick<LockState, 'isPrivateUnlocked' | 'mayShowPrivateContent'> {
  return { isPrivateUnlocked: isUnlocked, mayShowPrivateContent: isUnlocked };
}

function enterForeground(state: LockState, timeMs: number): LockState {
  if (!state.backgroundPeriod) return { ...state, isObscured: false };
  const { startTimeMs, isCausedByPrompt } = state.backgroundPeriod;
  // Setting the clock back must not extend an unlock.
  const elapsedMs = timeMs < startTimeMs ? Infinity : timeMs - startTimeMs;
  const appTimeoutMs = isCausedByPrompt ? PROMPT_APP_LOCK_TIMEOUT_MS : APP_LOCK_TIMEOUT_MS;
  return {
    ...getPrivateAccess(state.isPrivateUnlocked && elapsedMs < PROMPT_PRIVATE_LOCK_TIMEOUT_MS),
    isAppLocked: state.isAppLocked || elapsedMs >= appTimeoutMs,
    isObscured: false,
    backgroundPeriod: null,
  };
}

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'inactive':
      return event.isCausedByPrompt ? state : { ...state, isObscured: true };
    case 'background':
      return {
        ...state,
        isPrivateUnlocked: state.isPrivateUnlocked && event.isCausedByPrompt,
        isObscured: true,
        backgroundPeriod: state.backgroundPeriod ?? {
          startTimeMs: event.timeMs,
          isCausedByPrompt: event.isCausedByPrompt,
        },
      };
    case 'active':
      return enterForeground(state, event.timeMs);
    case 'authenticated':
      // Android's passcode prompt can resolve before `active`; the time spent in it must not lock again.
      return {
        ...state,
        isAppLocked: false,
        backgroundPeriod: state.backgroundPeriod && { ...state.backgroundPeriod, startTimeMs: event.timeMs },
      };
    case 'privateUnlocked':
      // A prompt that resolves after the user has left the app unlocks nothing.
      return { ...state, ...getPrivateAccess(state.backgroundPeriod?.isCausedByPrompt ?? true) };
    case 'privateLocked':
      return { ...state, ...getPrivateAccess(false) };
  }
}
