import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import RoundsMap from '../../components/rounds/RoundsMap';
import Timeline from '../../components/rounds/timeline/Timeline';
import useIsWide from '../../components/ui/useIsWide';
import useWindowHeight from '../../components/ui/useWindowHeight';
import { colors } from '../../constants/theme';
import { goTo } from '../../services/navigation.service';

const TIMELINE_SHARE = { wide: 0.38, narrow: 0.27 };

function blockOf(stop) {
  const plan = { fromMs: Date.parse(stop.beginAt), toMs: Date.parse(stop.leaveAt) };
  return { ...stop, ...plan, plan };
}

const lineOf = ({ id, driverName, color, startAt, endAt, stops }) => ({
  id,
  name: driverName,
  rounds: [{ id, color, startMs: Date.parse(startAt), endMs: Date.parse(endAt), draft: true }],
  stops: stops.map(blockOf),
});

/** The tasks on a map and, once there are `rounds`, those on it and on a timeline. */
export default function PlanMap({ rounds, loose, selectedId, onSelect }) {
  const mostHeight = useWindowHeight() * TIMELINE_SHARE[useIsWide() ? 'wide' : 'narrow'];
  const lines = useMemo(() => rounds.map(lineOf), [rounds]);
  const toggle = (id) => onSelect(id === selectedId ? null : id);

  /** A stop first brings out its round, and then opens. */
  function pressStop(taskId) {
    const round = rounds.find(({ taskIds }) => taskIds.includes(taskId));
    if (round && round.id !== selectedId) onSelect(round.id);
    else goTo('TaskDetail', { taskId });
  }

  return (
    <View style={styles.whole}>
      <RoundsMap {...{ rounds, loose, selectedId }} onPressStop={pressStop} style={styles.map} />
      {lines.length > 0 && (
        <Timeline
          {...{ lines, mostHeight }}
          selectedRoundId={selectedId}
          onPressLine={({ id }) => toggle(id)}
          onPressRound={toggle}
          onPressStop={({ id }) => pressStop(id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1, minWidth: 0 },
  map: { borderRadius: 0, borderWidth: 0, borderBottomWidth: 1, borderColor: colors.border },
});
