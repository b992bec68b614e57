import { z } from 'zod';
import { orgRow } from '../accounts/orgs.js';
import { MINUTE } from '../clock.js';
import { limitDownloads } from '../heavy/callers.js';
import { found } from '../http/errors.js';
import { createFileStore } from '../media/files.js';
import { lightLogoOf } from '../media/intake.js';
import { imageQuery, sendImage, wholeThumbnail } from '../media/sendImage.js';
import { uploadOf } from '../proofs/receipt/receipts.js';
import { sendReceipt } from '../proofs/receipt/routes.js';
import { admitLinks, asCustomers, byLink } from './access.js';
import { acceptedProofOf, deliveryOf, photoKeysOf } from './delivery.js';
import { CLOSEST_ZOOM } from './map/frame.js';
import { createStreetPictures } from './map/streets.js';
import * as replies from './replies.js';

const zoomQuery = z.object({ zoom: z.coerce.number().int().min(0).max(CLOSEST_ZOOM) });

const withToken = (summary, schema) => ({
  schema: {
    summary,
    description: 'For a customer’s link, with its token as the Bearer token.',
    security: [{ bearer: [] }],
    ...schema,
  },
});

/** All that a link opens. Our page uses /link, since an address that holds the token may end up in a log. */
export default async function customerRoutes(app) {
  const { db } = app;
  admitLinks(app);
  const files = createFileStore(app.config.dataDir);
  const streetsAround = await createStreetPictures(app);
  const preHandler = limitDownloads({ atOnce: 4, mostWaiting: 500 });
  const drawings = app.throttle({ max: 20, timeWindow: MINUTE, keyGenerator: byLink });

  const response = { 200: replies.delivery };
  const track = ({ user, task }, reply) => deliveryOf(app, user, task, asCustomers(reply));
  app.get('/track/:token', { schema: { summary: 'A delivery, as its customer sees it', response } }, track);
  app.get('/link', withToken('A delivery, as its customer sees it', { response }), track);

  const foundUpload = async (key) => found(key && (await uploadOf(db, key)));

  app.get('/link/logo', withToken('The firm’s logo'), async ({ task }, reply) => {
    const logo = await foundUpload((await orgRow(db, task.orgId)).logoKey);
    const bytes = await lightLogoOf(await wholeThumbnail(reply, files, logo), asCustomers(reply));
    return reply.type('image/jpeg').send(bytes);
  });

  app.get(
    '/link/photos/:number',
    { preHandler, ...withToken('A photo of the accepted proof', { querystring: imageQuery }) },
    async ({ task, params, query }, reply) => {
      const key = photoKeysOf(found(await acceptedProofOf(db, task)))[params.number - 1];
      return sendImage(reply, files, await foundUpload(key), query.size);
    },
  );

  app.get(
    '/link/receipt',
    { preHandler, ...withToken('The customer’s copy of the receipt') },
    async (request, reply) => {
      await drawings.count(request, reply);
      const pod = found(await acceptedProofOf(db, request.task));
      return sendReceipt(reply, pod, { copy: 'customer' }, asCustomers(reply));
    },
  );

  app.get(
    '/link/streets',
    withToken('The streets around the address, as SVG, while the van shows', {
      querystring: zoomQuery,
      response: { 200: z.string() },
    }),
    async (request, reply) => {
      await drawings.count(request, reply);
      found((await track(request, reply)).map);
      const picture = await streetsAround(request.task, request.query.zoom, asCustomers(reply));
      return reply.type('image/svg+xml').send(picture);
    },
  );
}
