import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../../domain/places/palette.js';
import { colors, radii } from '../../constants/theme';
import MapButtons from './MapButtons';
import MapSurface, { canShowMap } from './MapSurface';
import { createScene } from './scene';
import { useMapCamera } from './useMapCamera';
import { wayLines } from './wayLines';

/**
 * A small map of `pins`, each `{id, lat, lng, color, label}`. With `onMovePin({lat, lng})` the first pin
 * can be dragged, and a tap on the map places it. `way` is a `driver`'s marker with their `road` to the first pin.
 */
export default function TaskMap({ pins, way, onMovePin, height = 200, style }) {
  const [scene] = useState(createScene);
  const camera = useMapCamera();
  const [dragged, setDragged] = useState(null);
  const placedByHand = useRef(false);
  // Callers build the list afresh at every render.
  const described = JSON.stringify(pins);
  const places = JSON.stringify(pins.map(({ lat, lng }) => ({ lat, lng })));
  const steadyPins = useMemo(() => JSON.parse(described), [described]);

  useEffect(() => {
    scene.setPins(steadyPins.map((pin, index) => (index === 0 ? { ...pin, ...dragged } : pin)));
  }, [scene, steadyPins, dragged]);

  useEffect(() => {
    scene.setDrivers(way ? [way.driver] : [], performance.now());
    scene.setRoute(way ? wayLines(way.driver.id, steadyPins[0], way.road) : [], []);
  }, [scene, steadyPins, way]);

  // The view closes in each time that the road left has halved, and is the user's in between.
  const wayScale = way ? Math.floor(Math.log2(way.road.distanceKm)) : null;
  useEffect(() => {
    // A pin that was just put down stays under the finger; a new address brings the map to it.
    if (!placedByHand.current) camera.fit(wayScale === null ? JSON.parse(places) : scene.places());
    placedByHand.current = false;
  }, [scene, camera, places, wayScale]);

  function place(position) {
    setDragged(null);
    placedByHand.current = true;
    onMovePin(position);
  }

  return (
    <View style={[mapFrame, canShowMap() && { height }, style]}>
      <MapSurface
        embedded
        scene={scene}
        label={['Map', ...pins.map((pin) => pin.label)].filter(Boolean).join(': ')}
        {...camera.surfaceProps}
        onPress={(item, position) => !item && onMovePin && place(position)}
        {...(onMovePin && { draggablePin: steadyPins[0], onDragPin: setDragged, onMovePin: place })}
      />
      <MapButtons camera={camera} />
    </View>
  );
}

export const { mapFrame } = StyleSheet.create({
  mapFrame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: palette.land,
  },
});
