import { groupBy } from '../../../../domain/lists.js';
import { inDriversOrder } from '../../../../domain/rounds/order.js';
import { phoneMatcher, taskSearchText } from '../../../../domain/tasks/search.js';
import { STATUS_LABELS, isActive, isFinished, isOpen } from '../../../../domain/tasks/statuses.js';
import { foldText, searchWords } from '../../../../domain/text.js';
import { statusLooks, tones } from '../../../constants/theme';

const byStatus = (key, label = STATUS_LABELS[key]) => ({
  key,
  label,
  look: statusLooks[key],
  test: (task) => task.status === key,
});

/** `test(task, {behindIds, onSiteIds})`: those are the tasks that are late or at risk, or have their driver there, just now. */
export const COUNTERS = [
  {
    key: 'action',
    label: 'Needs action',
    look: tones.danger,
    urgent: true,
    test: (task) => task.needsAction,
  },
  {
    key: 'behind',
    label: 'Late or at risk',
    look: tones.warning,
    urgent: true,
    test: (task, { behindIds }) => behindIds.has(task.id),
  },
  {
    key: 'on_site',
    label: 'On site',
    look: tones.success,
    test: (task, { onSiteIds }) => onSiteIds.has(task.id),
  },
  byStatus('in_progress'),
  byStatus('accepted'),
  byStatus('assigned'),
  byStatus('offered'),
  byStatus('draft'),
  byStatus('completed'),
  { ...byStatus('failed', 'Not done'), test: (task) => isFinished(task) && task.status !== 'completed' },
];

const byName = (a, b) => (a.sortKey < b.sortKey ? -1 : 1);

const lastOrders = new WeakMap();

/** News is of one driver at a time, and sorting thousands of others again would be felt. */
function orderedOnce(tasks, rounds, timeZone) {
  const inputs = [timeZone, ...rounds, ...tasks];
  const last = lastOrders.get(tasks[0]);
  if (last?.inputs.length === inputs.length && inputs.every((input, at) => input === last.inputs[at]))
    return last.ordered;
  const ordered = inDriversOrder(tasks, { rounds, timeZone });
  lastOrders.set(tasks[0], { inputs, ordered });
  return ordered;
}

/** Each driver's tasks by the driver's id, in the order that the driver sees. */
export function tasksOfDrivers(tasks, rounds, timeZone) {
  const roundsOf = groupBy(rounds, (round) => round.driverId);
  const held = groupBy(
    tasks.filter((task) => task.assigneeId),
    (task) => task.assigneeId,
  );
  return new Map([...held].map(([id, own]) => [id, orderedOnce(own, roundsOf.get(id) ?? [], timeZone)]));
}

/** Each active driver by name, with their `vehicle`, their `tasks` (from `tasksOfDrivers`) and the `current` one. */
export function describeDrivers(users, vehicles, tasksByDriver) {
  const vehicleById = new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]));
  return users
    .filter((user) => user.role === 'driver' && user.active)
    .map((user) => {
      const own = tasksByDriver.get(user.id) ?? [];
      const current = own.find(isActive) ?? null;
      return {
        id: user.id,
        name: user.displayName,
        phone: user.phone,
        sortKey: sortKeyOf(user),
        invited: user.invited,
        groupIds: user.groupIds,
        vehicle: vehicleById.get(current?.vehicleId ?? user.vehicleId) ?? null,
        tasks: own,
        openCount: own.filter(isOpen).length,
        current,
        color: statusLooks[current?.status ?? 'assigned'].color,
      };
    })
    .sort(byName);
}

/** Who has a task. The tasks can arrive before the `names` do. */
export function holderName({ assigneeId, groupId }, names) {
  const id = assigneeId ?? groupId;
  return id ? (names.get(id) ?? '…') : 'Nobody yet';
}

/** Remembers a text for as long as its object lives; folding thousands of them at each change would be felt. */
function remembered(read) {
  const known = new WeakMap();
  return (item) => known.get(item) ?? known.set(item, read(item)).get(item);
}

const sortKeyOf = remembered((user) => `${foldText(user.displayName)} ${user.id}`);
const taskText = remembered(taskSearchText);
const driverText = remembered(({ name, vehicle }) => {
  const plate = vehicle?.registration ?? '';
  return foldText(`${name} ${vehicle?.label ?? ''} ${plate} ${plate.replace(/[\s-]/g, '')}`);
});

/** A task is found by its own words, its driver's and its group's; a driver by theirs, their groups' and open tasks'. */
export function searchBoard(search, tasks, drivers, groups) {
  const words = searchWords(search);
  if (words.length === 0) return { tasks, drivers };
  const found = (...texts) => words.every((word) => texts.some((text) => text?.includes(word)));
  const textByDriver = new Map(drivers.map((driver) => [driver.id, driverText(driver)]));
  const textByGroup = new Map(groups.map(({ id, name }) => [id, foldText(name)]));
  const hasPhone = phoneMatcher(search);
  const taskFound = (task) =>
    found(taskText(task), textByDriver.get(task.assigneeId), textByGroup.get(task.groupId)) || hasPhone(task);
  const driverFound = (driver) =>
    found(driverText(driver), ...driver.groupIds.map((id) => textByGroup.get(id))) ||
    driver.tasks.filter(isOpen).some(taskFound);
  return { tasks: tasks.filter(taskFound), drivers: drivers.filter(driverFound) };
}

/** A flat list in which each group that has members follows its `{id, heading, count}`. */
const underHeadings = (groups) =>
  groups.flatMap(([heading, members]) =>
    members.length ? [{ id: heading, heading, count: members.length }, ...members] : [],
  );

export const driverListOf = (drivers, silentIds) =>
  underHeadings([
    ['Not reporting', drivers.filter(({ id }) => silentIds.has(id))],
    ['On shift', drivers.filter(({ id, current }) => current && !silentIds.has(id))],
    ['No active task', drivers.filter(({ id, current }) => !current && !silentIds.has(id))],
  ]);
