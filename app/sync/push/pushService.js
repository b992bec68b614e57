import { isDispatcher } from '../../../domain/accounts/access.js';
import { photoRequestNotice } from '../../../domain/proofs/photoRequests.js';
import { openTaskIds } from '../../../domain/rounds/stops.js';
import { changesOf, nameChanges } from '../../../domain/tasks/changes.js';
import { lateRecordsOf, recordsInReview } from '../../../domain/tasks/lateRecords.js';
import { NOTICE_TITLES, roundInWords } from '../../../domain/tasks/notices.js';
import { isOpen, OPEN_STATUSES } from '../../../domain/tasks/statuses.js';
import { createEmitter } from '../core/emitter';
import { isFromOwnSide, threadsQuery } from '../messages/cache';
import { photoRequestsQuery } from '../proofs/photoRequests';
import { driverRoundsQuery } from '../rounds/cache';

const STORED_AS = 'announced';

// A notice is `{kind, topic, title, body, opens: [route, params]}`.
const taskNotice = ({ kind, taskId, title, body }) => ({
  kind,
  topic: `task:${taskId}`,
  title,
  body,
  opens: ['TaskDetail', { taskId }],
});

const roundNotice = ({ kind, roundId, title, body }) => ({
  kind,
  topic: `round:${roundId}`,
  title,
  body,
  opens: ['MyTasks'],
});

const photoNotice = ({ kind, podId, title, body }) => ({
  kind,
  topic: `proof:${podId}`,
  title,
  body,
  opens: ['PhotoAnswer', { podId }],
});

/** A push about several tasks opens the list. */
function pushNotice(push) {
  if (push.kind === 'photo_request') return photoNotice(push);
  if (push.roundId) return roundNotice(push);
  const list = push.kind === 'offered' ? 'GroupTasks' : 'MyTasks';
  return { ...taskNotice(push), ...(push.count > 1 && { opens: [list] }) };
}

const messageNotice = ({ threadId, senderName, text }) => ({
  kind: 'message',
  topic: `thread:${threadId}`,
  title: `Message from ${senderName}`,
  body: text,
  opens: ['Thread', { driverId: threadId }],
});

/** What is new about a task for this user, if anything, with a key that names it once. */
function newsOfTask(task, account) {
  const news = (kind, count) => ({
    key: `${task.id}:${count}`,
    notice: taskNotice({ kind, taskId: task.id, title: NOTICE_TITLES[kind], body: task.title }),
  });
  if (isDispatcher(account)) {
    const received = task.proofCount + lateRecordsOf(task).length;
    if (task.proofsInReview > 0) return news('proof_review', received);
    return recordsInReview(task).length > 0 && news('record_review', received);
  }
  if (task.status === 'offered') return news('offered', task.attempt);
  const kind = task.lastEvent?.type === 'reassigned' ? 'reassigned' : 'assigned';
  return task.status === 'assigned' && news(kind, task.attempt);
}

function newsOfEdits(task, account) {
  const changes = changesOf(task);
  if (isDispatcher(account) || !isOpen(task) || changes.length === 0) return false;
  const body = `${task.title} · ${nameChanges(changes)}`;
  return {
    key: `${task.id}:edited:${changes.at(-1).version}`,
    notice: taskNotice({ kind: 'edited', taskId: task.id, title: NOTICE_TITLES.edited, body }),
  };
}

function newsOfRound(round, account) {
  const stops = round.driverId === account.userId ? openTaskIds(round).length : 0;
  const words = roundInWords({ kind: 'round_changed', stops });
  return (
    stops > 0 && {
      key: `${round.id}:${round.officeVersion}`,
      notice: roundNotice({ kind: 'assigned', roundId: round.id, ...words }),
    }
  );
}

function summarised(notices, many, route) {
  if (notices.length <= 1) return notices;
  const title = `${notices.length} ${many}`;
  return [{ kind: 'summary', topic: route, title, body: 'Since you were last connected.', opens: [route] }];
}

/**
 * Push with no vendor: notices come over the socket while the app runs, and each connection catches up on
 * what the socket never delivered. A vendor's push would replace this file and keep its interface.
 */
