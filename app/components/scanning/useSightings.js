import { useEffect, useEffectEvent, useState } from 'react';
import { createSightings, TICK_MS } from '../../../domain/proofs/sightings';
import { READS_ONE_CODE_AT_A_TIME } from '../../device/camera/camera';
import { useInFront } from '../../services/appState.service';

/** The codes in the camera's view. None leaves it while the app is out of sight. */
export default function useSightings(onTick) {
  const [sightings] = useState(() => createSightings({ oneCodeAtATime: READS_ONE_CODE_AT_A_TIME }));
  const inFront = useInFront();
  const tick = useEffectEvent(() => {
    sightings.tick();
    onTick(sightings);
  });

  useEffect(() => {
    if (!inFront) return undefined;
    const ticking = setInterval(() => tick(), TICK_MS);
    return () => clearInterval(ticking);
  }, [inFront]);

  return sightings;
}
