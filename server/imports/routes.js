import { setTimeout as sleep } from 'node:timers/promises';
import { fieldRefusal, Refusal } from '../../domain/errors.js';
import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '../../domain/imports/fields.js';
import * as schemas from '../../domain/imports/schemas.js';
import { shorten } from '../../domain/text.js';
import { orgRow, toOrg } from '../accounts/orgs.js';
import { HOUR, SECOND } from '../clock.js';
import { callerOf } from '../heavy/callers.js';
import { DISPATCHERS } from '../http/access.js';
import { found } from '../http/errors.js';
import { pageOf } from '../http/replies.js';
import { sha256Of } from '../media/files.js';
import { acceptUploads } from '../media/uploadForm.js';
import { loadTownIndex } from '../places/addresses/townIndex.js';
import * as commands from './commands.js';
import { addDownloads } from './downloads.js';
import { forgetOldImports } from './forget.js';
import { recentLookUps } from './lookUps.js';
import { countryOfWork } from './places.js';
import { findRecord, importView, listImports, listRows, readRow, rowView } from './queries.js';
import { createReader } from './reader.js';
import * as replies from './replies.js';
import { IMPORT_JOB, workOn } from './stages.js';

const PATIENCE_MS = 2 * SECOND;
const LOOK_EVERY_MS = 20;

export default async function importRoutes(app) {
  const read = createReader(app);
  const withUploadedBytes = await acceptUploads(app, { maxBytes: MAX_FILE_BYTES, ifLarger: FILE_TOO_LARGE });
  // The stages are loaded on first use, to keep the start short.
  app.jobs.handle(
    IMPORT_JOB,
    async (job, work) => (await import('./job.js')).runStage(app, read, job, work),
    {
      atOnce: 4,
      eachAtOnce: 2,
      maxAttempts: 12,
    },
  );
  app.every(HOUR, () => forgetOldImports(app));
  app.bus.on('customers.erased', () => recentLookUps.clear());
  addDownloads(app);

  function route(name, { status = 200, result = replies.anImport, bodyLimit, ...schema }, handler) {
    const [method, url] = name.split(' ');
    app.route({
      method,
      url,
      bodyLimit,
      handler,
      config: DISPATCHERS,
      schema: { ...schema, response: { [status]: result } },
    });
  }

  /** Runs a command, once for each Idempotency-Key, and gives the Import when its work is done or has taken a while. */
  async function run(command, { user, params }, reply, input) {
    const id = await reply.write(
      (trx) => command(trx, user, { ...input, id: params.id }),
      (_trx, result) => result.id,
    );
    for (const until = performance.now() + PATIENCE_MS; ; await sleep(LOOK_EVERY_MS)) {
      const record = await findRecord(app.db, user, id);
      if (performance.now() > until || !(await workOn(app.db, record)).isWorking)
        return importView(app.db, record);
    }
  }
  const running = (command) => (request, reply) =>
    run(command, request, reply, { lines: request.body?.lines, revision: request.body?.revision });

  route(
    'POST /imports',
    {
      summary:
        'Read orders from `rows`, pasted `text`, or the multipart field `file`: CSV, TSV, XLSX, XLS or ODS',
      querystring: schemas.newImportQuery,
      body: schemas.newImportSchema,
      bodyLimit: MAX_FILE_BYTES,
      status: 201,
    },
    async (request, reply) => {
      const caller = callerOf(reply);
      const { rows, text, name, date = request.query.date } = request.body;
      async function create(source, details) {
        // The job needs these, and they load while the file is opened.
        Promise.allSettled([loadTownIndex(app.config.dataDir), import('./job.js')]);
        const country = await countryOfWork(app, toOrg(await orgRow(app.db, request.user.orgId)));
        const file = await read(caller, { kind: 'open', source: { ...source, country } });
        return run(commands.createImport, request, reply.code(201), { date, file, ...details });
      }
      if (rows || text !== undefined) return create({ rows, text }, { name: name ?? 'Pasted cells' });
      if (!request.isMultipart())
        throw fieldRefusal('rows', 'Send rows, pasted text, or a multipart “file”.');
      return withUploadedBytes(request, caller, (bytes, { filename, fields }) => {
        const { data: form, error } = schemas.newImportQuery.safeParse({ date: fields.date?.value || date });
        if (error) throw fieldRefusal('date', error.issues[0].message);
        // What a repeat under the same Idempotency-Key is compared by.
        request.body = { file: sha256Of(bytes) };
        return create({ bytes }, { ...form, name: shorten(filename || 'A file', 200) });
      });
    },
  );

  route(
    'GET /imports',
    {
      summary: 'The last 30 days’ imports, newest first',
      querystring: schemas.importsQuery,
      result: pageOf(replies.anImport)[200],
    },
    ({ user, query }, reply) => app.readInTurn(callerOf(reply), (db) => listImports(db, user, query)),
  );

  route(
    'GET /imports/:id',
    { summary: 'An import’s progress, columns, questions and counts' },
    ({ user, params }, reply) =>
      app.readInTurn(callerOf(reply), async (db) => importView(db, await findRecord(db, user, params.id))),
  );

  route(
    'PATCH /imports/:id',
    {
      summary: 'Answer a question or correct the columns, and read the rows again',
      body: schemas.importSettingsSchema,
    },
    (request, reply) => run(commands.changeSettings, request, reply, { changes: request.body }),
  );

  route(
    'DELETE /imports/:id',
    { summary: 'Drop an import that is not committed', result: replies.nothing },
    ({ user, params }, reply) =>
      reply.write((trx) => commands.deleteImport(trx, user, params).then(() => ({}))),
  );

  route(
    'GET /imports/:id/rows',
    {
      summary: 'An import’s rows, by line',
      querystring: schemas.importRowsQuery,
      result: pageOf(replies.row)[200],
    },
    ({ user, params, query }, reply) =>
      app.readInTurn(callerOf(reply), async (db) =>
        listRows(db, (await findRecord(db, user, params.id)).id, query),
      ),
  );

  route(
    'PATCH /imports/:id/rows/:line',
    {
      summary: 'Mend a row’s cells or pin, or confirm or skip it',
      body: schemas.rowMendSchema,
      result: replies.mended,
    },
    async (request, reply) => {
      const record = await findRecord(app.db, request.user, request.params.id);
      commands.assertOpen(record, await workOn(app.db, record));
      const line = found(schemas.lineNumber.safeParse(Number(request.params.line)).data);
      const before = await readRow(app.db, record.id, line);
      if (before.committed)
        throw new Refusal('invalid_transition', 'This row is imported. Edit its task instead.');
      const { mendedRow } = await import('./preview.js');
      const row = await mendedRow(app, callerOf(reply), record, before, request.body);
      const after = await run(commands.saveMend, request, reply, { before, row });
      return { row: rowView(await readRow(app.db, record.id, line)), import: after };
    },
  );

  route(
    'POST /imports/:id/confirm',
    { summary: 'Accept rows that are marked to check: these, or all', body: schemas.rowChoiceSchema },
    running(commands.confirmRows),
  );
  route(
    'POST /imports/:id/skip',
    { summary: 'Leave out rows that are not committed: these, or all', body: schemas.rowChoiceSchema },
    running(commands.skipRows),
  );
  route(
    'POST /imports/:id/commit',
    { summary: 'Make or update the tasks of the ready rows' },
    running(commands.commitImport),
  );
  route(
    'POST /imports/:id/undo',
    { summary: 'Withdraw the tasks that it made and no driver has accepted' },
    running(commands.undoImport),
  );
}
