import { STATUS_LABELS } from '../../../domain/tasks/statuses';
import { statusLooks } from '../../constants/theme';
import Pill from '../ui/Pill';

export default function StatusPill({ status }) {
  return <Pill label={STATUS_LABELS[status]} look={statusLooks[status]} />;
}
