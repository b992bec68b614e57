import { useState } from 'react';
import Sheet from '../../../components/overlays/Sheet';
import IconButton from '../../../components/ui/IconButton';
import SettingsGroup from '../../../components/ui/SettingsGroup';
import SettingsRow from '../../../components/ui/SettingsRow';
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
  const [open, setOpen] = useState(false);
  function choose({ onPress }) {
    setOpen(false);
    onPress(board);
  }
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Board" onClose={() => setOpen(false)}>
        <GroupSwitch />
        <SettingsGroup>
          {[TICK_ALL, ...BOARD_ACTIONS].map((action) => (
            <SettingsRow
              key={action.title}
              icon={action.icon}
              label={action.title}
              onPress={() => choose(action)}
            />
          ))}
        </SettingsGroup>
      </Sheet>
    </>
  );
}
