import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export const PHONE_CONTEXT = { viewport: { width: 390, height: 844 }, locale: 'en-US' };

function findChromium() {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  const found =
    process.env.CHROMIUM_PATH ||
    NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(existsSync);
  if (!found) throw new Error('No Chromium on PATH. Install it, or set CHROMIUM_PATH to Chrome.');
  return found;
}

/** The installed Chromium, with its own calls to the network turned off. */
export function launchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}
