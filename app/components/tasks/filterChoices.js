import { FINISHED_STATUSES, PRIORITIES, STATUS_LABELS, STATUSES } from '../../../domain/tasks/statuses';

const labelled = (values, labels) => values.map((value) => ({ value, label: labels[value] }));

const PRIORITY_LABELS = { low: 'Low', normal: 'Normal', high: 'High' };
const DAY_LABELS = { 1: 'Mon', 2: 'Tue', 3: 'Wed', 4: 'Thu', 5: 'Fri', 6: 'Sat', 7: 'Sun' };

const STATUSES_BY_SCOPE = {
  driver: ['assigned', 'accepted', 'in_progress', ...FINISHED_STATUSES],
  group: [],
  board: STATUSES,
  history: FINISHED_STATUSES,
};

export const PRIORITY_CHOICES = labelled(PRIORITIES, PRIORITY_LABELS);

/** The filters that are a choice of several, with what a list can hold of each. */
export const choicesFor = (scope) => ({
  weekdays: labelled([1, 2, 3, 4, 5, 6, 7], DAY_LABELS),
  status: labelled(STATUSES_BY_SCOPE[scope], STATUS_LABELS),
  priority: PRIORITY_CHOICES,
});
