import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../../../domain/places/palette.js';
import { initialsOf } from '../../../components/ui/Avatar';
import MapButtons from '../../../components/places/MapButtons';
import MapSurface, { canShowMap } from '../../../components/places/MapSurface';
import { createScene } from '../../../components/places/scene';
import { useMapCamera } from '../../../components/places/useMapCamera';
import { pinOf } from '../../../components/rounds/roundDrawing';
import { colors, statusLooks } from '../../../constants/theme';
import { statusesAt, whereAt } from './replay';

function wholeRoute({ stretches, gaps }) {
  const lineAcross = (index) => ({
    id: `gap ${index}`,
    points: [stretches[index].at(-1), stretches[index + 1][0]],
    color: colors.danger,
    dashed: true,
  });
  return [
    ...stretches.map((points, index) => ({ id: `ahead ${index}`, points, color: palette.routeAhead })),
    ...gaps.flatMap((gap, index) => (gap.break ? [] : lineAcross(index))),
  ];
}

function routeBehind({ stretches }, atMs, place) {
  return stretches
    .filter(([first]) => first.atMs <= atMs)
    .map((stretch, index) => ({
      id: `behind ${index}`,
      points: stretch.at(-1).atMs <= atMs ? stretch : [...stretch.filter((fix) => fix.atMs <= atMs), place],
      color: colors.accent,
    }));
}

/** A trail as it stood at `atMs`: amber behind the driver, grey ahead, dotted red across a silence, and nothing across a break. */
export default function TrailMap({ replay, tasks, name, atMs, style }) {
  const [scene] = useState(createScene);
  const camera = useMapCamera();
  const fitted = useRef(false);
  const route = useMemo(() => wholeRoute(replay), [replay]);

  useEffect(() => {
    const place = whereAt(replay, atMs);
    const statuses = statusesAt(replay, tasks, atMs);
    const held = [...statuses.values()];
    const { color } =
      statusLooks[['in_progress', 'accepted'].find((status) => held.includes(status)) ?? 'assigned'];
    const marker = place && {
      ...place,
      id: 'driver',
      atMs: undefined,
      color,
      initials: initialsOf(name),
      stale: Boolean(place.inGap),
    };
    scene.setRoute([...route, ...routeBehind(replay, atMs, place)], replay.stops);
    scene.setPins(tasks.map((task) => pinOf({ ...task, status: statuses.get(task.id) ?? 'assigned' })));
    scene.setDrivers(marker ? [marker] : [], performance.now());
    scene.select(null, 'driver');
  }, [scene, replay, route, tasks, name, atMs]);

  useEffect(() => {
    const place = whereAt(replay, atMs);
    if (!fitted.current) camera.fit([...replay.fixes, ...tasks.filter((task) => !task.erasedAt)]);
    else if (place && atMs < replay.endMs && !camera.shows(place)) camera.centreOn(place);
    fitted.current = true;
  }, [camera, replay, tasks, atMs]);

  return (
    <View style={[canShowMap() && styles.map, style]}>
      <MapSurface
        scene={scene}
        label={`Trail of ${name}`}
        {...camera.surfaceProps}
        onPress={(item) => item?.members && camera.openCluster(item)}
      />
      <MapButtons camera={camera} onFit={() => camera.fit(scene.places())} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: palette.land },
});
