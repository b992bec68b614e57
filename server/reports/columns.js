// Each report as a spreadsheet.
import { currencyDigits, formatMoney, totalCost } from '../../domain/money.js';
import { FLAG_LABELS } from '../../domain/proofs/flags.js';
import { answersText, RESULT_LABELS, stockTotal } from '../../domain/reports/wording.js';
import { reasonText } from '../../domain/tasks/reasons.js';
import { MINUTE } from '../clock.js';
import { dayCell, decimalCell, timeCells } from '../exports/cells.js';

// A spreadsheet has room for 16,384 columns.
const MOST_QUESTIONS = 2000;

const column = (title, cell, width = 0) => ({ title, cell, width });
const field = (title, name, width) => column(title, (item) => item[name], width);
const amountCell = ({ amountMinor, currency }) =>
  decimalCell(amountMinor / 10 ** currencyDigits(currency), currencyDigits(currency));

const DAY = column('Day', ({ day }) => dayCell(day), 12);
const DRIVER = field('Driver', 'driverName', 22);
const DRIVER_ID = field('Driver id', 'driverId', 38);
const RESULTS = [
  field('Completed', 'completed'),
  field('On time', 'onTime'),
  field('Late', 'late'),
  field('Failed', 'failed'),
];
const DRIVEN = [
  column('Hours on shift', ({ shiftMinutes }) => decimalCell(shiftMinutes / 60, 2)),
  column('Kilometres on shift', ({ distanceKm }) => decimalCell(distanceKm, 1)),
];

const headingOf = ({ label, unit }) => (unit ? `${label} (${unit})` : label);

/** One for each question, which forms share by its words. What a form has stopped asking goes in the last. */
function answerColumns(questions) {
  const headings = [...new Set(questions.map(headingOf))].slice(0, MOST_QUESTIONS);
  const answerUnder = (heading, answers) => answers.find((answer) => headingOf(answer) === heading);
  const ofQuestion = (heading) =>
    column(heading, ({ answers }) => {
      const answer = answerUnder(heading, answers);
      return answer?.kind === 'number' ? answer.value : answer?.text;
    });
  const hasColumn = (answer, answers) =>
    headings.includes(headingOf(answer)) && answerUnder(headingOf(answer), answers) === answer;
  const others = ({ answers }) => answersText(answers.filter((answer) => !hasColumn(answer, answers)));
  return [...headings.map(ofQuestion), column('Other answers', others)];
}

const attemptColumns = (time, zone, questions) => [
  time('Finished', 'finishedAt'),
  column('Result', ({ status }) => RESULT_LABELS[status], 12),
  field('Reference', 'reference', 14),
  field('Task', 'title', 28),
  field('Customer', 'customerName', 24),
  field('Phone', 'customerPhone', 16),
  field('Address', 'address', 32),
  DRIVER,
  time('Window start', 'windowStart'),
  time('Window end', 'windowEnd'),
  time('Started', 'startedAt'),
  time('Arrived', 'arrivedAt'),
  field('On time', 'onTime'),
  column('Minutes late', ({ lateMs }) => lateMs && Math.ceil(lateMs / MINUTE)),
  field('Minutes at the door', 'doorMinutes'),
  column('Reason', ({ reason }) => reasonText(reason), 16),
  field('Note', 'note', 24),
  field('Received by', 'signerName', 18),
  column('Flags', ({ flags }) => flags.map((flag) => FLAG_LABELS[flag]).join(', '), 18),
  column('Cost', ({ costs }) => (costs.length > 0 ? amountCell(totalCost(costs)) : null), 14),
  column('Currency', ({ costs }) => costs[0]?.currency),
  column('Costs', ({ costs }) => costs.map((cost) => `${cost.label}: ${formatMoney(cost)}`).join(' | '), 24),
  column('Expected', ({ stock }) => stockTotal(stock, 'expectedQty')),
  column('Delivered', ({ stock }) => stockTotal(stock, 'deliveredQty')),
  column(
    'Stock',
    ({ stock }) =>
      stock.map((line) => `${line.sku}: ${line.deliveredQty} of ${line.expectedQty}`).join(' | '),
    24,
  ),
  ...answerColumns(questions),
  zone,
  field('Attempt', 'attempt'),
  field('Task id', 'taskId', 38),
];

/** The columns of a kind of report, as `sendSheet` takes them. */
export function columnsOf(kind, { timeZone, questions = [], links }) {
  const timeCell = timeCells(timeZone);
  const time = (title, name) => column(title, (item) => item[name] && timeCell(item[name]), 20);
  const zone = column('Time zone', () => timeZone, timeZone.length + 2);
  return {
    tasks: attemptColumns(time, zone, questions).concat(links ? field('Customer’s link', 'link', 80) : []),
    drivers: [DRIVER, ...RESULTS, ...DRIVEN, field('Average minutes at the door', 'doorMinutes'), DRIVER_ID],
    shifts: [DRIVER, DAY, time('From', 'from'), time('To', 'to'), ...DRIVEN, zone, DRIVER_ID],
    days: [DAY, ...RESULTS],
    costs: [
      field('Label', 'label', 30),
      field('Currency', 'currency'),
      column('Amount', amountCell, 18),
      field('Entries', 'count'),
    ],
    stock: [
      field('SKU', 'sku', 20),
      field('Description', 'description', 36),
      field('Expected', 'expectedQty'),
      field('Delivered', 'deliveredQty'),
      column('Difference', ({ expectedQty, deliveredQty }) => deliveredQty - expectedQty),
    ],
  }[kind];
}
