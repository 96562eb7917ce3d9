import type { AuthenticationMethod } from '../../gateways/authentication';
import type { IconName } from '../common/Icon';

/** `name` completes "Lock with" and "Unlock with". */
export const METHOD_LABELS: Record<AuthenticationMethod, { name: string; icon: IconName }> = {
  faceId: { name: 'Face ID', icon: 'scan' },
  touchId: { name: 'Touch ID', icon: 'finger-print' },
  passcode: { name: 'passcode', icon: 'keypad' },
  none: { name: 'passcode', icon: 'keypad' },
};
