import IconButton from '../../../components/ui/IconButton';
import useRoundActions from './useRoundActions';
import useUndoKey from './useUndoKey';

export default function UndoButton({ roundId, dense }) {
  const actions = useRoundActions();
  const undo = () => actions.undo(roundId);
  useUndoKey(undo);
  return (
    <IconButton
      dense={dense}
      icon="arrow-undo-outline"
      label="Undo"
      disabled={!actions.canUndo}
      onPress={undo}
    />
  );
}
