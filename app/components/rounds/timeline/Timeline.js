import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Animated, FlatList, Platform, StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../../constants/theme';
import { deskSizes } from '../../ui/deskSizes';
import Pinned from '../../ui/Pinned';
import useHandler from '../../ui/useHandler';
import useIsWide from '../../ui/useIsWide';
import LineName from './LineName';
import TimeAxis from './TimeAxis';
import Track from './Track';
import { scaleOf, spanOf } from './timeScale';

const SHAPE =
  deskSizes === sizes.byMouse
    ? { line: 30, block: 16, hourWidth: 84 }
    : { line: sizes.target, block: 28, hourWidth: 180 };
const NAME_WIDTH = { wide: 148, narrow: 104 };
// The axis, and room for a scroll bar.
const FRAME_HEIGHT = 34;
const WHOLLY = { itemVisiblePercentThreshold: 100 };

const layoutOfLine = (_lines, index) => ({ index, length: SHAPE.line, offset: index * SHAPE.line });

/**
 * A day as a line for each driver: the plan as a thin bar in its round's colour, and the stops as blocks beneath it.
 *
 * line: `{id, name, note?, summary?, tone?, rounds, stops}`; at least one has a round or a stop
 * round: `{id, color, startMs, endMs, overrunMs?, draft?}`
 * stop: `{id, roundId?, number?, title, status, fromMs, toMs, plan?: {fromMs, toMs}, late?, unsure?, movable?}`
 * `onMoveStop(stop, {lineId, roundId?, beforeId?})` hears of a drop. With no `mostHeight` it fills its parent.
 */
export default function Timeline({ lines, earliestMs, nowMs, zoom = 1, mostHeight, onPressLine, ...track }) {
  const nameWidth = useIsWide() ? NAME_WIDTH.wide : NAME_WIDTH.narrow;
  const [room, setRoom] = useState(0);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [across, down] = [useRef(null), useRef(null)];
  const span = useMemo(() => spanOf(lines, earliestMs), [lines, earliestMs]);
  const scale = scaleOf(span, { room, hourWidth: SHAPE.hourWidth, zoom });

  const moveStop = useHandler(track.onMoveStop);
  const handlers = {
    onPressRound: useHandler(track.onPressRound),
    onPressStop: useHandler(track.onPressStop),
    onMoveStop: track.onMoveStop && moveStop,
  };

  const { selectedRoundId, selectedStopId } = track;
  const isSelected = ({ id }) => id === selectedRoundId;
  const selectedLine = lines.find(({ rounds }) => rounds.some(isSelected));
  const viewable = useRef([]);
  const [noteViewable] = useState(
    () =>
      ({ viewableItems }) =>
        (viewable.current = viewableItems),
  );

  const revealLine = useEffectEvent(() => {
    if (selectedLine && !viewable.current.some(({ key }) => key === selectedLine.id))
      down.current.scrollToIndex({ index: lines.indexOf(selectedLine), viewPosition: 0.5 });
  });
  const isLaidOut = room > 0;
  useEffect(() => {
    if (isLaidOut) revealLine();
  }, [selectedRoundId, isLaidOut]);

  const revealNow = useEffectEvent(() => {
    if (nowMs) across.current.scrollTo({ x: Math.max(0, scale.xOf(nowMs) - room / 2), animated: false });
  });
  useEffect(() => revealNow(), [room, zoom, earliestMs]);

  const pinned = [styles.pinned, { width: nameWidth, transform: [{ translateX: scrollX }] }];
  const renderLine = ({ item: line }) => (
    <View style={[styles.line, line === selectedLine && styles.selected]}>
      <Animated.View style={[pinned, line === selectedLine && styles.selected]}>
        <LineName line={line} stacked={SHAPE.line >= sizes.target} onPress={onPressLine} />
      </Animated.View>
      <Track {...handlers} {...{ line, scale, nowMs, selectedStopId }} shape={SHAPE} />
    </View>
  );

  return (
    <Pinned
      role="group"
      aria-label="Timeline"
      style={
        mostHeight ? { height: Math.min(mostHeight, FRAME_HEIGHT + lines.length * SHAPE.line) } : styles.fill
      }
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width - nameWidth)}
    >
      <Animated.ScrollView
        ref={across}
        horizontal
        bounces={false}
        scrollEventThrottle={1}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
          useNativeDriver: Platform.OS !== 'web',
        })}
      >
        <View style={{ width: nameWidth + scale.width }}>
          <View style={styles.head}>
            <Animated.View style={pinned} />
            <TimeAxis scale={scale} nowMs={nowMs} />
          </View>
          <FlatList
            ref={down}
            data={lines}
            renderItem={renderLine}
            getItemLayout={layoutOfLine}
            windowSize={3}
            viewabilityConfig={WHOLLY}
            onViewableItemsChanged={noteViewable}
            style={styles.fill}
          />
        </View>
      </Animated.ScrollView>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  line: { height: SHAPE.line, flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.card },
  pinned: { zIndex: 1, borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.page },
  selected: { backgroundColor: colors.panel },
});
