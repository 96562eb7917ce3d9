import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import { iosAuthenticationGateway } from './authentication';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

test.each([
  ['NONE', 'FACIAL_RECOGNITION', 'none'],
  ['SECRET', 'FACIAL_RECOGNITION', 'passcode'],
  ['BIOMETRIC_STRONG', 'FACIAL_RECOGNITION', 'faceId'],
  ['BIOMETRIC_STRONG', 'FINGERPRINT', 'touchId'],
] as const)('maps level %s with hardware %s to %s', async (level, type, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);
  jest.mocked(supportedAuthenticationTypesAsync).mockResolvedValue([AuthenticationType[type]]);

  expect(await iosAuthenticationGateway.getMethod()).toBe(expected);
});

test('prompts with the reason and the passcode fallback', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  await iosAuthenticationGateway.authenticateOwner('Unlock your log');

  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Unlock your log',
    disableDeviceFallback: false,
  });
});

test.each([
  [{ success: true }, 'succeeded'],
  [{ success: false, error: 'user_cancel' }, 'canceled'],
  [{ success: false, error: 'system_cancel' }, 'canceled'],
  [{ success: false, error: 'app_cancel' }, 'canceled'],
  [{ success: false, error: 'passcode_not_set' }, 'noPasscode'],
  [{ success: false, error: 'authentication_failed' }, 'failed'],
  [{ success: false, error: 'not_enrolled' }, 'failed'],
  [{ success: false, error: 'unknown: -1004, User interaction required.' }, 'failed'],
])('maps the result %j to %s', async (result, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue(result);

  expect(await iosAuthenticationGateway.authenticateOwner('Unlock your log')).toBe(expected);
});
