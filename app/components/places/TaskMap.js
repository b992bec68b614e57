import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import MapButtons from './MapButtons';
import MapSurface, { canShowMap } from './MapSurface';
import { palette } from './palette';
import { createScene } from './scene';
import { useMapCamera } from './useMapCamera';

/**
 * A small map of `pins`, each `{id, lat, lng, color, label}`. With `onMovePin({lat, lng})` the first pin
 * can be dragged, and a tap on the map places it.
 */
export default function TaskMap({ pins, onMovePin, height = 200, style }) {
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
    // A pin that was just put down stays under the finger; a new address brings the map to it.
    if (!placedByHand.current) camera.fit(JSON.parse(places));
    placedByHand.current = false;
  }, [camera, places]);

  function place(position) {
    setDragged(null);
    placedByHand.current = true;
    onMovePin(position);
  }

  return (
    <View style={[styles.frame, canShowMap() && { height }, style]}>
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

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: palette.land,
  },
});
