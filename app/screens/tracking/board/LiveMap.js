import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../../../domain/places/palette.js';
import { isActive, isOpen } from '../../../../domain/tasks/statuses.js';
import { allows } from '../../../../domain/tasks/transitions.js';
import { shorten } from '../../../../domain/text.js';
import { silenceReason } from '../../../../domain/tracking/freshness.js';
import { initialsOf } from '../../../components/ui/Avatar';
import IconButton from '../../../components/ui/IconButton';
import AreaPicker from '../../../components/places/AreaPicker';
import MapButtons from '../../../components/places/MapButtons';
import MapSurface, { canShowMap } from '../../../components/places/MapSurface';
import { createScene } from '../../../components/places/scene';
import { useMapCamera } from '../../../components/places/useMapCamera';
import useMarkerPress from '../../../components/places/useMarkerPress';
import { wayLines } from '../../../components/places/wayLines';
import { pinOf, placesOf } from '../../../components/rounds/roundDrawing';
import { useRoad } from '../../../services/directions.service';
import { useTask } from '../../../services/tasks.service';
import {
  requestFit,
  selectDriver,
  selectTask,
  setFollowing,
  setMapCentre,
  setTicked,
  useBoard,
} from '../../../stores/board';
import { usePositions } from '../../../stores/positions';
import { showToast } from '../../../stores/toasts';
import { useFocusedRound, useRoundsOnMap } from '../../rounds/builder/useRoundsOnMap';
import { formatAge } from './liveText';
import { useDriverPlace } from './useLive';

// A lone first task leaves room around it for its driver.
const OPENING_ZOOM = 14;
// Leaves room for the position's age in a map label.
const LONGEST_NAME = 20;

function markerOf(driver, row, now) {
  const stale = Boolean(silenceReason(row, now));
  return {
    id: driver.id,
    lat: row.lat,
    lng: row.lng,
    atMs: Date.parse(row.at),
    color: driver.color,
    initials: driver.initials,
    label: `${driver.shortName} · ${formatAge(row.at, now)}`,
    headingDeg: stale || row.speedKmh === 0 ? null : row.headingDeg,
    accuracyM: row.accuracyM,
    stale,
  };
}

const including = (items, extra) =>
  extra && !items.some(({ id }) => id === extra.id) ? [...items, extra] : items;

/** Positions go from the store straight to the scene, with no React render between. */
function useDriverMarkers(scene, drivers) {
  useEffect(() => {
    const named = drivers.map((driver) => ({
      ...driver,
      initials: initialsOf(driver.name),
      shortName: shorten(driver.name, LONGEST_NAME),
    }));
    function update({ rows, now }, before) {
      if (rows === before?.rows && now === before.now) return;
      const placed = named.filter(({ id }) => rows.get(id)?.at);
      scene.setDrivers(
        placed.map((driver) => markerOf(driver, rows.get(driver.id), now)),
        performance.now(),
      );
    }
    update(usePositions.getState());
    return usePositions.subscribe(update);
  }, [scene, drivers]);
}

/** Closes in on the driver once, then keeps pace with their marker at whatever zoom is chosen. */
function useFollowing(scene, camera, driverId) {
  useEffect(() => {
    let place = scene.glideOf(driverId)?.to;
    if (place) camera.centreOn(place);
    return scene.subscribe(() => {
      const glide = scene.glideOf(driverId);
      if (!glide || glide.to === place) return;
      place = glide.to;
      const glideMs = glide.endsAt - performance.now();
      camera.panTo(place, glideMs > 0 ? glideMs : undefined);
    });
  }, [scene, camera, driverId]);
}

