import { readFileSync } from 'node:fs';
import { may } from '@outturn/domain/access';
import { expect, test } from '@playwright/test';
import { LOGINS, OPERATOR_NAME } from '../dev/demo/logins.js';
import { seedDemo } from '../dev/demo/seed.js';
import { ADDRESSES } from '../dev/harness/addresses.js';
import { signInOnPage } from '../dev/harness/chromium.js';
import { startSite } from './support.js';

const AXE = readFileSync('node_modules/axe-core/axe.min.js', 'utf8');

let stack;
const ids = {};

test.describe.configure({ mode: 'default' });
test.beforeAll(async () => {
  stack = await startSite({ OPERATOR_NAME });
  await seedDemo(stack);
  const [admin, finance, payer] = [
    await stack.signIn(LOGINS.admin.email),
    await stack.signIn(LOGINS.finance.email),
    await stack.signIn(LOGINS.payer.email),
  ];
  const { id, companyId } = payer.session.user;

  // The longest name and amount that a screen must bear.
  await admin.patch(`/companies/${companyId}`, {
    name: 'Société Anonyme des Raffineries et Entrepôts Pétroliers de la Maasvlakte',
  });
  const lines = [{ desc: 'Approvisionnement pluriannuel', amount: 999_999_999_999.999 }];
  await finance.post('/invoices', {
    companyId,
    kind: 'receivable',
    currency: 'KWD',
    status: 'issued',
    dueDate: '2024-01-01',
    lines,
  });

  for (const area of [
    'cargoes?q=amber',
    'vessels?q=petrel',
    'tanks',
    'batches?status=processing',
    'contracts',
    'ports?q=rotterdam',
    'invoices',
    'payments',
  ]) {
    ids[area.split('?')[0]] = (await payer.items(`/${area}`))[0].id;
  }
  Object.assign(ids, {
    movements: (await payer.items(`/tanks/${ids.tanks}/movements`))[0].id,
    users: id,
    passkeys: id,
    companies: companyId,
  });
});
test.afterAll(() => stack.stop());

/** Runs in the page: what is wrong with the screen in front. */
async function faultsOnScreen() {
  const shown = [...document.querySelectorAll('#root :not([inert], [inert] *, .leaflet-container *, svg *)')];
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const sticksOut = (element) =>
    element.getBoundingClientRect().right >
    Math.min(element.parentElement.getBoundingClientRect().right + 14, innerWidth + 1);
  const texts = shown.filter((element) => element.dir).map((element) => element.textContent);
  const { violations } = await window.axe.run(
    { exclude: ['[inert]'] },
    { resultTypes: ['violations'], runOnly: ['wcag2a', 'wcag2aa'] },
  );
  return [
    ...shown
      .filter(
        (element) => element.textContent && sticksOut(element) && !scrollsSideways(element.parentElement),
      )
      .map((element) => `overflow: ${element.textContent.slice(0, 60)}`),
    ...texts
      .filter((text) =>
        /undefined|NaN|\bnull\b|\[object|%\{|\b[a-z]+_[a-z]+\b|[0-9a-f]{8}-[0-9a-f]{4}/.test(text),
      )
      .map((text) => `raw value: ${text}`),
    ...violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
  ];
}

const VISITS = [
  ['ops', 320, 'fr'],
  ['ops', 1280, 'en'],
  ['finance', 1024, 'fr'],
  ['admin', 390, 'es'],
  ['payer', 320, 'fr'],
  ['viewer', 768, 'en'],
];

for (const [who, width, locale] of VISITS) {
  test(`every screen is sound for ${LOGINS[who].role} at ${width} px in ${locale}`, async ({ browser }) => {
    const user = await (await stack.signIn(LOGINS[who].email)).patch('/me', { locale });
    const page = await browser.newPage({ viewport: { width, height: 800 }, serviceWorkers: 'block' });
    const faults = [];
    let where = 'Sign-in';
    const note = (fault) => faults.push(`${where}: ${fault}`);
    page.on('console', (message) => message.type() === 'error' && note(message.text())).on('pageerror', note);
    page.on(
      'request',
      (request) => !request.url().startsWith(stack.site) && note(`request to ${request.url()}`),
    );

    await page.goto(stack.site);
    await page.evaluate(AXE);
    await page.getByRole('textbox').waitFor();
    (await page.evaluate(faultsOnScreen)).forEach(note);
    await signInOnPage(page, stack.mailbox, LOGINS[who].email);
    await page.getByRole('heading', { level: 2 }).first().waitFor();

    for (const [address, permission] of Object.entries(ADDRESSES)) {
      where = address;
      await page.evaluate(
        (path) => {
          history.pushState(null, '', path);
          dispatchEvent(new PopStateEvent('popstate'));
        },
        address.replace(/(\w+)\/:id/, (_, area) => `${area}/${ids[area]}`).replace(':stage', 'in_transit'),
      );

      const isAllowed = may(user, permission);
      await expect(page.locator('[data-testid=forbidden]:not([inert] *)'), address).toHaveCount(
        isAllowed ? 0 : 1,
      );
      await expect(page.locator('[role=progressbar]:not([inert] *)'), address).toHaveCount(0);
      if (isAllowed) (await page.evaluate(faultsOnScreen)).forEach(note);
    }
    await page.close();
    expect(faults).toEqual([]);
  });
}
