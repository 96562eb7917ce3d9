import type { Unsubscribe } from './subscription';
import type { AppearancePreference, ColorScheme } from '../domain/settings';

export interface AppearanceGateway {
  /** Returns the scheme in effect: the preference, or the system's scheme. */
  getColorScheme: () => ColorScheme;
  /** Also applies to native views, such as alerts, keyboards and pickers. */
  applyPreference: (preference: AppearancePreference) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}
