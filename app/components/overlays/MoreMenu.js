import { useState } from 'react';
import IconButton from '../ui/IconButton';
import SettingsGroup from '../ui/SettingsGroup';
import SettingsRow from '../ui/SettingsRow';
import Sheet from './Sheet';

/** A button that opens `actions`, each `{title, icon, onPress}`, in a sheet. Their `onPress` gets the `subject`. */
export default function MoreMenu({ title, actions, subject, children }) {
  const [open, setOpen] = useState(false);
  function choose({ onPress }) {
    setOpen(false);
    onPress(subject);
  }
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setOpen(true)} />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        {children}
        <SettingsGroup>
          {actions.map((action) => (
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
