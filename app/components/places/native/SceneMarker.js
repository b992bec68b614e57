import { memo, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { statusLooks } from '../../../constants/theme';
import { FADED, clusterLabel } from '../markerShapes';
import { Halo, PIN_HEIGHT, bodyOf, headingStep } from './markerBodies';

// `pinColor` keeps only the hue, which would turn grey red.
const PIN_IMAGES = {
  [statusLooks.assigned.color]: require('./pins/grey.png'),
  [statusLooks.accepted.color]: require('./pins/blue.png'),
  [statusLooks.in_progress.color]: require('./pins/amber.png'),
  [statusLooks.completed.color]: require('./pins/green.png'),
  [statusLooks.failed.color]: require('./pins/red.png'),
};
const PLAIN_PIN = require('./pins/white.png');
const CENTRE = { x: 0.5, y: 0.5 };
const FOOT = { x: 0.5, y: 1 };
const LAYERS = [
  'pin',
  'pinCluster',
  'depot',
  'stop',
  'driverCluster',
  'driver',
  'numbered',
  'numberedCluster',
];
const DRAWN_WITHIN_MS = 300;

export const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
export const placeOf = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

/** The map turns a marker's views into a bitmap once, so a marker that looks different needs a new key. */
export const markerKey = (item) =>
  [
    item.kind,
    item.id,
    item.color,
    item.initials,
    item.stale,
    item.selected,
    item.shares,
    item.ticked,
    item.members ? clusterLabel(item) : item.number,
    headingStep(item),
  ].join();

/** Watching a marker's views costs every frame, so it lasts only until they have surely been drawn. */
function ViewMarker(marker) {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), DRAWN_WITHIN_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Marker {...marker} tracksViewChanges={!drawn} />;
}

function spokenName({ members, of, number, label }) {
  if (members) return `${members.length} ${of === 'driver' ? 'drivers' : 'tasks'}`;
  return number ? `Stop ${number}, ${label}` : label;
}

function SceneMarker({ item, onGoogle, onPress, onMove }) {
  const body = bodyOf(item);
  const standing = ['pin', 'numbered'].includes(item.of ?? item.kind);
  const shared = {
    coordinate: coordinateOf(item),
    anchor: standing ? FOOT : CENTRE,
    // Apple's map takes an offset where Google's takes the anchor.
    centerOffset: { x: 0, y: standing ? -PIN_HEIGHT / 2 : 0 },
    zIndex: LAYERS.indexOf(item.kind) + (item.selected ? 11 : 1),
    opacity: item.faded ? FADED : 1,
    tracksViewChanges: false,
    stopPropagation: true,
    accessibilityLabel: spokenName(item),
    onPress: () => item.kind !== 'stop' && onPress(item, item),
  };
  if (body) return <ViewMarker {...shared}>{body}</ViewMarker>;
  const picture = PIN_IMAGES[item.color] ?? PLAIN_PIN;
  // Google's map on iOS loads an `image` into a view, which starts empty and is not watched. Apple's has no `icon`.
  const look = onGoogle && Platform.OS === 'ios' ? { icon: picture } : { image: picture };
  return (
    <>
      {item.selected && (
        <ViewMarker
          {...shared}
          accessibilityLabel={undefined}
          anchor={CENTRE}
          centerOffset={{ x: 0, y: 0 }}
          zIndex={0}
        >
          <Halo />
        </ViewMarker>
      )}
      <Marker
        {...shared}
        {...look}
        draggable={Boolean(onMove)}
        onDragEnd={({ nativeEvent }) => onMove(placeOf(nativeEvent.coordinate))}
      />
    </>
  );
}

export default memo(
  SceneMarker,
  (a, b) =>
    !a.item.members &&
    ['lat', 'lng', 'label', 'faded'].every((field) => a.item[field] === b.item[field]) &&
    a.onMove === b.onMove &&
    a.onPress === b.onPress,
);
