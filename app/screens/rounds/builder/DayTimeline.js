import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Timeline from '../../../components/rounds/timeline/Timeline';
import Text from '../../../components/ui/Text';
import useIsWide from '../../../components/ui/useIsWide';
import { space } from '../../../constants/theme';
import { goTo } from '../../../services/navigation.service';
import { selectDriver, selectRound, selectTask, useBoard } from '../../../stores/board';
import { usePositions } from '../../../stores/positions';
import { MOST_LINES, dayLines, driversWithLines, hasWork } from './dayLines';
import { presentRoundOf, useShownRounds } from './shownRounds';
import { suggestedStart } from './suggestedStart';
import useOpenRound from './useOpenRound';
import useRoundActions from './useRoundActions';

const MINUTE_MS = 60_000;

function useLines({ drivers: found, tasksByDriver, day: { isToday } }, rounds) {
  const wantedId = useBoard(
    ({ driverId, roundId }) => driverId ?? rounds.find(({ id }) => id === roundId)?.driverId,
  );
  const drivers = useMemo(
    () => driversWithLines({ drivers: found, tasksByDriver }, rounds, wantedId),
    [found, tasksByDriver, rounds, wantedId],
  );
  const estimates = usePositions((live) => live.estimates);
  const progress = usePositions((live) => live.progress);
  const nowMs = usePositions(({ now }) => now - (now % MINUTE_MS));
  const lines = useMemo(
    () => dayLines({ drivers, tasksByDriver }, rounds, { estimates, progress, nowMs, isToday }),
    [drivers, tasksByDriver, rounds, estimates, progress, nowMs, isToday],
  );
  return { lines, nowMs: isToday ? nowMs : undefined };
}

/** The board's day as a timeline, on which stops are moved and rounds opened. */
export default function DayTimeline({ board, zoom, mostHeight }) {
  const wide = useIsWide();
  const actions = useRoundActions();
  const openRound = useOpenRound();
  const rounds = useShownRounds(board);
  const { lines, nowMs } = useLines(board, rounds);
  const selectedRoundId = useBoard((state) => state.roundId);
  const selectedStopId = useBoard((state) => state.taskId);

  if (!lines.some(hasWork)) {
    const hint = board.narrowed
      ? 'No driver with stops matches.'
      : 'No driver has stops on this day. Tick tasks, or draw round them on the map, to make a round.';
    return (
      <Text variant="secondary" style={styles.empty}>
        {board.loaded ? hint : 'Loading…'}
      </Text>
    );
  }

  function openLine({ id }) {
    const round = presentRoundOf(id, rounds);
    if (round) openRound(round.id);
    else selectDriver(id, 'list');
  }

  function openStop({ id, roundId }) {
    if (!wide) return roundId ? openRound(roundId) : goTo('TaskDetail', { taskId: id });
    selectRound(roundId ?? null, 'list');
    selectTask(id, 'list', { keepDriver: true });
  }

  async function moveStop(stop, { lineId: driverId, roundId, beforeId }) {
    const to = rounds.find(({ id }) => id === roundId);
    const startAt = suggestedStart(board, [stop], driverId).toISOString();
    const result = await (to
      ? actions.moveStop(stop, to, beforeId)
      : actions.createWith(stop, { driverId, startAt }));
    // The panel holds Undo, and Send for a new draft.
    if (result && !(to && selectedRoundId && !selectedStopId)) openRound(result.round.id);
  }

  return (
    <>
      <Timeline
        {...{ lines, nowMs, zoom, mostHeight, selectedRoundId, selectedStopId }}
        earliestMs={Date.parse(board.day.from)}
        onPressLine={openLine}
        onPressRound={openRound}
        onPressStop={openStop}
        onMoveStop={moveStop}
      />
      {board.drivers.length > MOST_LINES && (
        <Text variant="caption" style={styles.more}>
          {MOST_LINES} of {board.drivers.length} drivers. Search for another, or select them.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { padding: space.md },
  more: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
