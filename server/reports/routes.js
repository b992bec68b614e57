import { dayBounds, dayIn } from '../../domain/days.js';
import { fieldRefusal } from '../../domain/errors.js';
import { REPORT_TITLES, reportFileName } from '../../domain/reports/kinds.js';
import { reportQuery } from '../../domain/reports/schemas.js';
import { orgRow } from '../accounts/orgs.js';
import { toMs } from '../clock.js';
import { sendSheet } from '../exports/sheet.js';
import { callerOf, limitDownloads } from '../heavy/callers.js';
import { DISPATCHERS } from '../http/access.js';
import { found } from '../http/errors.js';
import { originOf } from '../http/publicUrl.js';
import { expireDue } from '../tasks/commands.js';
import { attemptBatches, pageOfAttempts, surveyAttempts } from './attempts.js';
import { columnsOf } from './columns.js';
import { costTotals, resultsByDay, stockTotals } from './queries.js';
import { report } from './replies.js';
import { driversReport, shiftsReport } from './shifts.js';

const END_OF_TIME = Date.UTC(10_000, 0, 2);
const LINES_AT_ONCE = 500;

const summed = (query) => async (app, caller, scope) => ({
  items: await app.readInTurn(caller, (db) => query(db, scope)),
});

const TOTALS = {
  drivers: driversReport,
  shifts: shiftsReport,
  days: summed(resultsByDay),
  costs: summed(costTotals),
  stock: summed(stockTotals),
};

/** A day counts whole, in the organisation's zone. */
function scopeOf({ id: orgId, timeZone }, query) {
  const end = (name) =>
    query[name].includes('T') ? toMs(query[name]) : dayBounds(timeZone, query[name])[name];
  const [from, to] = [query.from ? end('from') : 0, query.to ? end('to') : END_OF_TIME];
  if (to < from) throw fieldRefusal('to', 'The end of a report cannot lie before its start.');
  const cursor = query.format === 'json' ? query.cursor : undefined;
  return { ...query, orgId, timeZone, from, to, cursor };
}

export default async function reportRoutes(app) {
  /** Each gives the JSON reply or, for a file, what `sendSheet` and `columnsOf` need. */
  async function totals(caller, scope, kind) {
    const reply = await TOTALS[kind](app, caller, scope);
    if (scope.format === 'json') return { ...reply, next: null };
    function* batches() {
      while (reply.items.length > 0) yield reply.items.splice(0, LINES_AT_ONCE);
    }
    return { most: reply.items.length, batches: batches() };
  }

  async function attempts(caller, scope, origin) {
    const read = (query) => app.readInTurn(caller, query);
    const rows = attemptBatches(read, scope, (db, tasks) => app.links.urlsOf(db, tasks, origin));
    if (scope.format === 'json') return pageOfAttempts(rows, scope.limit);
    async function* batches() {
      for await (const batch of rows) yield batch.map(({ line }) => line);
    }
    return { ...(await read((db) => surveyAttempts(db, scope))), batches: batches() };
  }

  const limitFiles = limitDownloads({ atOnce: 4, mostWaiting: 50 });
  app.get(
    '/reports/:kind',
    {
      config: DISPATCHERS,
      exposeHeadRoute: false,
      preHandler: (request, reply, proceed) =>
        request.query.format === 'json' ? proceed() : limitFiles(request, reply, proceed),
      schema: {
        summary: `A report as JSON, CSV or XLSX: ${Object.keys(REPORT_TITLES).join(', ')}`,
        querystring: reportQuery,
        response: { 200: report },
      },
    },
    async ({ user, params: { kind }, query }, reply) => {
      found(Object.hasOwn(REPORT_TITLES, kind));
      const [caller, scope] = [callerOf(reply), scopeOf(await orgRow(app.db, user.orgId), query)];
      await expireDue(app);
      const content = await (kind === 'tasks'
        ? attempts(caller, scope, originOf(reply.request))
        : totals(caller, scope, kind));
      const { format, timeZone } = scope;
      if (format === 'json') return content;

      const [first, last] = ['from', 'to'].map((end) => query[end] && dayIn(timeZone, scope[end]));
      return sendSheet(reply, caller.signal, {
        ...content,
        format,
        title: REPORT_TITLES[kind],
        name: reportFileName(kind, { first, last }, format),
        columns: columnsOf(kind, { ...scope, ...content }),
      });
    },
  );
}
