import { Emitter } from './Emitter';
import type { AppearancePreference, ColorScheme } from '../../src/domain/settings';
import type { AppearanceGateway } from '../../src/gateways/appearance';

export class FakeAppearanceGateway implements AppearanceGateway {
  private systemColorScheme: ColorScheme = 'dark';
  private preference: AppearancePreference = 'system';
  private readonly changes = new Emitter();
  readonly subscribe = this.changes.subscribe;

  readonly getColorScheme = (): ColorScheme =>
    this.preference === 'system' ? this.systemColorScheme : this.preference;

  readonly applyPreference = (preference: AppearancePreference): void => {
    this.preference = preference;
    this.changes.emit();
  };

  setSystemColorScheme(colorScheme: ColorScheme): void {
    this.systemColorScheme = colorScheme;
    this.changes.emit();
  }
}
