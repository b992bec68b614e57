import { useState } from 'react';
import { goTo } from '../../services/navigation.service';
import { beginDueShift } from '../../services/shift.service';
import { useTaskActions } from '../../services/taskActions.service';
import { useAccount } from '../../stores/session';
import { showToast } from '../../stores/toasts';
import Dialog from '../overlays/Dialog';
import Button from '../ui/Button';
import showDirections from './showDirections';

export default function StartButton({ task, withDirections, ...button }) {
  const account = useAccount();
  const { start } = useTaskActions(task);
  const [needsVehicle, setNeedsVehicle] = useState(false);

  async function setOff() {
    await beginDueShift(account);
    await showDirections(task);
  }

  function refused(error) {
    if (error.code === 'vehicle_required') setNeedsVehicle(true);
    else showToast(error.message, { tone: 'danger' });
  }

  function pickVehicle() {
    setNeedsVehicle(false);
    goTo('Settings', { returnToTask: task.id });
  }

  return (
    <>
      <Button
        title="Start"
        icon={withDirections ? 'navigate' : 'play'}
        onPress={() => start().then(() => withDirections && setOff(), refused)}
        {...button}
      />
      <Dialog
        visible={needsVehicle}
        icon="car-outline"
        title="Pick a vehicle first"
        message="You cannot start a task without a vehicle. Pick yours in Settings; it is remembered for your next tasks."
        confirm={{ title: 'Open Settings', onPress: pickVehicle }}
        onClose={() => setNeedsVehicle(false)}
      />
    </>
  );
}
