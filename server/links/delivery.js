// What a customer is told of their task.
import { etaRange } from '../../domain/links/etaRange.js';
import { isExpected, isFixOfJourney, stageOf } from '../../domain/links/stage.js';
import { forCustomer } from '../../domain/proofs/customersCopy.js';
import { resultOf } from '../../domain/proofs/outcomes.js';
import { orgRow, toOrg } from '../accounts/orgs.js';
import { toMs } from '../clock.js';
import { podRowsOf, toPod } from '../proofs/queries.js';
import { tasksWithStatus } from '../tasks/rows.js';
import { copierOf, taskView } from '../tasks/views.js';
import { rowsOfDrivers } from '../tracking/rows.js';
import { frameAround } from './map/frame.js';
import * as replies from './replies.js';

const allowedOf = copierOf(replies.delivery);

const podsOf = async (db, task) => (task.proofCount > 0 ? (await podRowsOf(db, task.id)).map(toPod) : []);

const acceptedMs = (pod) => toMs(pod.reviewedAt ?? pod.receivedAt);

/** Of several accepted proofs, the first is the one that completed the task. */
const acceptedAmong = (pods) =>
  pods.filter(({ state }) => state === 'accepted').sort((a, b) => acceptedMs(a) - acceptedMs(b))[0];

export const acceptedProofOf = async (db, task) => acceptedAmong(await podsOf(db, task));

export function photoKeysOf(pod) {
  const { photoKeys, additions } = forCustomer(pod);
  return [...photoKeys, ...additions.flatMap(({ photoKey }) => photoKey ?? [])];
}

const proofOf = (pod) => ({
  capturedAt: pod.capturedAt,
  signerName: pod.signerName,
  result: resultOf(pod),
  photos: photoKeysOf(pod).map((_, index) => `/link/photos/${index + 1}`),
  receipt: '/link/receipt',
});

async function isOnlyOneStarted(db, { id, assigneeId }) {
  const started = await tasksWithStatus(db, ['in_progress'])
    .clearSelect()
    .select('id')
    .where('assigneeId', '=', assigneeId)
    .execute();
  return started.length === 1 && started[0].id === id;
}

/** The reply of `GET /track/:token`, for a link and its stored Task. */
export async function deliveryOf(app, link, task, caller) {
  const { db } = app;
  const nowMs = app.clock.now();
  const org = toOrg(await orgRow(db, task.orgId));
  const pods = await podsOf(db, task);
  const [row] = task.status === 'in_progress' ? await rowsOfDrivers(app, [task.assigneeId]) : [];
  const stage = stageOf(task, { row, pods, nowMs });
  const estimate = (isExpected(stage) && task.assigneeId && (await app.estimates.ofTask(caller, task))) || {};
  const showsVan =
    org.linksShowVan && isFixOfJourney(task, stage, row, nowMs) && (await isOnlyOneStarted(db, task));
  const pod = acceptedAmong(pods);
  return allowedOf({
    ...taskView(link, task),
    orgName: org.name,
    contactLine: org.contactLine,
    hasLogo: Boolean(org.logoKey),
    timeZone: org.timeZone,
    stage,
    eta: estimate.eta ?? null,
    etaRange: etaRange(task, estimate, nowMs),
    stopsBefore: estimate.stopsBefore ?? null,
    position: showsVan ? row : null,
    map: showsVan ? { ...frameAround(task, row), hasStreets: Boolean(app.maps.current()) } : null,
    proof: pod ? proofOf(pod) : null,
  });
}
