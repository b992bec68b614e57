const hoursWest = new Date().getUTCHours() - 12;
/** It is about noon in this zone, so that "today" holds the whole of a test. */
export const NOON_ZONE = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;

/** Lets `passTime` move a page's clock without touching its timers. Call it before the page loads. */
export const installMovableClock = (page) =>
  page.addInitScript(() => {
    const now = Date.now;
    globalThis.aheadMs = 0;
    Date.now = () => now() + globalThis.aheadMs;
  });

/** Time passes, for the page and the server. */
export async function passTime(firm, page, advanceMs) {
  await firm.anyone.post('/stand-in/clock', { advanceMs });
  await page.evaluate((ms) => (globalThis.aheadMs += ms), advanceMs);
}
