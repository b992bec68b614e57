import { SECOND } from '../../clock.js';
import { currentMapId, readMap } from './folders.js';

const LOOK_EVERY_MS = 2 * SECOND;

/** `app.maps`: the imported map, which another process may replace at any time. */
export async function createMaps(app) {
  const { dataDir } = app.config;
  const followers = [];
  let current = null;
  let seenId = null;
  let lastTurn = Promise.resolve();

  function logFailure(err) {
    app.log.error({ err }, 'The map cannot be opened. Import it again.');
    return null;
  }
  const inTurn = (work) => (lastTurn = lastTurn.then(work).catch(logFailure));
  const openFor = (follower, map) => map && Promise.resolve(map).then(follower.open).catch(logFailure);

  async function switchTo(map) {
    const opened = await Promise.all(followers.map((follower) => openFor(follower, map)));
    const replaced = followers.map((follower) => ({ ...follower }));
    followers.forEach((follower, index) => (follower.held = opened[index]));
    current = map;
    for (const { held, close } of replaced) if (held) await close?.(held);
  }

  const refresh = () =>
    inTurn(async () => {
      const id = await currentMapId(dataDir);
      if (id === seenId) return;
      seenId = id;
      await switchTo(id && (await readMap(dataDir, id)));
      app.hub.sendTo(app.hub.all, 'directory.changed', { kind: 'basemap' });
    });

  await refresh();
  app.every(LOOK_EVERY_MS, refresh);
  app.addHook('onClose', () => inTurn(() => switchTo(null)));

  return {
    /** Null, or `{id, folder}` with what the import found. */
    current: () => current,
    refresh,
    /** Why this server cannot use a map's roads, if it cannot. */
    roadsProblem: null,
    /** Keeps `open(map)` of the current map, and closes it when replaced. Gives a function that returns it, or null. */
    async follow({ open, close }) {
      const follower = { open, close, held: null };
      await inTurn(async () => {
        follower.held = await openFor(follower, current);
        followers.push(follower);
      });
      return () => follower.held;
    },
  };
}
