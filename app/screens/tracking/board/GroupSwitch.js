import Segments from '../../../components/ui/Segments';
import { setGroupBy, useBoard } from '../../../stores/board';

const GROUPINGS = [
  { value: 'driver', label: 'By driver' },
  { value: 'status', label: 'By status' },
];

export default function GroupSwitch({ dense }) {
  const groupBy = useBoard((board) => board.groupBy);
  return (
    <Segments dense={dense} label="Group tasks" options={GROUPINGS} value={groupBy} onChange={setGroupBy} />
  );
}
