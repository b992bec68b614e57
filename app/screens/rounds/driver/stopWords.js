import { isSameDay } from 'date-fns/isSameDay';
import { formatClock, formatWindow } from '../../../components/tasks/formatting';
import { tones } from '../../../constants/theme';

export const RISKS = {
  at_risk: { label: 'At risk', color: tones.warning.text },
  late: { label: 'Late', color: tones.danger.text },
};

export const nameRound = (round) => (round ? `Round at ${formatClock(round.startAt)}` : 'Other tasks');

/** "09:00–11:00", with the day only if it is not the round's. */
export function stopWindow({ task, round }) {
  const ends = [task.windowStart, task.windowEnd];
  const plain = round && ends.every((time) => isSameDay(time, round.startAt));
  return plain ? [...new Set(ends.map(formatClock))].join('–') : formatWindow(task);
}
