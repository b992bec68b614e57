import IconButton from '../../../components/ui/IconButton';
import { goTo } from '../../../services/navigation.service';
import { useExceptionCount } from '../../../stores/exceptions';
import { activityLabel } from './wording';

/** A phone's way to the exceptions. */
export default function ActivityShortcut() {
  const count = useExceptionCount();
  return (
    <IconButton
      variant="circled"
      icon="pulse-outline"
      label={activityLabel(count)}
      count={count}
      onPress={() => goTo('Activity')}
    />
  );
}
