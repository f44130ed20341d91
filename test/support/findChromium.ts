import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell starts about twice as fast as the full browser.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const executablePath =
    process.env.CHROMIUM_PATH ??
    searchPath
      .split(delimiter)
      .flatMap((directoryPath) => EXECUTABLE_NAMES.map((name) => join(directoryPath, name)))
      .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}; set CHROMIUM_PATH`);
  }
  return executablePath;
}
