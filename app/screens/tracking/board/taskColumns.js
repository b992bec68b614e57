import { format } from 'date-fns/format';
import { StyleSheet } from 'react-native';
import { isFinished, STATUS_LABELS, STATUSES } from '../../../../domain/tasks/statuses.js';
import { formatClock, formatDistance, stepProgress } from '../../../components/tasks/formatting';
import Icon from '../../../components/ui/Icon';
import Text from '../../../components/ui/Text';
import { colors, statusLooks, tones } from '../../../constants/theme';
import { useEstimate } from '../../../services/estimates.service';
import Outcome from './Outcome';
import ToneLine, { WordsOnly } from './ToneLine';
import { rowStyles } from './rowStyles';
import { dayOf } from './useBoardDay';
import { useOutlook } from './useLive';

/** Narrower than this, beside an open panel, the table has icons in place of its words. */
export const WORDY_FROM = 480;
const STATUS_WORD_FROM = 600;

const Figures = (text) => <Text variant="caption" numberOfLines={1} style={styles.figures} {...text} />;

function What({ task, reference, holder, distanceKm }) {
  const steps =
    task.acceptedAt && !isFinished(task) && task.steps.some(({ done }) => done) && stepProgress(task);
  return (
    <>
      {task.priority === 'high' && <Icon name="flag" size={12} color={colors.accent} label="High priority" />}
      <Text variant="cell" color={colors.label} numberOfLines={1} style={rowStyles.fills}>
        <Text variant="cell">{task.title}</Text>
        {[reference, holder, task.customerName, task.address]
          .filter(Boolean)
          .map((part) => ` · ${part}`)
          .join('')}
      </Text>
      {distanceKm !== undefined && <Figures>{formatDistance(distanceKm, task.approximate)}</Figures>}
      {steps ? <ToneLine firm icon="checkbox-outline" text={steps} /> : null}
    </>
  );
}

function Status({ status, wordy }) {
  const { icon, text } = statusLooks[status];
  return (
    <>
      <Icon name={icon} size={14} color={text} label={wordy ? undefined : STATUS_LABELS[status]} />
      {wordy && (
        <Text variant="caption" color={text} numberOfLines={1}>
          {STATUS_LABELS[status]}
        </Text>
      )}
    </>
  );
}

function Warning({ task }) {
  const line = useOutlook(task).find(({ tone }) => tone === 'danger' || tone === 'warning');
  return line ? <Icon name={line.icon} size={14} color={tones[line.tone].text} label={line.text} /> : null;
}

function Eta({ task }) {
  const eta = useEstimate(task.id)?.eta;
  return eta && !isFinished(task) ? <Figures>{formatClock(eta)}</Figures> : null;
}

function windowWords({ windowStart, windowEnd }, day) {
  if (dayOf(windowStart) !== dayOf(windowEnd))
    return `To ${format(windowEnd, dayOf(windowEnd) === day ? 'HH:mm' : 'd MMM')}`;
  if (dayOf(windowStart) === day) return [...new Set([windowStart, windowEnd].map(formatClock))].join('–');
  return format(windowStart, day.startsWith(format(windowStart, 'yyyy')) ? 'd MMM HH:mm' : 'd MMM yyyy');
}

const NUMBER = {
  key: 'number',
  title: 'Stop',
  hideTitle: true,
  width: 24,
  right: true,
  cell: (_task, { number }) => number && <Figures>{number}</Figures>,
};
const STATUS_ICON = {
  key: 'statusIcon',
  title: 'Status',
  hideTitle: true,
  width: 22,
  below: STATUS_WORD_FROM,
  cell: ({ status }) => <Status status={status} />,
};
const TASK = {
  key: 'task',
  title: 'Task',
  sortBy: ({ title }) => title,
  cell: (task, facts) => <What task={task} {...facts} />,
};
const DRIVER = {
  key: 'driver',
  title: 'Driver',
  width: 96,
  from: WORDY_FROM,
  muted: true,
  cell: (_task, { recipient }) => recipient,
};
const WINDOW = {
  key: 'window',
  title: 'Window',
  width: 88,
  from: WORDY_FROM,
  sortBy: ({ windowStart }) => Date.parse(windowStart),
  cell: (task, { day }) => <Figures color={colors.secondary}>{windowWords(task, day)}</Figures>,
};
const STANDING = [
  {
    key: 'status',
    title: 'Status',
    width: 94,
    from: STATUS_WORD_FROM,
    sortBy: ({ status }) => STATUSES.indexOf(status),
    cell: ({ status }) => <Status wordy status={status} />,
  },
  {
    key: 'outlook',
    title: 'Outlook',
    from: WORDY_FROM,
    cell: (task) => (
      <WordsOnly value>
        <Outcome task={task} />
      </WordsOnly>
    ),
  },
  {
    key: 'warning',
    title: 'Warning',
    hideTitle: true,
    width: 22,
    below: WORDY_FROM,
    cell: (task) => <Warning task={task} />,
  },
  { key: 'eta', title: 'ETA', width: 44, from: 280, below: WORDY_FROM, cell: (task) => <Eta task={task} /> },
];

/** For each way of grouping. Their facts are `day`, `recipient`, `number`, `reference`, `holder` and `distanceKm`. */
export const TASK_COLUMNS = {
  driver: [NUMBER, STATUS_ICON, TASK, WINDOW, ...STANDING],
  status: [STATUS_ICON, TASK, DRIVER, { ...WINDOW, from: 720 }, ...STANDING],
};

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
});
