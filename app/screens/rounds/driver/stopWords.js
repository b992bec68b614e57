import { formatClock, formatWindow, formatWindowOn } from '../../../components/tasks/formatting';
import { tones } from '../../../constants/theme';

export const RISKS = {
  at_risk: { label: 'At risk', color: tones.warning.text },
  late: { label: 'Late', color: tones.danger.text },
};

export const nameRound = (round) => (round ? `Round at ${formatClock(round.startAt)}` : 'Other tasks');

export const stopWindow = ({ task, round }) =>
  round ? formatWindowOn(task, round.startAt) : formatWindow(task);
