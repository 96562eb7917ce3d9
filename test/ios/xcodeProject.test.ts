import { XcodeProject } from '@bacons/xcode';

import { readAppConfig, readPlist, resolvePath } from './project';

const appConfig = readAppConfig();
const project = XcodeProject.open(resolvePath('ios/Stillair.xcodeproj/project.pbxproj')).rootObject;
const [appTarget, widgetTarget] = project.props.targets;

function listFilePaths(buildPhase) {
  return buildPhase.props.files.map((file) => file.props.fileRef.props.path);
}

test('has the app and the widget as its only targets', () => {
  expect(project.props.targets.map(({ props }) => [props.name, props.productType])).toEqual([
    ['Stillair', 'com.apple.product-type.application'],
    ['StillairWidget', 'com.apple.product-type.app-extension'],
  ]);
});

test('embeds the widget in the app', () => {
  const buildPhase = appTarget.props.buildPhases.find(
    ({ props }) => props.name === 'Embed Foundation Extensions',
  );

  expect(listFilePaths(buildPhase)).toEqual(['StillairWidget.appex']);
});

test('copies the privacy manifest into the app', () => {
  const buildPhase = appTarget.getResourcesBuildPhase();

  expect(listFilePaths(buildPhase)).toContain('Stillair/PrivacyInfo.xcprivacy');
});

test('builds the widget from its directory', () => {
  const groups = widgetTarget.props.fileSystemSynchronizedGroups;

  expect(groups.map((group) => group.props.path)).toEqual(['widget']);
});

describe.each(['Debug', 'Release'])('the %s configuration', (configurationName) => {
  function getBuildSettings(projectOrTarget) {
    const { buildConfigurations } = projectOrTarget.props.buildConfigurationList.props;
    return buildConfigurations.find(({ props }) => props.name === configurationName).props
      .buildSettings;
  }

  test('builds the app for iPhone only', () => {
    expect(getBuildSettings(appTarget).TARGETED_DEVICE_FAMILY).toBe(1);
  });

  test('runs the app and the widget on iOS 16.4', () => {
    expect(getBuildSettings(appTarget).IPHONEOS_DEPLOYMENT_TARGET).toBe(16.4);
    expect(getBuildSettings(widgetTarget).IPHONEOS_DEPLOYMENT_TARGET).toBe(16.4);
  });

  test("derives the widget's signing identity from the app's", () => {
    expect(getBuildSettings(widgetTarget)).toMatchObject({
      DEVELOPMENT_TEAM: appConfig.ios.appleTeamId,
      PRODUCT_BUNDLE_IDENTIFIER: `${appConfig.ios.bundleIdentifier}.widget`,
    });
  });

  test('passes the widget the app group that the app writes to', () => {
    expect(getBuildSettings(project).APP_GROUP).toBe(appConfig.extra.appGroup);
    expect(readPlist('targets/widget/Info.plist').AppGroup).toBe('$(APP_GROUP)');
  });
});
