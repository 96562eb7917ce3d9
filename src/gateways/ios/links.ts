import { Linking } from 'react-native';

import type { LinkGateway } from '../links';

export const iosLinkGateway: LinkGateway = {
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  openSystemSettings: () => void Linking.openSettings(),
};
