import catalog from './licenses.json';
import { dependencies } from '../../package.json';

/** Config plugins that only change the Xcode project and add no code to the app. */
const BUILD_ONLY_DEPENDENCIES = ['expo-build-properties'];

// After a dependency changes, run `npm run generate:licenses`.
test('lists every direct dependency that ships in the app', () => {
  const listedNames = catalog.packages.map((notice) => notice.name);

  const unlistedNames = Object.keys(dependencies).filter((name) => !listedNames.includes(name));

  expect(unlistedNames).toEqual(BUILD_ONLY_DEPENDENCIES);
});

test('has a license text with a warranty disclaimer for every notice', () => {
  const incompleteNotices = [...catalog.fonts, ...catalog.packages].filter(
    (notice) => !catalog.texts[notice.textIndex].includes('AS IS'),
  );

  expect(incompleteNotices).toEqual([]);
});
