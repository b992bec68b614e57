import { after, afterEach, before } from 'node:test';
import { launchLightBrowser, openApp } from './browser.js';
import { createFirm } from './firm.js';
import { startServer } from './server.js';

/**
 * One stand-in and one browser for a test file. Each test makes its own `firm()` and `open(person, options)`s
 * pages, which are closed after it. The stand-in's clock and faults are shared by the file's tests.
 */
export function browserSuite({ env, browserArgs } = {}) {
  const suite = {
    firm: (options) => createFirm(suite.server.url, options),
    open: (person, { browser = suite.browser, ...options } = {}) => openApp(browser, person, options),
  };
  before(async () => {
    [suite.server, suite.browser] = await Promise.all([
      startServer('stand-in', env),
      launchLightBrowser(browserArgs),
    ]);
  });
  afterEach(() => Promise.all(suite.browser.contexts().map((context) => context.close())));
  after(() => Promise.all([suite.browser?.close(), suite.server?.stop()]));
  return suite;
}
