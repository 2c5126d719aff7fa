import fs from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM ??
  process.env.PATH.split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
    .find((file) => fs.existsSync(file));

if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM.');

/** Playwright's launch options for the system's Chromium. */
export const LAUNCH = {
  executablePath,
  args: ['--disable-quic', '--disable-background-networking'],
};

export const SIZES = {
  phone: { width: 360, height: 740 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1440, height: 900 },
};
