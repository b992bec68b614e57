import { byTime, MAX_AHEAD_MS } from '../../../domain/tracking/fix.js';
import { lastSetBackMs, serverNow } from '../core/clock';

const PREFIX = 'positions:';
// Stored in pages, so that one more fix rewrites a few kilobytes however long the backlog is.
const PAGE_SIZE = 200;
/** Twelve hours at 250 km/h, or five days parked, in about 0.8 MB. Beyond it the oldest go. */
export const CAPACITY = 15_000;

const FIELDS = ['at', 'lat', 'lng', 'accuracyM', 'speedKmh', 'batteryPct'];
const pack = (fix) => FIELDS.map((field) => fix[field]);
const unpack = (values) => Object.fromEntries(FIELDS.map((field, index) => [field, values[index]]));

/** The newest fixes, back to where the clock jumped ahead, if its correction by `stepMs` has left some in the future. */
function stampedFast(fixes, stepMs) {
  const latest = serverNow() + MAX_AHEAD_MS;
  if (!fixes.some(({ at }) => at > latest) || fixes.some(({ at }) => at - stepMs > latest)) return [];
  const newestFirst = fixes.sort(byTime).reverse();
  const followsJump = ({ at }, index) => !(at - newestFirst[index + 1]?.at < stepMs * 0.9);
  return newestFirst.slice(0, newestFirst.findIndex(followsJump) + 1);
}

/** One account's fixes that the server has not acknowledged, kept through restarts. */
export async function openPositionBuffer(storage, onChange) {
  const stored = await storage.entries(PREFIX);
  const pages = new Map(stored.map(([name, values]) => [name, values.map(unpack)]));
  // Only a page begun here is added to, so two browser tabs never overwrite each other's new fixes.
  let openName = null;

  const all = () => [...pages.values()].flat();
  const size = () => [...pages.values()].reduce((count, page) => count + page.length, 0);

  async function save(names) {
    onChange();
    const saves = names.map((name) =>
      pages.has(name) ? storage.set(name, pages.get(name).map(pack)) : storage.remove(name),
    );
    // With the disk full, the fixes are still sent from memory.
    await Promise.allSettled(saves);
  }

  function remove(fixes) {
    const gone = new Set(fixes);
    const touched = [...pages].filter(([, page]) => page.some((fix) => gone.has(fix)));
    for (const [name, page] of touched) {
      const left = page.filter((fix) => !gone.has(fix));
      if (left.length > 0) pages.set(name, left);
      else pages.delete(name);
    }
    return save(touched.map(([name]) => name));
  }

  /** The server drops a fix from the future. Copies take their place, which a request under way does not remove. */
  async function redate() {
    const stepMs = lastSetBackMs();
    const fast = new Set(stepMs > 0 ? stampedFast(all(), stepMs) : []);
    if (fast.size === 0) return;
    const redated = (fix) => (fast.has(fix) ? { ...fix, at: fix.at - stepMs } : fix);
    for (const [name, page] of pages) pages.set(name, page.map(redated));
    await save([...pages.keys()]);
  }

  return {
    size,
    remove,
    redate,
    newest: (count) => all().sort(byTime).reverse().slice(0, count),

    async add(fixes) {
      await redate();
      const touched = new Set();
      for (const fix of fixes) {
        if (!pages.has(openName) || pages.get(openName).length === PAGE_SIZE) {
          openName = PREFIX + fix.at;
          pages.set(openName, pages.get(openName) ?? []);
        }
        pages.get(openName).push(fix);
        touched.add(openName);
      }
      await save([...touched]);
      if (size() > CAPACITY) await remove(all().sort(byTime).slice(0, -CAPACITY));
    },
  };
}
