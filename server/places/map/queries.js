import { isOpen, newestJob } from '../../jobs/queries.js';

export const MAP_IMPORT = 'map.import';

/** The map is the whole server's, so one firm among several may not replace it. */
export const holdsOneOrg = async (db) =>
  (await db.selectFrom('orgs').select('id').limit(2).execute()).length === 1;

export function mapSummary({ maps }) {
  const map = maps.current();
  return {
    bounds: map?.bounds ?? null,
    regions: map?.regions,
    addresses: map?.addresses ?? 0,
    roads: Boolean(map?.roads) && !maps.roadsProblem,
  };
}

function describeMap(app) {
  const map = app.maps.current();
  if (!map) return null;
  const { name, importedAt, streets, places, businesses } = map;
  const roadsProblem = app.maps.roadsProblem ?? map.roadsProblem ?? null;
  return { ...mapSummary(app), name, importedAt, streets, places, businesses, roadsProblem };
}

function describeImport(job, map) {
  // A failure is old news once a later import, perhaps from the command line, has worked.
  const failed = job?.state === 'failed' && !(Date.parse(map?.importedAt) > job.endedAt);
  if (!isOpen(job) && !failed) return null;
  return {
    name: job.input.name,
    state: failed ? 'failed' : 'working',
    step: job.progress?.step ?? null,
    progress: job.progress?.fraction ?? 0,
    problem: failed ? job.problem : null,
  };
}

/** All that Admin > Map shows. */
export async function mapStatus(app, { orgId }) {
  const job = await newestJob(app.db, { orgId, kind: MAP_IMPORT });
  // Another server may have finished it a moment ago.
  await app.maps.refresh();
  const map = describeMap(app);
  return {
    map,
    import: describeImport(job, map),
    canUpload: await holdsOneOrg(app.db),
    basemapSet: Boolean(app.config.basemap),
  };
}