export function createPushService(account) {
  const { api, queryClient, socket, storage } = account;
  const events = createEmitter();
  const raise = (notice) => events.emit(notice.kind === 'reassigned' ? 'reassigned' : 'other', notice);
  const known = new Set();
  // Nothing was missed on a device that has never listened.
  let listenedBefore = false;
  const restored = storage.get(STORED_AS).then((keys) => {
    listenedBefore = keys !== null;
    keys?.forEach((key) => known.add(key));
  });

  // If this is lost, the worst that follows is a repeated notice.
  const save = () => restored.then(() => storage.set(STORED_AS, [...known])).catch(() => {});

  function remember(key) {
    if (!key || known.has(key)) return;
    known.add(key);
    save();
  }

  function hearMessage(message) {
    if (isFromOwnSide(message, account)) return;
    remember(message.id);
    raise(messageNotice(message));
  }

  async function catchUp() {
    await restored;
    const knownBefore = [...known];
    const params = isDispatcher(account) ? { needsAction: true } : { status: OPEN_STATUSES.join() };
    const forDrivers = (query) =>
      isDispatcher(account) ? [] : queryClient.fetchQuery({ ...query(account), staleTime: 0 });
    const [tasks, threads, rounds, photoRequests] = await Promise.all([
      api.getAll('/tasks', { params }),
      queryClient.fetchQuery({ ...threadsQuery(account), staleTime: 0 }),
      forDrivers(driverRoundsQuery),
      forDrivers(photoRequestsQuery),
    ]);
    const taskNews = tasks.map((task) => newsOfTask(task, account)).filter(Boolean);
    const editNews = tasks.map((task) => newsOfEdits(task, account)).filter(Boolean);
    const roundNews = rounds.map((round) => newsOfRound(round, account)).filter(Boolean);
    const photoNews = photoRequests.map((request) => ({
      key: request.id,
      notice: photoNotice(photoRequestNotice(request)),
    }));
    const threadNews = threads
      .filter(({ unread, lastMessage }) => unread > 0 && !isFromOwnSide(lastMessage, account))
      .map(({ lastMessage }) => ({ key: lastMessage.id, notice: messageNotice(lastMessage) }));
    const missed = (news) =>
      news.filter(({ key }) => listenedBefore && !known.has(key)).map(({ notice }) => notice);

    summarised(missed(taskNews), isDispatcher(account) ? 'tasks to review' : 'new tasks', 'Tabs').forEach(
      raise,
    );
    const newTopics = new Set(missed(taskNews).map(({ topic }) => topic));
    const edited = missed(editNews).filter(({ topic }) => !newTopics.has(topic));
    summarised(edited, 'tasks changed', 'Tabs').forEach(raise);
    summarised(missed(threadNews), 'drivers have written', 'Messages').forEach(raise);
    summarised(missed(photoNews), 'photos asked for', 'MyTasks').forEach(raise);
    // A round that gained or lost stops has just been told of, by its tasks or by a message.
    if (missed([...taskNews, ...editNews, ...threadNews]).length === 0)
      summarised(missed(roundNews), 'rounds changed', 'MyTasks').forEach(raise);
    knownBefore.forEach((key) => known.delete(key));
    [...taskNews, ...editNews, ...roundNews, ...photoNews, ...threadNews].forEach(({ key }) =>
      known.add(key),
    );
    listenedBefore = true;
    await save();
  }

  return {
    /** Starts listening, and gives the function that stops it. */
    register() {
      const stops = [
        socket.on('push', (push) => raise(pushNotice(push))),
        socket.on('task.updated', (task) => remember(newsOfTask(task, account).key)),
        socket.on('task.updated', (task) => remember(newsOfEdits(task, account).key)),
        socket.on('round.updated', (round) => remember(newsOfRound(round, account).key)),
        socket.on('photo_request.updated', ({ request }) => remember(request?.id)),
        socket.on('message.new', hearMessage),
        // A catch-up that fails is made again at the next connection.
        socket.on('open', () => catchUp().catch(() => {})),
      ];
      return () => stops.forEach((stop) => stop());
    },
    /** Raises what has not been raised yet, for when there is no socket. */
    catchUp,
    onReassigned: (handler) => events.on('reassigned', handler),
    /** New tasks, proofs to review and messages. */
    onOtherNews: (handler) => events.on('other', handler),
  };
}
