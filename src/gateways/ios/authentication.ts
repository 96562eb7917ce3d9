import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import type { AuthenticationGateway, AuthenticationOutcome } from '../authentication';

const ERROR_OUTCOMES: Partial<Record<LocalAuthenticationError, AuthenticationOutcome>> = {
  app_cancel: 'canceled',
  system_cancel: 'canceled',
  user_cancel: 'canceled',
  passcode_not_set: 'noPasscode',
};

export const iosAuthenticationGateway: AuthenticationGateway = {
  async getMethod() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) {
      return 'none';
    }
    // The level is also SECRET if biometrics are not enrolled, locked out or denied to this app.
    if (level === SecurityLevel.SECRET) {
      return 'passcode';
    }
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
  },

  async authenticateOwner(reason) {
    const result = await authenticateAsync({ promptMessage: reason, disableDeviceFallback: false });
    return result.success ? 'succeeded' : (ERROR_OUTCOMES[result.error] ?? 'failed');
  },
};
