import { runNpm } from './project';

/** Generates the Xcode project in ios/ and the Hermes bundle in dist/. Git ignores both. */
export default function generateBuildOutputs() {
  runNpm('run expo:offline -- prebuild --platform ios --clean --no-install');
  runNpm('run expo:offline -- export --platform ios --source-maps --dump-assetmap');
}
