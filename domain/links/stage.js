// How a delivery stands, as its customer would put it.
import { presence } from '../tracking/arrival.js';
import { isReporting } from '../tracking/eta.js';

/** The driver is still to come. */
const EXPECTED = ['booked', 'planned', 'on_the_way'];
export const STAGES = [
  ...EXPECTED,
  ...['arrived', 'visited', 'delivered', 'failed', 'missed', 'rearranging', 'withdrawn'],
];

const STAGE_AT_END = { completed: 'delivered', failed: 'failed' };

/** `row` is the driver's position row, if they have one, and `pods` are the task's proofs. */
export function stageOf(task, { row, pods, nowMs }) {
  const { status, attempt } = task;
  if (STAGE_AT_END[status]) return STAGE_AT_END[status];
  if (task.withdrawnAt) return 'withdrawn';
  if (pods.some((pod) => pod.state === 'review' && pod.attempt === attempt)) return 'visited';
  if (status === 'expired') return 'missed';
  if (status === 'rejected' || status === 'draft') return attempt > 0 ? 'rearranging' : 'booked';
  if (status === 'offered') return 'booked';
  if (status !== 'in_progress') return 'planned';
  if (!task.arrivedAt) return 'on_the_way';
  return presence(task, row, nowMs) === 'on_site' ? 'arrived' : 'visited';
}

export const isExpected = (stage) => EXPECTED.includes(stage);

/** Whether the driver's newest fix belongs to this journey. An earlier one may be their home, or another's door. */
export const isFixOfJourney = (task, stage, row, nowMs) =>
  ['on_the_way', 'arrived'].includes(stage) &&
  isReporting(row, nowMs) &&
  Date.parse(row.at) >= Date.parse(task.startedAt);
