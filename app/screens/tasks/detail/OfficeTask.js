import DispatcherActions from './DispatcherActions';
import LateRecords from './LateRecords';
import LiveLines from './LiveLines';
import TaskDetail from './TaskDetail';

export const OFFICE_PARTS = { Actions: DispatcherActions, LiveLines, LateRecords };

export default function OfficeTask({ route }) {
  return <TaskDetail route={route} parts={OFFICE_PARTS} />;
}
