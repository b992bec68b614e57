import { z } from 'zod';
import { Refusal } from '../../../domain/errors.js';
import { zipFileName } from '../../../domain/proofs/fileNames.js';
import { exportQuery, MAX_EXPORTED } from '../../../domain/proofs/query.js';
import { orgRow } from '../../accounts/orgs.js';
import { sendAttachment } from '../../exports/attachment.js';
import { zipStream } from '../../exports/zip.js';
import { callerOf, limitDownloads } from '../../heavy/callers.js';
import { DISPATCHERS } from '../../http/access.js';
import { chooseOutcomes, withoutSetAside } from '../outcomes/queries.js';
import { exportedFiles } from './files.js';

const TOO_MANY = `A ZIP holds ${MAX_EXPORTED.toLocaleString('en')} proofs at most. Choose a shorter time.`;

export default async function exportRoutes(app) {
  /** Settled before the first byte, so that a check or a new proof meanwhile changes nothing. Oldest first. */
  async function select({ orgId }, query, caller) {
    const wanted = { kind: query.ids ? 'all' : 'proof', ...query };
    const all = await app.readInTurn(caller, (db) => chooseOutcomes(db, orgId, wanted, MAX_EXPORTED + 1));
    if (all.length > MAX_EXPORTED) throw new Refusal('too_large', TOO_MANY);
    // A proof that was set aside may be of another customer's door.
    const chosen =
      query.copy === 'customer' ? await app.readInTurn(caller, (db) => withoutSetAside(db, all)) : all;
    chosen.reverse();
    const org = await orgRow(app.db, orgId);
    const name = zipFileName({ first: chosen[0]?.capturedAt, last: chosen.at(-1)?.capturedAt }, org.timeZone);
    return { org, chosen, name, copy: query.copy };
  }

  app.get(
    '/exports/proofs',
    {
      config: DISPATCHERS,
      // Fastify would make the whole ZIP to answer a HEAD.
      exposeHeadRoute: false,
      preHandler: limitDownloads({ atOnce: 4, mostWaiting: 50 }),
      schema: { summary: 'A ZIP of proofs: receipts, photos and an index', querystring: exportQuery },
    },
    async ({ user, query }, reply) => {
      const caller = callerOf(reply);
      const { name, ...selection } = await select(user, query, caller);
      const zip = await zipStream(exportedFiles(app, selection, caller), caller.signal);
      return sendAttachment(reply, { name, type: 'application/zip' }, zip);
    },
  );

  // A POST, since many ids outgrow an address.
  app.post(
    '/exports/proofs/preview',
    {
      config: DISPATCHERS,
      schema: {
        summary: 'How many proofs a ZIP would hold, and its name',
        body: exportQuery,
        response: { 200: z.object({ count: z.int(), name: z.string() }) },
      },
    },
    async ({ user, body }, reply) => {
      const { chosen, name } = await select(user, body, callerOf(reply));
      return { count: chosen.length, name };
    },
  );
}
