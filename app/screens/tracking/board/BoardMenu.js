import MoreMenu from '../../../components/overlays/MoreMenu';
import { setTicked } from '../../../stores/board';
import GroupSwitch from './GroupSwitch';
import { BOARD_ACTIONS } from './boardActions';

const TICK_ALL = {
  title: 'Tick all',
  icon: 'checkmark-done-outline',
  onPress: ({ tasks }) => setTicked(tasks.map(({ id }) => id)),
};

/** What a desk has in its bars, and a phone has no room for. */
export default function BoardMenu({ board }) {
  return (
    <MoreMenu title="Board" actions={[TICK_ALL, ...BOARD_ACTIONS]} subject={board}>
      <GroupSwitch />
    </MoreMenu>
  );
}
