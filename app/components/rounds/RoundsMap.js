import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoadsAlong } from '../../services/directions.service';
import MapButtons from '../places/MapButtons';
import MapSurface, { canShowMap } from '../places/MapSurface';
import { mapFrame } from '../places/TaskMap';
import { createScene } from '../places/scene';
import { useMapCamera } from '../places/useMapCamera';
import useMarkerPress from '../places/useMarkerPress';
import { initialsOf } from '../ui/Avatar';
import { roundColor } from './roundColors';
import { drawRounds, pinOf, placesOf, tourOf } from './roundDrawing';

const NONE = [];

const markerAt = ({ lat, lng, name }) => ({
  id: 'here',
  lat,
  lng,
  color: roundColor(0),
  initials: initialsOf(name),
  label: name,
});

/**
 * A map of `rounds`, as `drawRounds` takes them. The one with `selectedId` is numbered, as a lone one always is.
 * `loose` are tasks in none of them, and `here` is `{lat, lng, name}`, the reader's own place.
 * With a `height` it sits in a scrolling page; else it fills its parent.
 */
export default function RoundsMap(props) {
  const { rounds, loose = NONE, selectedId, selectedStopId, here, onPressStop, height, style } = props;
  const [scene] = useState(createScene);
  const camera = useMapCamera();
  const { onPress, memberList } = useMarkerPress(
    scene,
    camera,
    ({ kind, id }) => kind !== 'driver' && onPressStop?.(id),
  );
  const roads = useRoadsAlong(rounds.map(tourOf));
  const focused = rounds.length === 1 ? rounds[0] : rounds.find(({ id }) => id === selectedId);

  useEffect(() => {
    const colored = rounds.map((round, index) => ({
      ...round,
      color: round.color ?? roundColor(index),
      here,
    }));
    scene.setRounds({
      ...drawRounds(colored, roads, focused?.id),
      fadesOthers: Boolean(focused) && rounds.length > 1,
    });
    scene.setPins(
      [...rounds.flatMap((round) => (round === focused ? [] : round.stops)), ...loose].map(pinOf),
    );
    scene.setDrivers(here ? [markerAt(here)] : [], performance.now());
    scene.select(selectedStopId, null);
  }, [scene, rounds, loose, roads, focused, here, selectedStopId]);

  // Sorted, so that a new order alone leaves the view where it is.
  const places = (focused ? [focused] : rounds.length > 0 ? rounds : [{ stops: loose }]).flatMap(placesOf);
  const described = JSON.stringify(places.sort((a, b) => a.lat - b.lat || a.lng - b.lng));
  useEffect(() => {
    camera.fit(JSON.parse(described));
  }, [camera, described]);

  return (
    <View style={[mapFrame, canShowMap() && (height ? { height } : styles.fill), style]}>
      <MapSurface
        embedded={Boolean(height)}
        scene={scene}
        label={['Map of the tasks', 'Map of the round'][rounds.length] ?? 'Map of the rounds'}
        {...camera.surfaceProps}
        onPress={onPress}
      />
      <MapButtons camera={camera} onFit={() => camera.fit(scene.places())} />
      {memberList}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
