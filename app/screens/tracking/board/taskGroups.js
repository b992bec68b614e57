import { groupBy } from '../../../../domain/lists.js';
import { byStart } from '../../../../domain/rounds/filters.js';
import { sentRoundsOf } from '../../../../domain/rounds/order.js';
import { isActive, isFinished } from '../../../../domain/tasks/statuses.js';
import { colors } from '../../../constants/theme';

const named = (heading, items = [], color) => ({ id: heading, heading, items, color });
const needingAction = (items) => named('Needs action', items, colors.danger);

/** Gives a function from a task to the `round` that it is a stop of, and its `index` there. */
export function stopsOf(rounds) {
  const sentPlaceOf = sentRoundsOf(rounds);
  const drafted = new Map(
    rounds
      .filter(({ state }) => state === 'draft')
      .flatMap((round) => round.stops.map(({ taskId }, index) => [taskId, { round, index }])),
  );
  return (task) => (task.status === 'draft' ? drafted.get(task.id) : sentPlaceOf(task));
}

function byStatus({ tasks }) {
  const rest = tasks.filter((task) => !task.needsAction);
  return [
    needingAction(tasks.filter((task) => task.needsAction)),
    named('Under way', rest.filter(isActive)),
    named(
      'Waiting',
      rest.filter((task) => !isActive(task) && !isFinished(task)),
    ),
    named(
      'Finished',
      rest.filter(isFinished).sort((a, b) => (a.finishedAt < b.finishedAt ? 1 : -1)),
    ),
  ];
}

/** What nobody holds comes first. A driver's draft rounds follow what they have been sent. */
function byDriver({ tasks, tasksByDriver, stopOf, allDrivers, names }) {
  function homeOf(task) {
    if (task.needsAction) return 'action';
    if (task.assigneeId) return 'held';
    if (task.status === 'offered') return 'offered';
    return stopOf(task) ? 'drafted' : 'nobody';
  }
  const homes = groupBy(tasks, homeOf);
  const held = new Set(homes.get('held'));
  const drafted = groupBy(homes.get('drafted') ?? [], (task) => stopOf(task).round);
  const draftsOf = groupBy([...drafted.keys()].sort(byStart), (draft) => draft.driverId);

  function groupsOf(driverId) {
    const name = names.get(driverId) ?? '…';
    const daysTasks = tasksByDriver.get(driverId) ?? [];
    return [
      { id: driverId, heading: name, items: daysTasks.filter((task) => held.has(task)), driverId, daysTasks },
      ...(draftsOf.get(driverId) ?? []).map((draft) => ({
        id: draft.id,
        heading: `Draft for ${name}`,
        items: drafted.get(draft).sort((a, b) => stopOf(a).index - stopOf(b).index),
        driverId,
        draft,
      })),
    ];
  }
  // Whoever has left the firm still has what they did.
  const driverIds = new Set([...allDrivers.map(({ id }) => id), ...tasksByDriver.keys(), ...draftsOf.keys()]);
  return [
    needingAction(homes.get('action')),
    named('No driver yet', homes.get('nobody')),
    named('On offer', homes.get('offered')),
    ...[...driverIds].flatMap(groupsOf),
  ];
}

/** The board's tasks as a Table's groups, and after them what the search found elsewhere. */
export const taskGroupsOf = (grouping, board, elsewhere) =>
  [
    ...(grouping === 'driver' ? byDriver(board) : byStatus(board)),
    named(
      'Other days',
      elsewhere.filter((task) => !task.withdrawnAt),
    ),
    named(
      'Off the board',
      elsewhere.filter((task) => task.withdrawnAt),
    ),
  ].filter(({ items }) => items.length > 0);
