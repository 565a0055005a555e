import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or the first Chromium executable on PATH. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.flatMap(name =>
      directories.map(directory => join(directory, name)),
    ).find(path => existsSync(path));
  if (!executablePath) {
    throw new Error(
      `CHROMIUM_PATH is unset and PATH has none of: ${EXECUTABLE_NAMES.join(', ')}`,
    );
  }
  return executablePath;
}
