import { DAY } from '../clock.js';
import { sealDays } from '../reports/driverDays/commands.js';
import { fileFixes, unfiledFixes } from './fixes.js';
import { lockMarkers, publishChanged } from './markers.js';

const FIXES_IN_A_WRITE = 5000;

/** The moment before which an organisation keeps no positions. */
export const keptFrom = ({ positionRetentionDays: days }, now) => (days ? now - days * DAY : 0);

// In short writes, so that years of history do not hold up today's fixes.
async function forgetDriver(app, user, cutoff) {
  const own = (query) => query.where('userId', '=', user.id);
  const more = await app.write(async (trx) => {
    const row = (await lockMarkers(trx, [user.id])).get(user.id);
    await fileFixes(trx, [{ row, fixes: [] }]);
    await sealDays(trx, user.id, cutoff);
    const old = own(trx.selectFrom('positions')).select('at').where('at', '<', cutoff);
    const next = await old.orderBy('at').limit(1).offset(FIXES_IN_A_WRITE).executeTakeFirst();
    await own(trx.deleteFrom('positions'))
      .where('at', '<', next?.at ?? cutoff)
      .execute();
    const forgotten = row.fixAt < cutoff && { marker: null, fixAt: 0 };
    await own(trx.updateTable('markers').set({ unfiled: row.unfiled, ...forgotten })).execute();
    publishChanged(trx, [user]);
    return Boolean(next);
  });
  if (more) await forgetDriver(app, user, cutoff);
}

/** Deletes the fixes, and the markers, that are older than their organisation's retention period. */
export async function forgetOldPositions(app) {
  const orgs = await app.db
    .selectFrom('orgs')
    .select(['id', 'positionRetentionDays'])
    .where('positionRetentionDays', 'is not', null)
    .execute();
  for (const org of orgs) {
    const cutoff = keptFrom(org, app.clock.steadyNow());
    const drivers = await app.longReads
      .selectFrom('users')
      .innerJoin('markers', 'markers.userId', 'users.id')
      .select(['id', 'orgId', 'unfiled'])
      .select((eb) =>
        eb
          .selectFrom('positions')
          .select(eb.fn.min('at').as('at'))
          .whereRef('positions.userId', '=', 'users.id')
          .as('oldestFiledAt'),
      )
      .where('orgId', '=', org.id)
      .execute();
    for (const driver of drivers) {
      const oldestAt = driver.oldestFiledAt ?? unfiledFixes(driver)[0]?.at;
      if (!(oldestAt < cutoff)) continue;
      // Kilometres in reports outlive the fixes.
      await app.measureDays(
        { owner: org.id },
        { orgId: org.id, driverId: driver.id, from: oldestAt, to: cutoff },
      );
      await forgetDriver(app, driver, cutoff);
    }
  }
}
