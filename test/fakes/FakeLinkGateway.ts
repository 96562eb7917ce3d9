import { Emitter } from './Emitter';
import type { LinkGateway } from '../../src/gateways/links';

export class FakeLinkGateway implements LinkGateway {
  systemSettingsOpenCount = 0;
  private readonly urls = new Emitter<string>();
  readonly subscribe = this.urls.subscribe;

  openSystemSettings(): void {
    this.systemSettingsOpenCount += 1;
  }

  openUrl(url: string): void {
    this.urls.emit(url);
  }
}
