import assert from 'node:assert/strict';
import axe from 'axe-core';
import { chromium } from 'playwright-core';
import { findChromium, findHeadlessShell } from '../../scripts/chromium.js';
import { eventually, PATIENCE_MS } from './eventually.js';

export { eventually };

export const PHONE = { width: 390, height: 844 };
const WIDEST_PHONE = 480;
export const DESK = { width: 1440, height: 900 };

// The address bar's pop-ups cost a second of processor time for each context.
const UNSEEN_UI = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'];
// Our list replaces Playwright's, so it repeats those that call other hosts or change what a test sees.
const OFF_IN_PLAYWRIGHT = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];
const FLAGS = [
  '--use-fake-device-for-media-stream',
  '--disable-quic',
  `--disable-features=${[...UNSEEN_UI, ...OFF_IN_PLAYWRIGHT].join()}`,
];

// With no graphics card, drawing directly is cheaper than emulating one.
const NO_GPU = ['--disable-gpu', '--disable-software-rasterizer'];

export const launchBrowser = (args = [], executablePath = findChromium()) =>
  chromium.launch({ executablePath, args: [...FLAGS, ...args] });

/** Takes a third less processor time, but may give a page the camera whatever its permissions are. */
export function launchLightBrowser(args = []) {
  const shell = findHeadlessShell();
  return launchBrowser([...NO_GPU, ...(shell ? ['--use-fake-ui-for-media-stream'] : []), ...args], shell);
}

const signedIn = (origin, token) => ({
  cookies: [],
  origins: [
    {
      origin,
      localStorage: [
        { name: 'sign-in', value: JSON.stringify({ serverUrl: origin, token }) },
        { name: 'v1|device|hasSignedIn', value: 'true' },
      ],
    },
  ],
});

/**
 * The app in a browser context of its own, as `person` (from firm.js; without a token, signed out).
 * Drivers get a phone's screen and the others a desk's. `at` is a `{lat, lng}` and grants location; other
 * options are Playwright's. `page.problems` collects console errors, crashes and requests to other hosts.
 */
export async function openApp(
  browser,
  person,
  { path = '', at, permissions = ['camera'], prepare, ...options } = {},
) {
  const { serverUrl, token, role } = person;
  const viewport = options.viewport ?? (role === 'dispatcher' || role === 'admin' ? DESK : PHONE);
  const onPhone = Math.min(viewport.width, viewport.height) <= WIDEST_PHONE;
  const context = await browser.newContext({
    baseURL: `${serverUrl}/app/`,
    viewport,
    // A phone lays a page out by rules of its own, which a narrow window does not show.
    isMobile: onPhone,
    hasTouch: onPhone,
    locale: 'en-GB',
    serviceWorkers: 'block',
    storageState: token && signedIn(serverUrl, token),
    permissions: at ? [...permissions, 'geolocation'] : permissions,
    geolocation: at && { latitude: at.lat, longitude: at.lng, accuracy: 10 },
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  const page = await context.newPage();
  page.problems = [];
  page.on('console', (message) => message.type() === 'error' && page.problems.push(message.text()));
  page.on('pageerror', (error) => page.problems.push(error.stack));
  page.on('request', (request) => {
    const outside = /^https?:/.test(request.url()) && new URL(request.url()).origin !== serverUrl;
    if (outside) page.problems.push(`Request to ${request.url()}`);
  });
  await prepare?.(page);
  await page.goto(path);
  return page;
}

export const moveTo = (page, { lat, lng }) =>
  page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 10 });

/** Holds back the pages' reads of the API until `work` ends, so that only the socket can bring them news. */
export async function withoutRefetching(pages, work) {
  let release;
  const ended = new Promise((resolve) => (release = resolve));
  async function holdReads(route, request) {
    if (request.method() === 'GET' && ['xhr', 'fetch'].includes(request.resourceType())) await ended;
    await route.fallback();
  }
  await Promise.all(pages.map((page) => page.route('**', holdReads)));
  await work().finally(release);
}

// Screens beneath the top one stay in the page, hidden.
export const text = (page, words, options) =>
  page.getByText(words, options).filter({ visible: true }).first();
export const button = (page, name) => page.getByRole('button', { name, exact: true }).last();
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).first();

export const sees = (page, words, options) => text(page, words, options).waitFor();
export const seesNo = (page, words, options) => text(page, words, options).waitFor({ state: 'detached' });

export async function assertAccessible(page) {
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(axe.source);
  // Contrast is misjudged while something is still fading in.
  await eventually(async () => {
    const { violations } = await page.evaluate(() => globalThis.axe.run({ resultTypes: ['violations'] }));
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
    assert.deepEqual(serious, []);
  });
}
