import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Polygon } from 'react-native-svg';
import { colors, radii, sizes, space } from '../../constants/theme';
import Button from '../ui/Button';
import Pinned from '../ui/Pinned';
import Row from '../ui/Row';
import Text from '../ui/Text';
import { areaOf, isInArea } from './drawnArea';

/** Lies over a map while an area is drawn on it, by mouse or finger. `onPick` gets a test of whether a place is in it. */
export default function AreaPicker({ camera, size, hint, onPick }) {
  // Points come faster than renders, and the gesture's end must have them all.
  const [stroke] = useState([]);
  const [area, setArea] = useState([]);
  const pick = (corners) => onPick((place) => isInArea(camera.pixelOf(place), corners));

  function extend({ x, y }) {
    stroke.push({ x, y });
    setArea(areaOf([...stroke]));
  }

  const drawing = Gesture.Pan()
    .withTestId('area')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(2)
    .onBegin(extend)
    .onUpdate(extend)
    .onEnd((_event, finished) => finished && pick(areaOf(stroke)))
    .onFinalize(() => {
      stroke.splice(0);
      setArea([]);
    });

  const wholeView = [
    { x: 0, y: 0 },
    { x: size.width, y: size.height },
  ];
  return (
    <>
      <GestureDetector gesture={drawing}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" style={styles.sheet}>
            {area.length > 0 && (
              <Polygon
                points={area.map(({ x, y }) => `${x},${y}`).join(' ')}
                fill={colors.disc}
                stroke={colors.text}
                strokeWidth={2}
                strokeDasharray="6 4"
                strokeLinejoin="round"
              />
            )}
          </Svg>
        </View>
      </GestureDetector>
      <View style={styles.top}>
        <Pinned as={Row} gap={0} style={styles.hint}>
          <Text role="status" style={styles.words}>
            {hint}
          </Text>
          <Button compact variant="link" title="All in view" onPress={() => pick(areaOf(wholeView))} />
        </Pinned>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sheet: Platform.select({ web: { cursor: 'crosshair' }, default: { pointerEvents: 'none' } }),
  top: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    right: 2 * sizes.target + space.md,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  hint: {
    maxWidth: '100%',
    paddingLeft: space.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  words: { flexShrink: 1 },
});
