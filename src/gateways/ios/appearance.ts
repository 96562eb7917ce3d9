import { Appearance } from 'react-native';

import type { AppearanceGateway } from '../appearance';

export const iosAppearanceGateway: AppearanceGateway = {
  getColorScheme: () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'),

  applyPreference: (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),

  subscribe(listener) {
    const subscription = Appearance.addChangeListener(listener);
    return () => subscription.remove();
  },
};
