import { z } from 'zod';
import * as schemas from '../../domain/rounds/schemas.js';
import { callerOf } from '../heavy/callers.js';
import { DISPATCHERS, DRIVERS } from '../http/access.js';
import { commandRoutes } from '../http/commandRoutes.js';
import * as replies from '../http/replies.js';
import { expireDue } from '../tasks/commands.js';
import * as commands from './commands.js';
import { MEASURE_JOB } from './edits.js';
import { sendRoundFrames } from './frames.js';
import { withLegs } from './legs.js';
import { findRound, listRounds } from './queries.js';
import { roundReply, roundView } from './views.js';

const skipped = z.array(z.object({ taskId: z.string(), code: z.string(), message: z.string() }));
const arranged = z.object({
  rounds: z.array(roundReply),
  discarded: z.array(z.string()),
  skipped,
  undo: replies.anything,
});

function addChanges(app) {
  const around = (user, write) => withLegs(app, user.orgId, (legsOf) => write({ legsOf }));
  const giving = (result) => commandRoutes(app, { config: DISPATCHERS, around, result });
  const dispatcher = giving(z.object({ ...roundReply.shape, skipped }));
  dispatcher('POST /rounds', commands.createRound, {
    summary: 'Make a draft round',
    body: schemas.newRoundSchema,
    status: 201,
  });
  dispatcher('PATCH /rounds/:id', commands.changeRound, {
    summary: 'Change a round’s driver, start, ends, stops or order',
    body: schemas.roundChangeSchema,
  });
  dispatcher('POST /rounds/:id/send', commands.sendRound, {
    summary: 'Assign a draft’s tasks to its driver',
    body: schemas.roundSendSchema,
  });
  giving(arranged)('POST /rounds/arrange', commands.arrangeRounds, {
    summary: 'Change several rounds at once, or undo such a change',
    body: schemas.arrangementSchema,
  });
  giving()('DELETE /rounds/:id', commands.discardRound, {
    summary: 'Delete a draft, or a round with no stops',
  });
  commandRoutes(app, { config: DRIVERS, result: roundReply })(
    'POST /rounds/:id/accept',
    commands.acceptRound,
    {
      summary: 'Accept each of a round’s assigned tasks',
      body: schemas.roundAcceptSchema,
    },
  );
}

export default async function roundRoutes(app) {
  sendRoundFrames(app);
  addChanges(app);

  const measure = (write, { id, orgId }) =>
    withLegs(app, orgId, (legsOf) => write((trx) => commands.measureRound(trx, { id, legsOf })));
  app.jobs.handle(
    MEASURE_JOB,
    async ({ orgId, input }) => void (await measure(app.write, { ...input, orgId })),
    {
      atOnce: 2,
    },
  );

  /** A reader who comes before the job gets the roads' figures too. */
  const shownTo = (user) => async (round) =>
    roundView(user, (round.unmeasured && (await measure(app.tryWrite, round))) || round);

  app.get(
    '/rounds',
    {
      schema: {
        summary: 'Rounds by their start',
        querystring: schemas.roundQuerySchema,
        response: replies.pageOf(roundReply),
      },
    },
    async ({ user, query }, reply) => {
      await expireDue(app);
      const { items, next } = await app.readInTurn(callerOf(reply), (db) => listRounds(db, user, query));
      return { items: await Promise.all(items.map(shownTo(user))), next };
    },
  );

  app.get(
    '/rounds/:id',
    { schema: { summary: 'A round', response: { 200: roundReply } } },
    async ({ user, params }) => {
      await expireDue(app);
      return findRound(app.db, user, params.id).then(shownTo(user));
    },
  );
}
