import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The headless shell comes first, because it builds no browser window for each test. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

/** Returns Playwright's launch options for the system's Chromium. */
export function getChromiumLaunchOptions() {
  // The headless shell hints fonts by default, which rounds each glyph's width and makes text wider.
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'] };
}
