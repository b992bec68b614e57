import DriverActions from './DriverActions';
import TaskDetail from './TaskDetail';

const DRIVER_PARTS = { Actions: DriverActions };

export default function DriverTask({ route }) {
  return <TaskDetail route={route} parts={DRIVER_PARTS} />;
}
