/** The strongest enrolled method. `none` means that the phone has no passcode. */
export type AuthenticationMethod = 'faceId' | 'touchId' | 'biometrics' | 'passcode' | 'none';

export type AuthenticationResult = 'ok' | 'cancelled' | 'failed' | 'noPasscode';

export interface Authenticator {
  getMethod(): Promise<AuthenticationMethod>;
  /** Asks for biometrics, or for the passcode where they are absent or locked out. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
