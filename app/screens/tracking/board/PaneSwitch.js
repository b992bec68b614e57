import Segments from '../../../components/ui/Segments';
import { useExceptionCount } from '../../../stores/exceptions';

/** Chooses among `panes`. The red count on Drivers is of those who are not reporting. */
export default function PaneSwitch({ panes, silentCount, ...segments }) {
  const options = [
    { value: 'tasks', label: 'Tasks' },
    { value: 'drivers', label: 'Drivers', count: silentCount },
    { value: 'rounds', label: 'Rounds' },
    { value: 'activity', label: 'Activity', count: useExceptionCount() },
  ];
  return (
    <Segments label="List" options={options.filter(({ value }) => panes.includes(value))} {...segments} />
  );
}
