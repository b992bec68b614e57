import { DAY } from '../clock.js';
import { publishChanged } from './markers.js';

const FIXES_IN_A_WRITE = 5000;

/** The moment before which an organisation keeps no positions. */
export const keptFrom = ({ positionRetentionDays: days }, now) => (days ? now - days * DAY : 0);

// In short writes, so that years of history do not hold up today's fixes.
async function forgetDriver(app, user, cutoff) {
  const own = (query) => query.where('userId', '=', user.id);
  const more = await app.write(async (trx) => {
    const old = own(trx.selectFrom('positions')).select('at').where('at', '<', cutoff);
    const next = await old.orderBy('at').limit(1).offset(FIXES_IN_A_WRITE).executeTakeFirst();
    await own(trx.deleteFrom('positions'))
      .where('at', '<', next?.at ?? cutoff)
      .execute();
    await own(trx.updateTable('markers').set({ marker: null, fixAt: 0 }))
      .where('fixAt', '<', cutoff)
      .execute();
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
    const cutoff = keptFrom(org, app.clock.now());
    const users = await app.db
      .selectFrom('users')
      .select(['id', 'orgId'])
      .where('orgId', '=', org.id)
      .where((eb) =>
        eb(
          eb.selectFrom('positions').select(eb.fn.min('at').as('at')).whereRef('userId', '=', 'users.id'),
          '<',
          cutoff,
        ),
      )
      .execute();
    for (const user of users) await forgetDriver(app, user, cutoff);
  }
}
