import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { distanceKm } from '../../../../domain/places/distance';
import { tourOf } from '../../../components/rounds/roundDrawing';
import RoundsMap from '../../../components/rounds/RoundsMap';
import Pinned from '../../../components/ui/Pinned';
import { space } from '../../../constants/theme';
import { useRoadsAlong } from '../../../services/directions.service';
import { useOwnPosition } from '../../../services/location.service';
import { useMe } from '../../../services/me.service';
import StopRow from './StopRow';

function drawnRound(stops) {
  const { id = 'other', start, end } = stops[0].round ?? {};
  const numbered = stops.map(({ task, number }, index) => ({ ...task, number: number ?? index + 1 }));
  return {
    id,
    start,
    end,
    stops: numbered.sort((a, b) => a.number - b.number),
  };
}

/** Keeps a day's roads on the device, for a map that is first opened in a dead zone. */
export function RoadKeeper({ day: { rounds, stops } }) {
  useRoadsAlong(rounds.map((round) => tourOf(drawnRound(stops.filter((stop) => stop.round === round)))));
  return null;
}

/** One round on the map, above the stop that was tapped or else the next. */
export default function StopsMap({ stops }) {
  const [tappedId, setTappedId] = useState(null);
  const { position } = useOwnPosition();
  const name = useMe().data?.displayName;
  const shown = stops.find(({ id }) => id === tappedId) ?? stops[0];
  const here = useMemo(() => position && { lat: position.lat, lng: position.lng, name }, [position, name]);
  const rounds = useMemo(() => [drawnRound(stops)], [stops]);
  return (
    <Pinned style={styles.pane}>
      <RoundsMap rounds={rounds} here={here} selectedStopId={shown.id} onPressStop={setTappedId} />
      <StopRow stop={shown} distanceKm={position ? distanceKm(position, shown.task) : null} />
    </Pinned>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: space.xs, paddingHorizontal: space.gutter },
});
