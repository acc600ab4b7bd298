import { existsSync } from 'node:fs';
import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

export function findChromium(): string {
  const found =
    process.env.CHROMIUM_PATH ??
    COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean) ??
    MAC_APPS.find(existsSync);
  if (found) return found;
  console.error('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.');
  process.exit(1);
}
