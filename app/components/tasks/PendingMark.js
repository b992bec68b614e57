import { colors } from '../../constants/theme';
import Icon from '../ui/Icon';

/** The clock beside anything that waits in the queue. */
export default function PendingMark() {
  return <Icon name="time-outline" color={colors.accent} label="Waiting to send" />;
}
