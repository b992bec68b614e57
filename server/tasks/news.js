// What a dispatcher's change means to drivers is gathered as news, so that each is told once however much changed.
// A piece of news is `{kind, to: {userId} or {groupId}, taskId, attempt, title, detail}`.
import { isOpenStop } from '../../domain/rounds/stops.js';
import { lossesInWords, noticeOf } from '../../domain/tasks/notices.js';
import { SECOND } from '../clock.js';
import { addJob, takeJob } from '../jobs/commands.js';
import { postMessage } from '../messages/commands.js';
import { sendPushes } from '../push/pushService.js';

export const NEWS_JOB = 'news';
const GIVEN_UP_AFTER_MS = 30 * SECOND;

/** News for whoever has this copy of the task. */
export const newsOfTask = (kind, { id, attempt, title, assigneeId, groupId }, detail) => ({
  kind,
  to: assigneeId ? { userId: assigneeId } : { groupId },
  taskId: id,
  attempt,
  title,
  detail,
});

/** A list with the news for a round's driver, unless the round has nothing left to do and had nothing `before`. */
export function newsOfRound(kind, round, before) {
  const open = round.stops.filter(isOpenStop);
  const { taskId, attempt } = open[0] ?? before?.stops.find(isOpenStop) ?? {};
  if (!taskId) return [];
  return [{ kind, to: { userId: round.driverId }, taskId, attempt, roundId: round.id, stops: open.length }];
}

function byRecipient(news) {
  const lists = new Map();
  for (const piece of news) {
    const id = piece.to.userId ?? piece.to.groupId;
    if (!lists.has(id)) lists.set(id, []);
    lists.get(id).push(piece);
  }
  return lists.values();
}

/** One push for each driver or group; or one message, which a closed app cannot miss, for a driver who only lost work. */
export async function tellDrivers(trx, sender, news) {
  const pushes = [];
  for (const pieces of byRecipient(news)) {
    const [{ to }] = pieces;
    const notification = noticeOf(pieces);
    if (notification) pushes.push({ to: { orgId: sender.orgId, ...to }, notification });
    else await postMessage(trx, { sender, threadId: to.userId, ...lossesInWords(pieces) });
  }
  if (pushes.length > 0) sendPushes(trx, pushes);
}

/**
 * For work that takes several writes: call it in each with the same `id`, and with `done` in the last. Until then the
 * news waits as a job, which tells it if the server dies on the way.
 */
export async function tellWhenDone(trx, { id: senderId, orgId, displayName, role }, { id, news, done }) {
  const sender = { id: senderId, orgId, displayName, role };
  const jobId = `${NEWS_JOB} ${id}`;
  const all = [...((await takeJob(trx, jobId))?.input.news ?? []), ...news];
  if (done || all.length === 0) return tellDrivers(trx, sender, all);
  const input = { id, sender, news: all };
  await addJob(trx, { id: jobId, kind: NEWS_JOB, orgId, input, delayMs: GIVEN_UP_AFTER_MS });
}

export const tellNewsLeftBehind = ({ jobs, write }) =>
  jobs.handle(NEWS_JOB, ({ input: { id, sender } }) =>
    write((trx) => tellWhenDone(trx, sender, { id, news: [], done: true })),
  );
