import { answerLines } from '../../../domain/forms/wording.js';
import { FLAG_LABELS } from '../../../domain/proofs/flags.js';
import { RESULT_LABELS, resultOf } from '../../../domain/proofs/outcomes.js';
import { answersText } from '../../../domain/reports/wording.js';
import { FAIL_REASONS } from '../../../domain/tasks/reasons.js';
import { keptAsText } from '../../exports/csv.js';

const answersOf = (record) => answersText(answerLines(record).filter(({ answered }) => answered));

// Each heading, and its cell for `(record, {folder, times, missing})`.
const FOR_CUSTOMERS = {
  Date: ({ capturedAt }, { times }) => times.forSpreadsheet(capturedAt),
  'Time zone': (_record, { times }) => times.timeZone,
  Reference: ({ task }) => task.reference,
  Customer: ({ task }) => task.customerName,
  Address: ({ task }) => task.address,
  Task: ({ task }) => task.title,
  Result: (record) => RESULT_LABELS[resultOf(record)],
  Reason: ({ reason }) => FAIL_REASONS[reason],
  Driver: ({ driverName }) => driverName,
  'Received by': ({ signerName }) => signerName,
  'Entered by': ({ paper }) => (paper ? 'Office' : 'Driver'),
  Answers: answersOf,
  'Photos added': ({ additions }, { times }) =>
    additions.flatMap(({ photoKey, at }) => (photoKey ? times.forSpreadsheet(at) : [])).join(', '),
  Folder: (_record, { folder }) => folder,
  'Missing files': (_record, { missing }) => missing.join(', '),
  Id: ({ id }) => id,
};

const COLUMNS = {
  customer: FOR_CUSTOMERS,
  full: {
    ...FOR_CUSTOMERS,
    'Task id': ({ taskId }) => taskId,
    Flags: ({ flags }) => flags.map((flag) => FLAG_LABELS[flag]).join(', '),
    Note: ({ note }) => note,
    Checked: ({ checkedAt }, { times }) => checkedAt && times.forSpreadsheet(checkedAt),
    'Checked by': ({ checkedByName }) => checkedByName,
  },
};

export const indexHeadings = (copy) => Object.keys(COLUMNS[copy]);
export const indexRow = (copy, record, context) =>
  Object.values(COLUMNS[copy]).map((cellOf) => keptAsText(cellOf(record, context)));
