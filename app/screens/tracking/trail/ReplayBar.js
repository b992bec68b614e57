import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/ui/IconButton';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import { eventColor } from '../../../components/tasks/events';
import { colors, space } from '../../../constants/theme';
import TimeSlider from './TimeSlider';
import { gapLabel, whereAt } from './replay';

const STEPS = 500;

function doingAt(replay, atMs) {
  const place = whereAt(replay, atMs);
  if (!place) return 'No positions';
  if (place.inGap) return gapLabel(place.inGap);
  if (replay.stops.some(({ from, to }) => from <= atMs && atMs <= to)) return 'Stopped';
  return place.speedKmh == null ? ' ' : `${Math.round(place.speedKmh)} km/h`;
}

/** The time slider, with a mark above it for each status event and each gap. */
export default function ReplayBar({ replay, playback: { atMs, playing, seek, toggle } }) {
  const { startMs, endMs, timeline } = replay;
  const share = (ms) => (ms - startMs) / (endMs - startMs || 1);
  const clock = format(atMs, 'HH:mm:ss');
  const doing = doingAt(replay, atMs);

  function markOf({ id, atMs: markMs, event, gap }) {
    const look = gap
      ? [styles.gap, gap.break && styles.break, { width: `${100 * (share(gap.to) - share(gap.from))}%` }]
      : [styles.event, { backgroundColor: eventColor(event) }];
    return <View key={id} style={[look, { left: `${100 * share(markMs)}%` }]} />;
  }

  return (
    <Row style={styles.bar}>
      <IconButton
        variant="accent"
        icon={playing ? 'pause' : 'play'}
        label={playing ? 'Pause' : 'Replay'}
        onPress={toggle}
      />
      <View style={styles.track}>
        <View style={styles.marks}>{timeline.filter(({ stop }) => !stop).map(markOf)}</View>
        <TimeSlider
          label="Time"
          value={Math.round(share(atMs) * STEPS)}
          max={STEPS}
          valueText={`${clock}, ${doing}`}
          onChange={(step) => seek(startMs + (step / STEPS) * (endMs - startMs))}
        />
      </View>
      <View style={styles.reading}>
        <Text variant="strong" style={styles.clock}>
          {clock}
        </Text>
        <Text variant="caption">{doing}</Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  track: { flex: 1 },
  marks: { position: 'absolute', top: 6, left: 8, right: 8, height: 8, pointerEvents: 'none' },
  event: { position: 'absolute', width: 3, height: 8, marginLeft: -1, borderRadius: 1 },
  gap: { position: 'absolute', top: 5, height: 3, backgroundColor: colors.danger },
  break: { backgroundColor: colors.label },
  reading: { minWidth: 76, alignItems: 'flex-end' },
  clock: { fontVariant: ['tabular-nums'] },
});
