import { Emitter } from './Emitter';
import type { LifecycleGateway, LifecycleState } from '../../src/gateways/lifecycle';

export class FakeLifecycleGateway implements LifecycleGateway {
  isSplashScreenVisible = true;
  private state: LifecycleState = 'active';
  private readonly changes = new Emitter<LifecycleState>();
  readonly subscribe = this.changes.subscribe;

  getState(): LifecycleState {
    return this.state;
  }

  setState(state: LifecycleState): void {
    this.state = state;
    this.changes.emit(state);
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }
}
