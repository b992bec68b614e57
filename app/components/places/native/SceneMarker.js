import { memo, useEffect, useState } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { colors, fonts, statusLooks } from '../../../constants/theme';
import { clusterLabel } from '../clusters';
import { palette } from '../palette';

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
const LAYERS = { pin: 1, pinCluster: 2, stop: 3, driverCluster: 4, driver: 5 };
const PIN_HEIGHT = 38;
const DRAWN_WITHIN_MS = 300;

export const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
export const placeOf = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

const headingStep = ({ headingDeg }) => (headingDeg == null ? null : Math.round(headingDeg / 15) * 15);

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
    headingStep(item),
  ].join();

const Caption = ({ color = palette.paper, children }) => (
  <Text allowFontScaling={false} style={[styles.caption, { color }]}>
    {children}
  </Text>
);

function Driver({ item }) {
  const heading = headingStep(item);
  const look = item.stale
    ? { backgroundColor: palette.cluster, borderColor: item.color, borderStyle: 'dashed' }
    : { backgroundColor: item.color, borderColor: item.selected ? palette.paper : palette.ink };
  return (
    <View collapsable={false} style={styles.driver}>
      {heading !== null && (
        <View style={[styles.heading, { transform: [{ rotate: `${heading}deg` }] }]}>
          <View style={[styles.arrow, { borderBottomColor: item.color }]} />
        </View>
      )}
      <View style={[styles.disc, item.selected && styles.selectedDisc, look]}>
        <Caption color={item.stale ? palette.paper : palette.ink}>{item.initials}</Caption>
      </View>
    </View>
  );
}

function Cluster({ item }) {
  return (
    <View collapsable={false} style={[styles.cluster, item.of === 'driver' && styles.driverCluster]}>
      <Caption>{clusterLabel(item)}</Caption>
      <View style={styles.shares}>
        {item.shares.map(([color, count]) => (
          <View key={color} style={{ flex: count, backgroundColor: color }} />
        ))}
      </View>
    </View>
  );
}

const Stop = ({ item }) => (
  <View collapsable={false} style={styles.stop}>
    <Caption color={palette.ink}>{item.label}</Caption>
  </View>
);

const BODIES = { driver: Driver, driverCluster: Cluster, pinCluster: Cluster, stop: Stop };

/** Watching a marker's views costs every frame, so it lasts only until they have surely been drawn. */
function ViewMarker(marker) {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), DRAWN_WITHIN_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Marker {...marker} tracksViewChanges={!drawn} />;
}

function SceneMarker({ item, onGoogle, onPress, onMove }) {
  const Body = BODIES[item.kind];
  const standing = item.kind.startsWith('pin');
  const shared = {
    coordinate: coordinateOf(item),
    anchor: standing ? FOOT : CENTRE,
    // Apple's map takes an offset where Google's takes the anchor.
    centerOffset: { x: 0, y: standing ? -PIN_HEIGHT / 2 : 0 },
    zIndex: LAYERS[item.kind] + (item.selected ? 10 : 0),
    tracksViewChanges: false,
    stopPropagation: true,
    accessibilityLabel: item.members
      ? `${item.members.length} ${item.of === 'pin' ? 'tasks' : 'drivers'}`
      : item.label,
    onPress: () => item.kind !== 'stop' && onPress(item, item),
  };
  if (Body) {
    return (
      <ViewMarker {...shared}>
        <Body item={item} />
      </ViewMarker>
    );
  }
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
          <View collapsable={false} style={styles.halo} />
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
    ['lat', 'lng', 'label'].every((field) => a.item[field] === b.item[field]) &&
    a.onMove === b.onMove &&
    a.onPress === b.onPress,
);

const centred = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  caption: { fontFamily: fonts.bold, fontSize: 12 },
  driver: { ...centred, width: 56, height: 56 },
  heading: { position: 'absolute', inset: 0, alignItems: 'center' },
  arrow: {
    borderLeftWidth: 9,
    borderRightWidth: 9,
    borderBottomWidth: 14,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
  disc: { ...centred, width: 32, height: 32, borderRadius: 19, borderWidth: 2 },
  selectedDisc: { width: 38, height: 38 },
  cluster: {
    ...centred,
    width: 38,
    height: 34,
    gap: 2,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.cluster,
  },
  driverCluster: { width: 44, height: 44, borderRadius: 22, borderWidth: 2, borderColor: palette.paper },
  shares: { flexDirection: 'row', width: 24, height: 4 },
  stop: { ...centred, width: 22, height: 22, borderRadius: 11, backgroundColor: palette.paper },
  halo: { width: 28, height: 28, borderRadius: 14, borderWidth: 3, borderColor: colors.text },
});
