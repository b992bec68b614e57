// Each report as a table. `open(item, go)` shows what is behind a row or, in a column, behind that one figure.
import { parseISO } from 'date-fns/parseISO';
import { formatMoney, totalCost } from '../../../domain/money';
import { answersText, stockTotal } from '../../../domain/reports/wording';
import { reasonText } from '../../../domain/tasks/reasons';
import { textColumn } from '../../components/table/columns';
import { ATTEMPT_COLUMNS } from '../../components/tasks/attemptColumns';
import { formatClock, formatDay, formatDistance } from '../../components/tasks/formatting';
import { goTo } from '../../services/navigation.service';
import { onTimeShare, RESULTS, totalOf } from './results';

const NONE = '–';
const UNTRACKED =
  'Hours and kilometres count while a driver shares their location and has a task accepted or in progress. The drive home is not tracked.';

const hoursWords = (minutes) => `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, '0')} min`;
const signed = (number) => (number > 0 ? `+${number}` : String(number));

const heading = (title, read, more) => textColumn(title, read, { muted: false, ...more });

const figure = (title, read, { words = String, ...more } = {}) => ({
  ...{ key: title, title, width: 112, right: true, sortBy: read },
  cell: (item) => (read(item) === null ? NONE : words(read(item), item)),
  ...more,
});

const driven = (open) => [
  figure('On shift', (item) => item.shiftMinutes, { words: hoursWords, open }),
  figure('Distance', (item) => item.distanceKm, { words: (km) => formatDistance(km), open }),
];
const drivenTotal = (items) =>
  `${hoursWords(totalOf(items, 'shiftMinutes'))} · ${formatDistance(totalOf(items, 'distanceKm'))}`;

const tasksOfDriver = (filters) => (item, go) => go.showTasks({ ...filters, assigneeId: item.driverId });
const atTheDoor = (title, more) =>
  figure(title, (item) => item.doorMinutes, { words: (minutes) => `${minutes.toFixed(1)} min`, ...more });
const ofDriver = (kind) => (item, go) => go.narrow(kind, item.driverName, { driverId: item.driverId });

const remarkOf = ({ answers, reason, note }) => (reason ? reasonText(reason, note) : answersText(answers));

export const REPORT_TABLES = {
  drivers: {
    idOf: ({ driverId }) => driverId,
    columns: [
      heading('Driver', (item) => item.driverName),
      ...RESULTS.map(({ key, label, filters }) =>
        figure(label, (item) => item[key], { width: 100, open: tasksOfDriver(filters) }),
      ),
      figure('On time %', onTimeShare, { width: 100, words: (share) => `${share}%` }),
      ...driven(ofDriver('shifts')),
      atTheDoor('Avg at door', { open: ofDriver('tasks') }),
    ],
    open: tasksOfDriver(),
    total: drivenTotal,
    note: UNTRACKED,
  },
  shifts: {
    idOf: ({ driverId, from }) => driverId + from,
    columns: [
      heading('Driver', (item) => item.driverName),
      textColumn('Day', ({ day }) => formatDay(parseISO(day)), { sortBy: ({ day }) => day }),
      textColumn('Between', ({ from, to }) => `${formatClock(from)}–${formatClock(to)}`),
      ...driven(),
    ],
    open: ({ driverId, from, to }) => goTo('Trail', { driverId, from, to }),
    total: drivenTotal,
    note: UNTRACKED,
  },
  costs: {
    idOf: ({ label, currency }) => currency + label,
    columns: [
      heading('Label', (item) => item.label, { width: 400 }),
      figure('Entries', (item) => item.count),
      figure('Amount', (item) => item.amountMinor, { width: 180, words: (_, cost) => formatMoney(cost) }),
    ],
    open: ({ label, currency }, go) => go.narrow('tasks', `${label} in ${currency}`, { label, currency }),
    total: (costs) =>
      [...new Set(costs.map(({ currency }) => currency))]
        .map((currency) => formatMoney(totalCost(costs.filter((cost) => cost.currency === currency))))
        .join(' · '),
    note: 'The office’s costs count once, on completion. A driver’s count in the attempt that added them.',
  },
  stock: {
    idOf: ({ sku }) => sku,
    columns: [
      heading('SKU', (item) => item.sku),
      textColumn('Description', (item) => item.description, { flex: 2 }),
      figure('Expected', (item) => item.expectedQty),
      figure('Delivered', (item) => item.deliveredQty),
      figure('Difference', (item) => item.deliveredQty - item.expectedQty, { words: signed }),
    ],
    open: ({ sku }, go) => go.narrow('tasks', sku, { sku }),
    note: 'Stock counts once, on completion.',
  },
  tasks: {
    idOf: ({ taskId, attempt }) => `${taskId}.${attempt}`,
    columns: [
      ...ATTEMPT_COLUMNS.map((column) =>
        ['Customer', 'late'].includes(column.key) ? { ...column, from: 1180 } : column,
      ),
      textColumn('Answers or reason', remarkOf, { flex: 2 }),
      atTheDoor('At door', { width: 80 }),
      figure('Cost', ({ costs }) => totalCost(costs)?.amountMinor ?? null, {
        width: 100,
        words: (_, { costs }) => formatMoney(totalCost(costs)),
      }),
      figure('Stock', ({ stock }) => stockTotal(stock, 'deliveredQty'), {
        width: 84,
        words: (delivered, { stock }) => `${delivered} of ${stockTotal(stock, 'expectedQty')}`,
        sortBy: ({ stock }) => stockTotal(stock, 'deliveredQty') - stockTotal(stock, 'expectedQty'),
      }),
    ],
    open: ({ taskId, attempt }) => goTo('TaskDetail', { taskId, attempt }),
  },
};
