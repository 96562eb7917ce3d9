import { readBytes, readJson } from './project';

const MAX_BUNDLE_BYTES = 5_000_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const bundlePath = `dist/${readJson('dist/metadata.json').fileMetadata.ios.bundle}`;
const bundle = readBytes(bundlePath);
const sourcePaths: string[] = readJson(`${bundlePath}.map`).sources;

test('is Hermes bytecode', () => {
  expect(bundle.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
});

test('is at most 5 MB', () => {
  expect(bundle.length).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
});

test('contains the production entry and the iOS gateways', () => {
  expect(sourcePaths).toEqual(
    expect.arrayContaining(['/index.tsx', '/src/gateways/ios/gateways.ts']),
  );
});

test.each(['dev', 'test', 'e2e', 'bench'])('contains nothing from %s/', (directory) => {
  expect(sourcePaths.filter((source) => source.startsWith(`/${directory}/`))).toEqual([]);
});

test.each(['react-native-web', 'react-dom', 'sql.js'])('contains nothing from %s', (name) => {
  expect(sourcePaths.filter((source) => source.includes(`/node_modules/${name}/`))).toEqual([]);
});

test('ships five weights of Inter and Ionicons as its only fonts', () => {
  const fontNames = Object.values(readJson('dist/assetmap.json'))
    .filter((asset) => ['ttf', 'otf'].includes(asset.type))
    .map((asset) => asset.name);

  expect(fontNames.sort()).toEqual([
    'Inter_300Light',
    'Inter_400Regular',
    'Inter_500Medium',
    'Inter_600SemiBold',
    'Inter_700Bold',
    'Ionicons',
  ]);
});
