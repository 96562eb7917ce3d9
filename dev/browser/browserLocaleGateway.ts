import { createLocaleGateway } from '../../src/gateways/ios/locale';

export const browserLocaleGateway = createLocaleGateway(
  (timestamp) => -new Date(timestamp).getTimezoneOffset(),
);
