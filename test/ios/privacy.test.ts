import { readAppConfig, readPlist } from './project';

const { appGroup } = readAppConfig().extra;
const infoPlist = readPlist('ios/Stillair/Info.plist');

test('entitles the app to HealthKit and the app group only', () => {
  expect(readPlist('ios/Stillair/Stillair.entitlements')).toEqual({
    'com.apple.developer.healthkit': true,
    'com.apple.security.application-groups': [appGroup],
  });
});

test('entitles the widget to the app group only', () => {
  expect(readPlist('ios/.targets/StillairWidget/generated.entitlements')).toEqual({
    'com.apple.security.application-groups': [appGroup],
  });
});

test('declares no background mode', () => {
  expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
});

test('does not expose the database directory to the Files app', () => {
  expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
});

test('has a specific purpose string for each capability that it uses, and no other', () => {
  const purposeStrings = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(purposeStrings)).toEqual({
    NSFaceIDUsageDescription: expect.stringContaining('unlock your log'),
    NSHealthShareUsageDescription: expect.stringContaining('never reads'),
    NSHealthUpdateUsageDescription: expect.stringContaining('headache, fatigue and mood'),
    NSMotionUsageDescription: expect.stringContaining('air pressure'),
  });
});

describe.each([
  ['app', 'ios/Stillair/PrivacyInfo.xcprivacy'],
  ['widget', 'targets/widget/PrivacyInfo.xcprivacy'],
])('the privacy manifest of the %s', (_targetName, manifestPath) => {
  const manifest = readPlist(manifestPath);

  test('declares no tracking and no collected data', () => {
    expect(manifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test("gives the reason for using the app group's UserDefaults", () => {
    expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
    });
  });
});
