import { StyleSheet, Text, View } from 'react-native';
import { palette } from '../../../../domain/places/palette.js';
import { colors, fonts, radii } from '../../../constants/theme';
import Icon from '../../ui/Icon';
import { CAPSULE, arrowShift, clusterLabel } from '../markerShapes';

export const PIN_HEIGHT = 38;

export const headingStep = ({ headingDeg }) => (headingDeg == null ? null : Math.round(headingDeg / 15) * 15);

const Caption = ({ color = palette.ink, children }) => (
  <Text allowFontScaling={false} style={[styles.caption, { color }]}>
    {children}
  </Text>
);

const Tick = () => (
  <View style={styles.tick}>
    <Icon name="checkmark-sharp" size={12} color={palette.ink} />
  </View>
);

function Driver({ item }) {
  const heading = headingStep(item);
  const ink = item.stale ? palette.paper : palette.ink;
  const turned = { transform: [{ translateX: arrowShift(heading) }, { rotate: `${heading}deg` }] };
  return (
    <View collapsable={false} style={styles.driver}>
      {heading !== null && (
        <View style={[styles.heading, turned]}>
          <View style={[styles.arrow, { borderBottomColor: item.color }]} />
        </View>
      )}
      <View
        style={[
          styles.capsule,
          item.selected && styles.selectedCapsule,
          item.stale && styles.stale,
          { borderColor: item.color },
        ]}
      >
        <Icon name="car" size={13} color={ink} />
        <Caption color={ink}>{item.initials}</Caption>
      </View>
    </View>
  );
}

const Shares = ({ shares }) => (
  <View style={styles.shares}>
    {shares.map(([color, count]) => (
      <View key={color} style={{ flex: count, backgroundColor: color }} />
    ))}
  </View>
);

const DriverCluster = ({ item }) => (
  <View collapsable={false} style={styles.driverCluster}>
    <Icon name="car" size={14} color={palette.ink} />
    <Caption>{clusterLabel(item)}</Caption>
    <Shares shares={item.shares} />
  </View>
);

const PinCluster = ({ item }) => (
  <View collapsable={false} style={styles.standing}>
    <View style={[styles.cluster, (item.ticked || item.of === 'numbered') && styles.outlined]}>
      <Caption color={palette.paper}>{clusterLabel(item)}</Caption>
      <Shares shares={item.shares} />
    </View>
    {item.ticked && <Tick />}
  </View>
);

const Pin = ({ item }) => (
  <View collapsable={false} style={styles.standing}>
    <View style={[styles.head, item.selected && styles.outlined, { backgroundColor: item.color }]}>
      <Caption>{item.number}</Caption>
    </View>
    <View style={[styles.point, { borderTopColor: item.color }]} />
    {item.ticked && <Tick />}
  </View>
);

const Depot = () => (
  <View collapsable={false} style={[styles.depot, styles.outlined]}>
    <Icon name="home" size={15} />
  </View>
);

const Stop = ({ item }) => (
  <View collapsable={false} style={styles.stop}>
    <Caption>{item.label}</Caption>
  </View>
);

export const Halo = () => <View collapsable={false} style={styles.halo} />;

const BODIES = {
  driver: Driver,
  driverCluster: DriverCluster,
  pin: Pin,
  pinCluster: PinCluster,
  numbered: Pin,
  numberedCluster: PinCluster,
  depot: Depot,
  stop: Stop,
};

/** The views that make a marker. A plain pin has none: a picture is cheaper, and a map holds hundreds. */
export function bodyOf(item) {
  const Body = BODIES[item.kind];
  return item.kind === 'pin' && !item.ticked ? null : <Body item={item} />;
}

const centred = { alignItems: 'center', justifyContent: 'center' };
const triangle = (halfWidth) => ({
  borderLeftWidth: halfWidth,
  borderRightWidth: halfWidth,
  borderLeftColor: 'transparent',
  borderRightColor: 'transparent',
});

const styles = StyleSheet.create({
  caption: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 15 },
  outlined: { borderWidth: 2, borderColor: palette.paper },
  driver: { ...centred, width: 84, height: 56 },
  heading: { position: 'absolute', inset: 0, alignItems: 'center' },
  arrow: { ...triangle(9), borderBottomWidth: 16 },
  capsule: {
    ...centred,
    minWidth: CAPSULE.width,
    minHeight: CAPSULE.height + 2,
    paddingHorizontal: 3,
    flexDirection: 'row',
    gap: 2,
    borderRadius: radii.round,
    borderWidth: 3,
    backgroundColor: palette.paper,
  },
  selectedCapsule: { minWidth: CAPSULE.width + 10, minHeight: CAPSULE.height + 10 },
  stale: { backgroundColor: palette.cluster, borderWidth: 2, borderStyle: 'dashed' },
  driverCluster: { ...centred, width: 44, height: 44, borderRadius: 22, backgroundColor: palette.paper },
  standing: { height: PIN_HEIGHT, alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: 5 },
  cluster: {
    ...centred,
    minWidth: 38,
    height: 34,
    gap: 2,
    paddingHorizontal: 4,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.cluster,
  },
  shares: { flexDirection: 'row', width: 22, height: 4 },
  head: { ...centred, minWidth: 28, height: 28, borderRadius: 14, borderWidth: 2, borderColor: palette.ink },
  point: { ...triangle(7), borderTopWidth: 11, marginTop: -4 },
  tick: {
    ...centred,
    position: 'absolute',
    top: 0,
    right: 0,
    width: 14,
    height: 14,
    borderRadius: 7,
    backgroundColor: palette.paper,
  },
  depot: { ...centred, width: 28, height: 28, borderRadius: 6, backgroundColor: colors.panel },
  stop: { ...centred, width: 22, height: 22, borderRadius: 11, backgroundColor: palette.paper },
  halo: { width: 28, height: 28, borderRadius: 14, borderWidth: 3, borderColor: colors.text },
});
