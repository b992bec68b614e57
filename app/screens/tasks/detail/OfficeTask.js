import DispatcherActions from './DispatcherActions';
import LateRecords from './LateRecords';
import LiveLines from './LiveLines';
import PaperProofButton from './PaperProofButton';
import TaskDetail from './TaskDetail';

export const OFFICE_PARTS = { Actions: DispatcherActions, LiveLines, LateRecords, PaperProofButton };

export default function OfficeTask({ route }) {
  return <TaskDetail route={route} parts={OFFICE_PARTS} />;
}
