import { useState } from 'react';
import { middleOf } from '../../../components/places/geometry';
import { useHistory } from '../../../services/history.service';
import { useOwnPosition } from '../../../services/location.service';
import { useBoard } from '../../../stores/board';

/** Where History measures distance from: a driver's own place, or for a dispatcher the map or the work itself. */
export default function useOrigin(dispatching) {
  const { position } = useOwnPosition();
  const mapCentre = useBoard((board) => board.mapCentre);
  const latest = useHistory({}).data;
  // Taken once, so that a task that finishes meanwhile changes no distance.
  const [middle, setMiddle] = useState(null);
  if (!middle && latest?.length) setMiddle(middleOf(latest));

  if (!dispatching) return { origin: position };
  if (mapCentre) return { origin: mapCentre, originName: 'the centre of the board’s map' };
  return { origin: middle, originName: 'the middle of the latest tasks' };
}
