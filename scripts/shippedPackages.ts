import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

/** Matches from the outermost node_modules through the name of the innermost package. */
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+/;

function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, { encoding: 'utf8' });
}

function listBundledPaths(): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'stillair-licenses-'));
  try {
    const exportArguments = ['--platform', 'ios', '--source-maps', '--output-dir', outputDirectory];
    runCommand('npm', ['run', 'expo:offline', '--', 'export', ...exportArguments]);
    return readdirSync(outputDirectory, { encoding: 'utf8', recursive: true })
      .filter((path) => path.endsWith('.map'))
      .map((path) => readFileSync(join(outputDirectory, path), 'utf8'))
      .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
  } finally {
    rmSync(outputDirectory, { force: true, recursive: true });
  }
}

function queryAutolinking(command: string, platform: string): unknown {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(runCommand('npx', commandArguments));
}

function listLinkedPaths(): string[] {
  const { modules } = queryAutolinking('resolve', 'apple') as {
    modules: { pods: { podspecDir: string }[] }[];
  };
  const { dependencies } = queryAutolinking('react-native-config', 'ios') as {
    dependencies: Record<string, { root: string }>;
  };
  return [
    ...modules.flatMap(({ pods }) => pods.map((pod) => pod.podspecDir)),
    ...Object.values(dependencies).map((dependency) => dependency.root),
  ].map((path) => relative(process.cwd(), path));
}

/** Returns the packages with JavaScript in the production bundle or native code in the iOS app. */
export function listShippedPackageDirectories(): string[] {
  const directories = [...listBundledPaths(), ...listLinkedPaths()].flatMap(
    (path) => PACKAGE_DIRECTORY_PATTERN.exec(path)?.[0] ?? [],
  );
  return [...new Set(directories)].sort();
}
