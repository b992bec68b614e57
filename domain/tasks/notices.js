/** A notification's title by its kind, whether the server sent it or the app found that it had missed it. */
export const NOTICE_TITLES = {
  assigned: 'New task',
  offered: 'New group task',
  reassigned: 'Task reassigned to you',
  edited: 'Task changed',
  moved: 'Task moved to another day',
  proof_review: 'Proof to review',
  photo_request: 'The office asks for another photo',
  photo_answer: 'Photo request answered',
  record_review: 'Driver’s record to review',
};

const GAINS = ['assigned', 'offered', 'reassigned'];
const LOSSES = { passed_on: 'reassigned', withdrawn: 'withdrawn', released: 'taken back' };
const ROUND_TITLES = { round_sent: 'New round', round_changed: 'Your round changed' };
const TITLES_OF_MANY = {
  assigned: 'new tasks',
  offered: 'new group tasks',
  reassigned: 'tasks reassigned to you',
  edited: 'tasks changed',
  moved: 'tasks moved to another day',
};
const MOST_NAMED = 3;

const counted = (count, thing) => `${count} ${thing}${count === 1 ? '' : 's'}`;

function someOf(names) {
  const more = names.length - MOST_NAMED;
  return `${names.slice(0, MOST_NAMED).join(', ')}${more > 0 ? ` and ${more} more` : ''}`;
}

/** The `{title, body}` for a round that was sent or changed, and has this many open `stops`. */
export const roundInWords = ({ kind, stops }) => ({
  title: ROUND_TITLES[kind],
  body: `${counted(stops, 'stop')} to do`,
});

function tasksInWords(kind, tasks) {
  if (tasks.length > 1)
    return {
      title: `${tasks.length} ${TITLES_OF_MANY[kind]}`,
      body: someOf(tasks.map(({ title }) => title)),
    };
  return { title: NOTICE_TITLES[kind], body: `${tasks[0].title} · ${tasks[0].detail}` };
}

/** The one push for all that a change means to a driver or a group; or null if they only lost work. */
export function noticeOf(news) {
  const round = news.find(({ kind }) => kind === 'round_sent') ?? news.find(({ roundId }) => roundId);
  const tasks = news.filter(({ kind }) => TITLES_OF_MANY[kind]);
  const gains = tasks.filter(({ kind }) => GAINS.includes(kind));
  const lost = news.filter(({ kind }) => LOSSES[kind]).length;
  if (lost > 0 && tasks.length === 0 && round?.kind !== 'round_sent') return null;

  const named = gains.length > 0 ? gains : tasks;
  const [lead] = named;
  const { to, taskId, attempt, roundId } = round ?? lead;
  const { title, body } = round ? roundInWords(round) : tasksInWords(lead.kind, named);
  const besides = [
    [round?.kind === 'round_changed' ? gains.length : 0, 'new'],
    [round?.kind === 'round_sent' ? gains.length - round.stops : 0, 'more'],
    [tasks.length - named.length, 'changed'],
    [lost, 'no longer yours'],
  ].flatMap(([count, words]) => (count > 0 ? `${count} ${words}` : []));
  const plainKind = to.groupId ? 'offered' : 'assigned';
  return {
    kind: lead && lead.kind !== 'moved' ? lead.kind : plainKind,
    taskId,
    attempt,
    title,
    body: [body, ...besides].join(' · '),
    ...((round || tasks.length > 1) && { roundId, count: round?.stops ?? tasks.length }),
  };
}

/** The `{text, task}` of the message to a driver who lost work. It links the task if there is only one. */
export function lossesInWords(news) {
  const losses = news.filter(({ kind }) => LOSSES[kind]);
  const [{ kind, taskId, title }] = losses;
  if (losses.length === 1)
    return { text: `“${title}” was ${LOSSES[kind]} and is no longer yours.`, task: { id: taskId, title } };
  const how = [...new Set(losses.map((loss) => LOSSES[loss.kind]))].join(' or ');
  const names = someOf(losses.map((loss) => `“${loss.title}”`));
  return { text: `${losses.length} tasks were ${how} and are no longer yours: ${names}.` };
}
