// The screen and the files say these alike.
import { STATUS_LABELS } from '../tasks/statuses.js';

export const RESULT_LABELS = { ...STATUS_LABELS, taken_back: 'Taken back' };

export const answersText = (answers) => answers.map(({ label, text }) => `${label}: ${text}`).join(' | ');

/** The sum of one quantity over some stock lines, or null with none. */
export const stockTotal = (stock, quantity) =>
  stock.length > 0 ? stock.reduce((sum, line) => sum + line[quantity], 0) : null;
