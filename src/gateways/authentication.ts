/** How the phone identifies its owner. It is `none` if the phone has no passcode. */
export type AuthenticationMethod = 'faceId' | 'touchId' | 'passcode' | 'none';

export type AuthenticationOutcome = 'succeeded' | 'canceled' | 'failed' | 'noPasscode';

export interface AuthenticationGateway {
  getMethod(): Promise<AuthenticationMethod>;
  /**
   * Shows the system prompt with `reason`, and falls back to the passcode. The app is `inactive`
   * behind the prompt, and becomes `active` either before or after the promise resolves.
   */
  authenticateOwner(reason: string): Promise<AuthenticationOutcome>;
}
