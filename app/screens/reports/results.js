import { statusLooks, tones } from '../../constants/theme';

/** What a report counts, with the filters under which History shows the same. All but the first make up a day's bar. */
export const RESULTS = [
  { key: 'completed', label: 'Completed', filters: { status: ['completed'] } },
  { key: 'onTime', label: 'On time', filters: { onTime: true }, look: tones.success },
  { key: 'late', label: 'Late', filters: { onTime: false }, look: tones.warning },
  { key: 'failed', label: 'Failed', filters: { status: ['failed'] }, look: statusLooks.failed },
];

export const totalOf = (items, key) => items.reduce((sum, item) => sum + item[key], 0);

/** Rounded down, so that only none late is 100%. */
export const onTimeShare = ({ onTime, completed }) =>
  completed ? Math.floor((100 * onTime) / completed) : null;