/** The board's map. Only the dispatcher moves its view: by hand, by selecting, by following or by fitting. */
export default function LiveMap({ board, style, children }) {
  const [scene] = useState(createScene);
  const camera = useMapCamera();
  const settled = useRef(false);
  const [size, setSize] = useState({});
  const [drawing, setDrawing] = useState(false);
  const taskId = useBoard((state) => state.taskId);
  const roundId = useBoard((state) => state.roundId);
  const ticked = useBoard((state) => state.ticked);
  const following = useBoard((state) => state.following);
  const fitRequests = useBoard((state) => state.fitRequests);
  const picks = useBoard((state) => state.picks);

  const listed = board.allTasks.find(({ id }) => id === taskId);
  // The activity feed also opens tasks of other days.
  const unlisted = useTask(listed ? null : taskId).data;
  const task = listed ?? unlisted;
  const round = useFocusedRound(board, task);
  const holderId = task ? isOpen(task) && task.assigneeId : round?.driverId;
  const driver = board.selectedDriver ?? board.allDrivers.find(({ id }) => id === holderId);
  const driverId = driver?.id ?? null;
  const goal = task ?? board.selectedDriver?.current;
  const underWay = goal && isActive(goal) && goal.assigneeId === driverId;
  const locatable = usePositions(({ rows }) => Boolean(rows.get(driverId)?.at));
  const tasks = useMemo(() => including(board.tasks, goal), [board.tasks, goal]);
  const drivers = useMemo(() => including(board.drivers, driver), [board.drivers, driver]);

  useEffect(() => {
    const numbered = new Set(round?.stops.map(({ id }) => id));
    const others = tasks.filter(({ id }) => !numbered.has(id));
    scene.setPins(others.map((other) => ({ ...pinOf(other), ticked: ticked.has(other.id) })));
  }, [scene, tasks, round, ticked]);
  useRoundsOnMap(scene, board, round);
  // A selected driver's destination stands out too, or it could hide in a cluster or behind another pin.
  const pinId = underWay ? goal.id : taskId;
  useEffect(() => scene.select(pinId, driverId), [scene, pinId, driverId]);
  useDriverMarkers(scene, drivers);
  useFollowing(scene, camera, following ? driverId : null);
  const { road } = useRoad(useDriverPlace(underWay ? driverId : null), goal);
  useEffect(() => {
    scene.setRoute(underWay ? wayLines(driverId, pinOf(goal), road) : [], []);
  }, [scene, driverId, goal, underWay, road]);

  const revealSelection = useEffectEvent(() => {
    const { pickedOn } = useBoard.getState();
    const whereabouts = scene.glideOf(driverId)?.to;
    const place = task ?? whereabouts;
    if (!place || place.erasedAt || following || !pickedOn) return;
    settled.current = true;
    // Picked from a list, a task under way comes with its driver, and a driver with their task.
    const otherEnd = underWay && pickedOn === 'list' && (task ? whereabouts : goal);
    const places = otherEnd ? [place, otherEnd] : [place];
    if (!places.every(camera.shows)) camera.centreOn(...places);
  });
  useEffect(() => {
    revealSelection();
    // On a phone the panel that opens for a selection can cover it.
  }, [picks, task?.lat, task?.lng, size.width, size.height]);

  const revealRound = useEffectEvent(() => {
    if (!roundId || !round || taskId || !useBoard.getState().pickedOn) return;
    settled.current = true;
    camera.fit(placesOf(round));
  });
  useEffect(() => revealRound(), [picks, round?.id]);

  useEffect(() => {
    if (settled.current || !board.loaded || scene.places().length === 0) return;
    settled.current = true;
    camera.fit(scene.places(), OPENING_ZOOM);
  }, [scene, camera, board.loaded, tasks, drivers]);

  useEffect(() => {
    if (fitRequests > 0) camera.fit(scene.places().length > 0 ? scene.places() : camera.home());
  }, [scene, camera, fitRequests]);

  function choose({ kind, id }) {
    if (kind === 'driver') selectDriver(id, 'map');
    else selectTask(id, 'map', { keepDriver: board.byDistance || Boolean(roundId) });
  }
  const { onPress, memberList } = useMarkerPress(scene, camera, choose, () => setFollowing(false));

  function tickWithin(isInside) {
    const inside = board.tasks.filter((each) => allows(each, 'sendOut') && isInside(each));
    if (inside.length === 0) return showToast('No task in that area can be ticked.');
    setTicked(inside.map(({ id }) => id));
    setDrawing(false);
  }

  return (
    <View style={[canShowMap() && styles.map, style]}>
      <MapSurface
        scene={scene}
        label="Map of drivers and tasks"
        {...camera.surfaceProps}
        onViewChange={(view) => {
          camera.surfaceProps.onViewChange(view);
          // The view that an empty map starts with is no place to measure from.
          if (settled.current) setMapCentre(view);
        }}
        onResize={(layout) => {
          camera.surfaceProps.onResize(layout);
          if (layout.height > 0) setSize(layout);
        }}
        onPan={() => {
          settled.current = true;
          if (following) setFollowing(false);
        }}
        onPress={onPress}
      />
      {drawing && <AreaPicker camera={camera} size={size} hint="Draw round tasks" onPick={tickWithin} />}
      <MapButtons camera={camera} onFit={requestFit}>
        <IconButton
          variant={drawing ? 'accent' : 'circled'}
          icon="brush-outline"
          label={drawing ? 'Stop drawing' : 'Draw an area'}
          onPress={() => setDrawing(!drawing)}
        />
        {locatable && (
          <IconButton
            variant={following ? 'accent' : 'circled'}
            icon="locate"
            label={`${following ? 'Stop following' : 'Follow'} ${driver.name}`}
            onPress={() => setFollowing(!following)}
          />
        )}
      </MapButtons>
      {!drawing && children}
      {memberList}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: palette.land },
});
