import { useState } from 'react';
import { photoOfShot, shotsNeeded } from '../../sync/forms/draftAnswers';

/** Leads the camera through a roll's named `shots`, each in turn. */
export default function useShots({ shots: all = [], photos, limit }) {
  const [walk, setWalk] = useState({ from: 0, skipped: [] });
  const inTurn = walk ? [...all.slice(walk.from), ...all.slice(0, walk.from)] : [];
  const current = inTurn.find((shot) => !photoOfShot(photos, shot) && !walk.skipped.includes(shot.id));
  const needed = shotsNeeded(all, photos).length;
  // The last places are kept for the shots that are required.
  const roomForMore = photos.length + needed < limit;
  return {
    all,
    current,
    roomForMore,
    roomForCurrent: current?.required ? photos.length < limit : roomForMore,
    finished: inTurn.length > 0 && !current && needed === 0 && photos.length > 0,
    nameOf: (photo) => all.find((shot) => photoOfShot(photos, shot) === photo)?.label,
    skip: () => setWalk({ ...walk, skipped: [...walk.skipped, current.id] }),
    /** With no shot, the photos that follow have no name. */
    startAt: (shot) => setWalk(shot && { from: all.indexOf(shot), skipped: [] }),
  };
}
