import { existsSync } from 'node:fs';
import path from 'node:path';
import { env } from 'node:process';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH` if it is set, or else the first Chromium executable on `PATH`. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' }: NodeJS.Dict<string> = env;
  if (CHROMIUM_PATH) return CHROMIUM_PATH;

  const executablePath = PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);

  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}
