import { searchWords } from '../text.js';

export const REPORT_TITLES = {
  drivers: 'Drivers',
  shifts: 'Shifts',
  costs: 'Costs',
  stock: 'Stock',
  tasks: 'Tasks',
  days: 'Days',
};

/** Drivers type their own labels, so "Toll" and "toll" are one. */
export const labelKey = (label) => searchWords(label).join(' ');

/** "Costs 2030-01-01 to 2030-01-31.xlsx" */
export function reportFileName(kind, { first, last }, format) {
  const days = first && last ? [...new Set([first, last])].join(' to ') : '';
  return `${`${REPORT_TITLES[kind]} ${days}`.trim()}.${format}`;
}
