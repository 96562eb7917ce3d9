import { listFiles, readJson, runNpm } from './project';

function runAutolinking(command: string) {
  return JSON.parse(runNpm(`exec --offline -- expo-modules-autolinking ${command} --json`));
}

const linkedClassNames = runAutolinking('resolve --platform apple').modules.flatMap(({ modules }) =>
  modules.map((module) => module.class),
);
const linkedPackageNames = Object.keys(
  runAutolinking('react-native-config --platform ios').dependencies,
);
const localClassNames = listFiles('modules', 'expo-module.config.json').flatMap(
  (configPath) => readJson(configPath).apple.modules,
);

test.each(localClassNames)('links the local module %s', (className) => {
  expect(linkedClassNames).toContain(className);
});

test('links the module that stores the widget snapshot', () => {
  expect(linkedClassNames).toContain('ExtensionStorageModule');
});

test.each([
  '@kingstinct/react-native-healthkit',
  '@react-native-healthkit/core',
  'react-native-nitro-modules',
])('links the pod of %s, which the Health link needs', (packageName) => {
  expect(linkedPackageNames).toContain(packageName);
});
