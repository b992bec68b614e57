import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../constants/theme';
import { formatClock } from '../../tasks/formatting';
import Touchable from '../../ui/Touchable';
import useDragging from '../../ui/useDragging';
import PlanLane from './PlanLane';
import StopBlock from './StopBlock';
import { blocksOf, landingAt } from './timeScale';

const UNDER_BLOCKS = 4;

/** One driver's part of the timeline. */
function Track(props) {
  const { line, scale, shape, nowMs, selectedStopId, onPressRound, onPressStop, onMoveStop } = props;
  const { rounds } = line;
  const { xOf } = scale;
  const blocks = blocksOf(line.stops, scale, shape.block);
  const blockTop = shape.line - shape.block - UNDER_BLOCKS;
  const { ref, spot } = useDragging({
    spotAt: ({ x }) => ({ lineId: line.id, ...landingAt(x, { rounds, blocks }, scale) }),
    onDrop: onMoveStop,
  });

  return (
    <View ref={ref} testID={`track of ${line.name}`} style={[styles.track, { width: scale.width }]}>
      <PlanLane {...{ rounds, blocks, scale, blockTop }} height={shape.line} />
      {rounds.map(({ id, startMs, endMs, overrunMs = 0, draft }) => (
        <Touchable
          key={id}
          aria-label={`${draft ? 'Draft round' : 'Round'} of ${line.name}, ${formatClock(startMs)} to ${formatClock(endMs)}`}
          onPress={() => onPressRound(id)}
          style={[
            styles.upright,
            { left: xOf(startMs), width: xOf(endMs + overrunMs) - xOf(startMs), minWidth: shape.block },
          ]}
        />
      ))}
      {nowMs && <View style={[styles.upright, styles.now, { left: xOf(nowMs) }]} />}
      {blocks.map((block) => (
        <StopBlock
          key={`${block.roundId} ${block.id} ${block.attempt}`}
          block={block}
          selected={block.id === selectedStopId}
          draggable={Boolean(onMoveStop && block.movable)}
          style={{ top: blockTop, height: shape.block }}
          onPress={onPressStop}
        />
      ))}
      {spot && <View style={[styles.upright, styles.landing, { left: spot.x - 3 }]} />}
    </View>
  );
}

// Lines are made afresh at every change, though few of them differ. A stop's round and task count by their revisions.
const textOf = ({ line, scale, nowMs, selectedStopId }) =>
  JSON.stringify([line, scale, nowMs, selectedStopId], (key, value) =>
    key === 'round' || key === 'task' ? value?.revision : value,
  );

/** Its handlers must keep their identity. */
export default memo(Track, (before, after) => textOf(before) === textOf(after));

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
  drawn: { position: 'absolute', pointerEvents: 'none' },
  upright: { position: 'absolute', top: 0, bottom: 0, outlineOffset: -2 },
  now: { width: 1, backgroundColor: colors.text, pointerEvents: 'none' },
  landing: { width: 3, backgroundColor: colors.accent, pointerEvents: 'none' },
});
