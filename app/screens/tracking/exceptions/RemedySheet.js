import { useTask } from '../../../services/tasks.service';
import HandOverSheet from '../../rounds/builder/HandOverSheet';
import { useShownRound } from '../../rounds/builder/shownRounds';
import ReassignSheet from '../../tasks/detail/ReassignSheet';
import useBoardData from '../board/useBoardData';

function ForTask({ taskId, onClose }) {
  return <ReassignSheet task={useTask(taskId).data} onClose={onClose} />;
}

function ForRound({ roundId, onClose }) {
  const board = useBoardData();
  const round = useShownRound(roundId, board).data;
  return round && board.loaded ? <HandOverSheet round={round} board={board} onClose={onClose} /> : null;
}

/** Gives a task or a round to another driver. It outlives the exception that it was opened from. */
export default function RemedySheet(props) {
  return props.taskId ? <ForTask {...props} /> : <ForRound {...props} />;
}
