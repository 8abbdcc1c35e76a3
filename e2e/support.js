import { test as base, expect } from '@playwright/test';
import { EMAILS, setUpBusiness } from '../dev/harness/business.js';
import { signInOnPage } from '../dev/harness/chromium.js';
import { freePort } from '../dev/harness/ports.js';
import { startStack } from '../dev/harness/stack.js';

export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1280, height: 800 };

/** The production server with its browser build, at an address that passkeys accept. */
export async function startSite(settings) {
  const port = await freePort();
  const site = `http://localhost:${port}`;
  return { ...(await startStack({ settings: { PORT: String(port), PUBLIC_URL: site, ...settings } })), site };
}

/** A page, driven as a person would: by the names and the text on the screen in front. */
export function personAt(page) {
  const role = (kind, name) => page.getByRole(kind, { name, exact: true }).last();
  const text = (words) => page.getByText(words, { exact: true }).and(page.locator(':not([inert] *)'));
  const tap = (name) =>
    role('button', name)
      .or(role('tab', name))
      .or(role('radio', name))
      .or(role('switch', name))
      .last()
      .click();
  return {
    page,
    role,
    text,
    async tap(...names) {
      for (const name of names) await tap(name);
    },
    async type(fields) {
      for (const [label, value] of Object.entries(fields)) await role('textbox', label).fill(value);
    },
    async pick(label, option, search) {
      await tap(new RegExp(`^${label}: `));
      if (search) await role('textbox', 'Search').fill(search);
      await role('dialog', label).getByRole('button', { name: option }).first().click();
    },
    async upload(button, file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(button)]);
      await chooser.setFiles(file);
    },
    async sees(...texts) {
      for (const words of texts) await expect(text(words).first()).toBeVisible();
    },
  };
}

export const test = base.extend({
  async stack({ browserName: _browserName }, use) {
    const stack = await startSite();
    await use(stack);
    await stack.stop();
  },

  w: async ({ stack }, use) => use(await setUpBusiness(stack)),

  /** `open(who, path)` signs someone in, in a browser of their own. Any uncaught error there fails the test. */
  async open({ browser, stack }, use) {
    const contexts = [];
    const errors = [];
    await use(async (who, path = '/', options) => {
      const context = await browser.newContext({
        viewport: PHONE,
        serviceWorkers: 'block',
        baseURL: stack.site,
        ...options,
      });
      contexts.push(context.on('weberror', (error) => errors.push(error.error().stack)));
      // Playwright catches file choosers only a moment after it is first asked to.
      const page = (await context.newPage()).on('filechooser', () => {});
      await page.goto(path);
      await signInOnPage(page, stack.mailbox, EMAILS[who] ?? who);
      return personAt(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});
