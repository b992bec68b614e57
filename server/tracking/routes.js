import { z } from 'zod';
import { time } from '../../domain/fields.js';
import { locationReportSchema, positionBatchSchema, readFix } from '../../domain/tracking/fix.js';
import { isOnShift } from '../../domain/tracking/shift.js';
import { callerOf } from '../heavy/callers.js';
import { DISPATCHERS, DRIVERS } from '../http/access.js';
import { readNewsMark } from '../push/newsMark.js';
import { expireDue } from '../tasks/commands.js';
import { createBatchWriter } from './backlog.js';
import { saveLocationState } from './markers.js';
import { phoneOf } from './phones.js';
import * as replies from './replies.js';
import { rowsOfOrg } from './rows.js';
import { readOpenShifts } from './shifts.js';

const newsQuery = z.object({ news: z.stringbool({ error: 'News must be true or false.' }).optional() });

const trailQuery = z.object({
  from: time('From').optional(),
  to: time('To').optional(),
  raw: z.stringbool({ error: 'Raw must be true or false.' }).optional(),
});

const route = (config, summary, reply, request) => ({
  config,
  schema: { summary, ...request, response: { 200: reply } },
});

export function addTrackingRoutes(app, record) {
  const writeBatch = createBatchWriter();

  app.post(
    '/positions',
    route(DRIVERS, 'Record fixes, in any order', replies.tally, {
      body: positionBatchSchema,
      querystring: newsQuery,
    }),
    async ({ user, signInId, query, body: { positions } }, reply) => {
      const news = query.news ? await readNewsMark(app.db, user) : undefined;
      const now = app.clock.now();
      const phone = phoneOf(signInId);
      const fixes = positions.map((sent) => readFix(sent, now, phone)).filter(Boolean);
      return writeBatch(reply, fixes.length, async (trx) => {
        const stored = fixes.length > 0 ? await record(trx, [{ user, fixes }]) : 0;
        return { stored, ignored: positions.length - stored, news };
      });
    },
  );

  app.put(
    '/me/location',
    route(DRIVERS, 'Say whether the phone can tell its position', replies.shift, {
      body: locationReportSchema,
    }),
    ({ user, body }, reply) =>
      reply.write(async (trx) => {
        await saveLocationState(trx, user, body.locationState, app.clock.now());
        const shifts = await readOpenShifts(trx, [user.id]);
        return { onShift: isOnShift(shifts.get(user.id)) };
      }),
  );

  app.get(
    '/positions',
    route(DISPATCHERS, 'Where each driver with an active task is', replies.rows),
    async ({ user }) => {
      await expireDue(app);
      return { items: await rowsOfOrg(app, user.orgId) };
    },
  );

  app.get(
    '/users/:id/trail',
    route(DISPATCHERS, 'Where a driver has been, over 25 hours at most', replies.trail, {
      querystring: trailQuery,
    }),
    async ({ user, params, query }, reply) => {
      const json = await app.trails.read(callerOf(reply), user.orgId, params.id, query);
      return reply.type('application/json; charset=utf-8').send(json);
    },
  );
}
