// The columns that History and a report share. Their items have a task's fields, a `driverName` and a `lateMs`.
import { RESULT_LABELS } from '../../../domain/reports/wording';
import { describePunctuality } from '../../../domain/tracking/wording';
import { colors, statusLooks, tones } from '../../constants/theme';
import { textColumn } from '../table/columns';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import { formatMoment } from './formatting';

function resultCell({ status }) {
  const { icon, text } = statusLooks[status] ?? tones.neutral;
  return (
    <>
      <Icon name={icon} size={14} color={text} />
      <Text variant="cell" color={text} numberOfLines={1}>
        {RESULT_LABELS[status]}
      </Text>
    </>
  );
}

const punctualityCell = ({ lateMs }) =>
  lateMs !== null && (
    <Text variant="cell" color={lateMs > 0 ? tones.warning.text : colors.secondary} numberOfLines={1}>
      {describePunctuality(lateMs)}
    </Text>
  );

export const ATTEMPT_COLUMNS = [
  textColumn('Ended', ({ finishedAt }) => formatMoment(finishedAt), {
    width: 136,
    sortBy: ({ finishedAt }) => Date.parse(finishedAt),
  }),
  textColumn('Result', ({ status }) => RESULT_LABELS[status], { width: 108, cell: resultCell }),
  textColumn('Task', ({ title, reference }) => [title, reference].filter(Boolean).join(' · '), {
    flex: 1.3,
    muted: false,
  }),
  textColumn('Customer', ({ customerName }) => customerName),
  textColumn('Driver', ({ driverName }) => driverName, { flex: 0.8 }),
  { key: 'late', title: 'Punctuality', width: 128, cell: punctualityCell, sortBy: ({ lateMs }) => lateMs },
];
