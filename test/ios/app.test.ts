import { readBytes, readJson, readPlist } from './project';
import { version } from '../../package.json';

const ASSET_CATALOG = 'ios/Stillair/Images.xcassets';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readPlist('ios/Stillair/Info.plist');

test('has the version of package.json', () => {
  expect(infoPlist.CFBundleShortVersionString).toBe(version);
});

test('supports only portrait orientations', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationPortraitUpsideDown',
  ]);
});

test('follows the system appearance', () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
});

test('registers the stillair URL scheme', () => {
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('stillair');
});

test('adopts the scene life cycle', () => {
  expect(infoPlist).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations');
});

test('has an icon without an alpha channel', () => {
  const icon = readBytes(`${ASSET_CATALOG}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`);

  expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

test('has a light and a dark splash background', () => {
  const { colors } = readJson(`${ASSET_CATALOG}/SplashScreenBackground.colorset/Contents.json`);

  expect(colors.map((color) => color.appearances?.[0].value ?? 'light')).toEqual(['light', 'dark']);
});
