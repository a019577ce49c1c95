import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns CHROMIUM_PATH, or the path of an installed Chromium or Chrome. */
export function findChromium(): string {
  const commandPaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => COMMAND_NAMES.map((name) => path.join(directory, name)));
  const executablePath =
    process.env.CHROMIUM_PATH || [...commandPaths, ...MACOS_PATHS].find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}
