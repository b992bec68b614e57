import { useEffect, useRef, useState } from 'react';
import { isActive } from '../../../domain/tasks/statuses.js';
import { useMe } from '../../services/me.service';
import { reviewSharing } from '../../services/shift.service';
import { useDriverTasks } from '../../services/tasks.service';
import { useAccount } from '../../stores/session';
import Dialog from '../overlays/Dialog';
import useSetSharing from './useSetSharing';

const ANSWERED = 'sharingOfferAnswered';
const EXPLANATION =
  'Dispatch can then see where you are and when you will arrive. You are followed only while a task is ' +
  'accepted or in progress. It pauses when your day’s work is done, and one tap pauses it at any time.';

/** Explains sharing once, when a driver who has it off first accepts a task. */
export default function SharingOffer() {
  const account = useAccount();
  const { storage } = account;
  const me = useMe().data;
  const turnedOff = me?.sharingLocation === false && !me.pausedFor;
  const tasks = useDriverTasks().data;
  const setSharing = useSetSharing();
  const earlier = useRef([]);
  const [offered, setOffered] = useState(false);

  useEffect(() => {
    const unaccepted = new Set(earlier.current.filter((task) => !isActive(task)).map((task) => task.id));
    earlier.current = tasks ?? [];
    const justAccepted = tasks?.some((task) => isActive(task) && unaccepted.has(task.id));
    if (justAccepted && turnedOff) storage.get(ANSWERED).then((answered) => setOffered(!answered));
  }, [tasks, turnedOff, storage]);

  function answer(share) {
    setOffered(false);
    // Agreeing to share is not asking to be followed tonight for tomorrow's task.
    if (share) setSharing(true).then(() => reviewSharing(account, { afresh: true }));
    // If the disk is full, the driver is asked once more.
    storage.set(ANSWERED, true).catch(() => {});
  }

  return (
    <Dialog
      visible={offered}
      icon="location-outline"
      title="Share your location with dispatch?"
      message={EXPLANATION}
      confirm={{ title: 'Turn on sharing', onPress: () => answer(true) }}
      cancelTitle="Not now"
      onClose={() => answer(false)}
    />
  );
}
