import Constants from 'expo-constants';

import type { AppInfo } from '../gateways';

export function readAppInfo(): AppInfo {
  const version = Constants.expoConfig?.version;
  const feedbackAddress: unknown = Constants.expoConfig?.extra?.feedbackAddress;
  if (version === undefined || typeof feedbackAddress !== 'string') {
    throw new Error('The app config must define version and extra.feedbackAddress');
  }
  return { version, feedbackAddress };
}
