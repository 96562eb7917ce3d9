import type { FakeLifecycleGateway } from './FakeLifecycleGateway';
import type {
  AuthenticationGateway,
  AuthenticationMethod,
  AuthenticationOutcome,
} from '../../src/gateways/authentication';

export class FakeAuthenticationGateway implements AuthenticationGateway {
  method: AuthenticationMethod = 'faceId';
  /** The outcomes of the next prompts, before `defaultOutcome` applies. */
  queuedOutcomes: AuthenticationOutcome[] = [];
  /** With null, a prompt stays open until `closePrompt` or `resolvePrompt` is called. */
  defaultOutcome: AuthenticationOutcome | null = 'succeeded';
  shouldFail = false;
  promptCount = 0;
  private resolveOutcome: ((outcome: AuthenticationOutcome) => void) | null = null;
  private readonly lifecycle: FakeLifecycleGateway;

  constructor(lifecycle: FakeLifecycleGateway) {
    this.lifecycle = lifecycle;
  }

  get isPromptOpen(): boolean {
    return this.resolveOutcome !== null;
  }

  async getMethod(): Promise<AuthenticationMethod> {
    await this.simulateNativeCall();
    return this.method;
  }

  async authenticateOwner(): Promise<AuthenticationOutcome> {
    await this.simulateNativeCall();
    if (this.method === 'none') {
      return 'noPasscode';
    }
    this.promptCount += 1;
    this.lifecycle.setState('inactive');
    return new Promise((resolve) => {
      this.resolveOutcome = resolve;
      const outcome = this.queuedOutcomes.shift() ?? this.defaultOutcome;
      if (outcome !== null) {
        this.closePrompt(outcome);
      }
    });
  }

  /** Delivers `outcome` and leaves the lifecycle state as it is. */
  resolvePrompt(outcome: AuthenticationOutcome): void {
    if (this.resolveOutcome === null) {
      throw new Error(`No prompt is open to receive the outcome "${outcome}"`);
    }
    this.resolveOutcome(outcome);
    this.resolveOutcome = null;
  }

  /** Delivers `outcome` and makes the app active. */
  closePrompt(outcome: AuthenticationOutcome): void {
    this.resolvePrompt(outcome);
    this.lifecycle.setState('active');
  }

  private simulateNativeCall(): Promise<void> {
    return this.shouldFail
      ? Promise.reject(new Error('LocalAuthentication is unavailable'))
      : Promise.resolve();
  }
}
