import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';

// Every path parameter is relative to the project root.

const PROJECT_ROOT = path.join(__dirname, '../..');

export function resolvePath(filePath: string) {
  return path.join(PROJECT_ROOT, filePath);
}

/** Runs npm and returns its standard output. Throws with its error output if it fails. */
export function runNpm(commandArguments: string) {
  return execFileSync('npm', commandArguments.split(' '), {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    // Jest sets NODE_ENV to "test", which would change what Babel emits.
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'pipe',
  });
}

/** Lists the files below `directory`, at any depth, whose names end with `suffix`. */
export function listFiles(directory: string, suffix: string) {
  return readdirSync(resolvePath(directory), { encoding: 'utf8', recursive: true })
    .filter((filePath) => filePath.endsWith(suffix))
    .map((filePath) => path.join(directory, filePath));
}

export function readBytes(filePath: string) {
  return readFileSync(resolvePath(filePath));
}

export function readText(filePath: string) {
  return readBytes(filePath).toString();
}

export function readJson(filePath: string) {
  return JSON.parse(readText(filePath));
}

export function readPlist(filePath: string) {
  return plist.parse(readText(filePath));
}

/** Returns the config that the app reads through expo-constants. */
export function readAppConfig() {
  return JSON.parse(runNpm('run --silent expo:offline -- config --type public --json'));
}
