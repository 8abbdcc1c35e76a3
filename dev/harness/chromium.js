import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { CHROMIUM_PATH } from './local.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    NAMES.map((name) => join(folder, name)),
  );
  const found = CHROMIUM_PATH || onPath.find((path) => existsSync(path));
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-quic', '--disable-gpu'],
});

/** Signs in through the Sign-in screen that a page is showing. */
export async function signInOnPage(page, mailbox, email) {
  await page.locator('input[autocomplete=email]').fill(email);
  const passcode = await mailbox.passcodeFor(email, () => page.keyboard.press('Enter'));
  await page.locator('input[autocomplete=one-time-code]').fill(passcode);
  await page.locator('input[autocomplete=one-time-code]').waitFor({ state: 'detached' });
}
