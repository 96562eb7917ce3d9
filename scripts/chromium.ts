import type { LaunchOptions } from '@playwright/test';
import { execSync } from 'node:child_process';

function findChromiumPath(): string {
  try {
    return execSync('command -v chromium || command -v chromium-browser', {
      encoding: 'utf8',
    }).trim();
  } catch (cause) {
    throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set', { cause });
  }
}

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: String(process.env.CHROMIUM_PATH ?? findChromiumPath()),
};
