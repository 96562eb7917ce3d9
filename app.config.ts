// Lets this file and the widget's target config import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { PALETTES } from './src/constants/colors';

// The owner's values. Set them before the first build: see docs/building.md.
const BUNDLE_IDENTIFIER = 'com.example.stillair';
const APP_GROUP = `group.${BUNDLE_IDENTIFIER}`;
const APPLE_TEAM_ID = 'XXXXXXXXXX';
const FEEDBACK_ADDRESS = 'feedback@example.com';
const BUILD_NUMBER = '1';

/** Apple's reason codes for the required-reason APIs that the app and its libraries call. */
const API_ACCESS_REASONS = {
  // The app's own defaults, and those of the app group.
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  // Metadata of the app's own files, and of a backup file that the user picks.
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  // Free space before a write.
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  // Timers and elapsed time.
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Stillair',
  slug: 'stillair',
  version,
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  scheme: 'stillair',
  extra: { appGroup: APP_GROUP, feedbackAddress: FEEDBACK_ADDRESS },
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    appleTeamId: APPLE_TEAM_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: false,
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_ACCESS_REASONS).map(([apiType, reasons]) => ({
        NSPrivacyAccessedAPIType: apiType,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  plugins: [
    // Mods run in reverse order, so this plugin must precede expo-notifications.
    './plugins/withoutPushEntitlement',
    'expo-notifications',
    // An app built with Xcode 27 terminates at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-sensors',
      {
        motionPermission:
          "Stillair uses the barometer to show air pressure while the app is open. It doesn't record your steps or activity.",
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthUpdateUsageDescription:
          'Stillair writes the headache, fatigue and mood you log to Health. Notes and pressure are never written.',
        // App Store Connect requires this string even though no read access is requested.
        NSHealthShareUsageDescription: 'Stillair never reads your Health data.',
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Stillair uses Face ID to unlock your log.' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: PALETTES.light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: PALETTES.dark.background },
      },
    ],
    ['./plugins/withAppGroupBuildSetting', { appGroup: APP_GROUP }],
    '@bacons/apple-targets',
  ],
};

export default config;
