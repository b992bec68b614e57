// A driver column puts tasks in that driver's draft round of their day, in the order of the file.
import { DateTime } from 'luxon';
import { wasAccepted } from '../../domain/imports/matching.js';
import { MAX_STOPS } from '../../domain/rounds/schemas.js';
import { openTaskIds } from '../../domain/rounds/stops.js';
import { HOUR, MINUTE, toIso, toMs } from '../clock.js';
import { locked } from '../db/queries.js';
import { usualShifts } from '../planning/roster.js';
import { changeRound, createRound } from '../rounds/commands.js';
import { roundsWhere } from '../rounds/queries.js';
import { toRound } from '../rounds/rows.js';
import { lockTask } from '../tasks/commands.js';
import { changeRows, rowsOf, saveRecord } from './rows.js';

const STOPS_AT_ONCE = 50;
const NO_ROUND = [
  { level: 'report', field: 'driver', message: 'Its driver is no longer active, so it is in no round.' },
];

/** When the driver usually starts, unless the windows call for earlier or later, or that has passed today. */
function startOf(shift, tasks, day, nowMs) {
  const first = (field) => Math.min(...tasks.map((task) => toMs(task[field])));
  const wanted = Math.min(
    Math.max(toMs(shift.startAt), first('windowStart') - HOUR / 2),
    first('windowEnd') - HOUR,
  );
  const soonest = nowMs <= day.endOf('day').toMillis() ? nowMs - (nowMs % MINUTE) : 0;
  return toIso(Math.max(wanted, soonest, day.toMillis()));
}

/** Gives `{id, isNew}` of the round that the tasks joined, or null if the driver has left. */
async function joinDraft(trx, actor, driverId, day, tasks) {
  const shift = (await usualShifts(trx, actor.orgId, day)).find((each) => each.driverId === driverId);
  if (!shift) return null;
  const [from, to] = [day.toMillis(), day.endOf('day').toMillis()];
  const drafts = roundsWhere(trx, { orgId: actor.orgId, driverId, state: 'draft', from, to }).where(
    'startAt',
    '>=',
    from,
  );
  const draft = (await locked(trx, drafts.orderBy('startAt')).execute())
    .map(toRound)
    .find(({ stops }) => stops.length + tasks.length <= MAX_STOPS);
  const taskIds = [...new Set([...(draft ? openTaskIds(draft) : []), ...tasks.map(({ id }) => id)])];
  const { id } = draft
    ? await changeRound(trx, actor, { id: draft.id, taskIds })
    : await createRound(trx, actor, { driverId, startAt: startOf(shift, tasks, day, trx.now()), taskIds });
  return { id, isNew: !draft };
}

/** Puts some committed tasks of one driver and day in their round. False when none was left. */
export async function joinNextRound(trx, actor, record) {
  const due = rowsOf(trx, record.id).select(['line', 'taskId', 'roundFor', 'day']).orderBy('line');
  const next = await due.where('roundFor', 'is not', null).limit(1).executeTakeFirst();
  if (!next) return false;
  const { roundFor, day } = next;
  const rows = await due
    .where((eb) => eb.and({ roundFor, day }))
    .limit(STOPS_AT_ONCE)
    .execute();
  const tasks = [];
  for (const { taskId } of rows) tasks.push(await lockTask(trx, taskId));
  const free = tasks.filter((task) => !task.withdrawnAt && !wasAccepted(task));
  const itsDay = DateTime.fromISO(day, { zone: record.reading.timeZone });
  const round = free.length > 0 && (await joinDraft(trx, actor, roundFor, itsDay, free));

  await changeRows(trx, record)
    .set({ roundFor: null, ...(round === null && { problems: JSON.stringify(NO_ROUND) }) })
    .where(
      'line',
      'in',
      rows.map(({ line }) => line),
    )
    .execute();
  if (round && !record.rounds.some(({ id }) => id === round.id))
    await saveRecord(trx, record, { rounds: [...record.rounds, round] });
  return true;
}
