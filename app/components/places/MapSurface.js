import Constants from 'expo-constants';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, PROVIDER_GOOGLE, Polyline } from 'react-native-maps';
import MapNotice from './MapNotice';
import { WHOLE_WORLD, boundsOf, metresPerPixel, splitAtMeridian, zoomOfSpan } from './geometry';
import { lineWidthOf } from './markerShapes';
import SceneMarker, { coordinateOf, markerKey, placeOf } from './native/SceneMarker';
import { darkStyle } from './native/darkStyle';

// Markers are prepared this far beyond the edges, since the region is reported only when a pan ends.
const MARGIN = 160;
const GLIDE_STEP_MS = 50;
const MOVE_MS = 350;
const DOTS = [2, 10];

const hasGoogleKey = () => Boolean(Constants.expoConfig?.extra?.googleMaps?.[Platform.OS]);

/** With no key iOS shows its own map, while mounting one would crash Android. */
export const canShowMap = () => hasGoogleKey() || Platform.OS === 'ios';

function regionOf(view, size) {
  const [west, south, east, north] = boundsOf(view, size);
  return { ...coordinateOf(view), latitudeDelta: north - south, longitudeDelta: Math.min(east - west, 300) };
}

// Google's map on iOS measures dashes in metres, and makes an object of each.
function dotsAt(view) {
  if (Platform.OS !== 'ios' || !hasGoogleKey()) return DOTS;
  return DOTS.map((points) => points * Math.max(1, metresPerPixel(view)));
}

function useFrame(scene, view, size) {
  const [frame, setFrame] = useState({ items: [], lines: [] });
  useEffect(() => {
    if (!size) return undefined;
    let timer;
    function draw() {
      const next = scene.frame(boundsOf(view, size, MARGIN), view.zoom, performance.now());
      setFrame(next);
      clearTimeout(timer);
      if (next.redrawInMs !== null) timer = setTimeout(draw, next.redrawInMs || GLIDE_STEP_MS);
    }
    const unsubscribe = scene.subscribe(draw);
    draw();
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [scene, view, size]);
  return frame;
}

function PhoneMap({
  scene,
  label,
  embedded,
  onReady,
  onResize,
  onViewChange,
  onPan,
  onPress,
  draggablePin,
  onMovePin,
}) {
  const map = useRef(null);
  const latest = useRef({});
  const [size, setSize] = useState(null);
  const [view, setView] = useState(WHOLE_WORLD);
  const { items, lines } = useFrame(scene, view, size);
  const measured = items.find((item) => item.selected && item.accuracyM);
  const movable = !embedded || Boolean(onMovePin);

  useEffect(() => {
    latest.current.onPress = onPress;
  });
  const press = useCallback((item, place) => latest.current.onPress(item, place), []);

  function show(next, glideMs) {
    setView(next);
    if (glideMs) map.current?.animateCamera({ center: coordinateOf(next) }, { duration: glideMs });
    else map.current?.animateToRegion(regionOf(next, latest.current.size), glideMs ?? MOVE_MS);
  }

  function measure({ nativeEvent: { layout } }) {
    latest.current.size = layout;
    if (layout.width > 0) setSize(layout);
    onResize(layout);
  }

  function settle(region) {
    // A map that a panel has squeezed to nothing has no region worth keeping.
    if (!size?.height || !(region.longitudeDelta > 0)) return;
    const next = { ...placeOf(region), zoom: zoomOfSpan(region.longitudeDelta, size.width) };
    setView(next);
    onViewChange(next);
  }

  return (
    <View style={StyleSheet.absoluteFill} aria-label={label} onLayout={measure}>
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        provider={hasGoogleKey() ? PROVIDER_GOOGLE : undefined}
        customMapStyle={darkStyle}
        userInterfaceStyle="dark"
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        scrollEnabled={movable}
        onMapReady={() => onReady({ show })}
        onRegionChangeComplete={settle}
        onPanDrag={onPan}
        onPress={({ nativeEvent }) =>
          nativeEvent.action !== 'marker-press' && press(null, placeOf(nativeEvent.coordinate))
        }
      >
        {lines.flatMap((line, layer) =>
          splitAtMeridian(line.points).map((piece, index) => (
            <Polyline
              key={`${line.id} ${index}`}
              coordinates={piece.map(coordinateOf)}
              zIndex={layer}
              strokeColor={line.color}
              strokeWidth={lineWidthOf(line)}
              lineDashPattern={line.dashed ? dotsAt(view) : undefined}
            />
          )),
        )}
        {measured && (
          <Circle
            center={coordinateOf(measured)}
            radius={measured.accuracyM}
            fillColor={`${measured.color}2E`}
            strokeColor="transparent"
          />
        )}
        {items.map((item) => (
          <SceneMarker
            key={markerKey(item)}
            item={item}
            onGoogle={hasGoogleKey()}
            onPress={press}
            onMove={item.id === draggablePin?.id ? onMovePin : undefined}
          />
        ))}
      </MapView>
    </View>
  );
}

/** Draws a scene. `onPress(item | null, place)`; with `onMovePin(place)` the `draggablePin` can be dragged. */
export default function MapSurface(props) {
  if (canShowMap()) return <PhoneMap {...props} />;
  return (
    <MapNotice title="No map in this build" hint="The Android app needs a Google Maps key to draw one." />
  );
}
