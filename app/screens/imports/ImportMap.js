import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapButtons from '../../components/places/MapButtons';
import MapSurface, { canShowMap } from '../../components/places/MapSurface';
import { mapFrame } from '../../components/places/TaskMap';
import { createScene } from '../../components/places/scene';
import { useMapCamera } from '../../components/places/useMapCamera';
import useMarkerPress from '../../components/places/useMarkerPress';
import IconButton from '../../components/ui/IconButton';
import { rowName, standingOf } from './importWords';

export const hasPin = ({ task }) => typeof task?.lat === 'number';

const pinOf = (row, { lat, lng } = row.task) => ({
  id: row.id,
  line: row.line,
  lat,
  lng,
  isSure: row.state === 'ready',
  color: standingOf(row).look.color,
  label: rowName(row),
  detail: row.task.address,
});

/**
 * The pins of the `rows`, in the colours of their states. The pin of the `draft`'s row can be dragged, or put down with
 * a tap. With a `height` it sits in a scrolling page; else it fills its parent.
 */
export default function ImportMap({ rows, draft, height }) {
  const { row, pin, openedBy } = draft;
  const [scene] = useState(createScene);
  const camera = useMapCamera();
  const { onPress, memberList } = useMarkerPress(scene, camera, (chosen) => draft.open(chosen, 'map'));
  const pins = useMemo(
    () => rows.filter((each) => each.state !== 'skipped' && hasPin(each)).map((each) => pinOf(each)),
    [rows],
  );
  const own = useMemo(() => (row?.task && (pin || hasPin(row)) ? pinOf(row, pin) : null), [row, pin]);
  const movable = Boolean(row?.task) && draft.isMendable;

  useEffect(() => {
    scene.setPins(own ? [...pins, own] : pins);
    scene.select(own?.id, null);
  }, [scene, pins, own]);

  const showDragged = (place) => scene.setPins([...pins, { ...own, ...place }], { onlyMoved: true });

  // One pin in another country would shrink the rest to a dot.
  const showRest = useEffectEvent(() => {
    const sure = pins.filter(({ isSure }) => isSure);
    camera.fit(sure.length > 0 ? sure : pins);
  });
  const follow = useEffectEvent(() => {
    if (!own) showRest();
    else if (!camera.shows(own) || !(pin || openedBy === 'map')) camera.centreOn(own);
  });
  const isEmpty = pins.length === 0;
  useEffect(() => {
    follow();
  }, [isEmpty, own?.id, own?.lat, own?.lng]);

  return (
    <View style={[mapFrame, canShowMap() && (height ? { height } : styles.fill)]}>
      <MapSurface
        embedded={Boolean(height)}
        scene={scene}
        label="Map of the orders"
        {...camera.surfaceProps}
        onPress={(item, place) => (!item && movable ? draft.placePin(place) : onPress(item))}
        {...(movable && { draggablePin: own, onDragPin: showDragged, onMovePin: draft.placePin })}
      />
      <MapButtons camera={camera}>
        <IconButton
          variant="circled"
          icon="scan-outline"
          label="Fit all"
          onPress={() => camera.fit(scene.places())}
        />
      </MapButtons>
      {memberList}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
