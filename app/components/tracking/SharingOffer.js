import { useEffect, useRef, useState } from 'react';
import { isActive } from '../../../domain/tasks/statuses.js';
import { useMe } from '../../services/me.service';
import { reviewSharing } from '../../services/shift.service';
import { useDriverTasks } from '../../services/tasks.service';
import { useAccount } from '../../stores/session';
import Dialog from '../overlays/Dialog';
import { useConsentText, useShowsVan } from './consent';
import useSetSharing from './useSetSharing';
import VanNotice, { TOLD_OF_VAN } from './VanNotice';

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
  const showsVan = useShowsVan();
  const explanation = useConsentText(EXPLANATION);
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
    // If the disk is full, the driver is asked once more.
    for (const key of showsVan ? [TOLD_OF_VAN, ANSWERED] : [ANSWERED]) storage.set(key, true).catch(() => {});
    // Agreeing to share is not asking to be followed tonight for tomorrow's task.
    if (share) setSharing(true).then(() => reviewSharing(account, { afresh: true }));
  }

  if (!offered) return <VanNotice />;
  return (
    <Dialog
      icon="location-outline"
      title="Share your location with dispatch?"
      message={explanation}
      confirm={{ title: 'Turn on sharing', onPress: () => answer(true) }}
      cancelTitle="Not now"
      onClose={() => answer(false)}
    />
  );
}
