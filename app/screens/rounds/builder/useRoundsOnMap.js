import { useEffect, useMemo } from 'react';
import { isOpenStop } from '../../../../domain/rounds/stops.js';
import { drawRounds, tourOf } from '../../../components/rounds/roundDrawing';
import { useRoadsAlong } from '../../../services/directions.service';
import { useBoard } from '../../../stores/board';
import { useDriverPlace } from '../../tracking/board/useLive';
import { forMap, presentRoundOf, useShownRound, useShownRounds } from './shownRounds';

// More lines than this cannot be told apart.
const MOST_DRAWN = 20;

/** The round that stands out: the selected one, or that of the selected task or driver. */
export function useFocusedRound(board, task) {
  const roundId = useBoard((state) => state.roundId);
  const impliedId = task ? task.roundId : presentRoundOf(board.selectedDriver?.id, board.rounds)?.id;
  const round = useShownRound(roundId ?? impliedId, board).data;
  return useMemo(() => round && forMap(round), [round]);
}

/** Draws the `focused` round, and behind it the day's other unfinished ones unless the board is narrowed. */
export function useRoundsOnMap(scene, board, focused) {
  const ticked = useBoard((state) => state.ticked);
  const all = useShownRounds(board);
  const here = useDriverPlace(focused?.state === 'sent' ? focused.driverId : null);
  const rounds = useMemo(() => {
    const others = all.filter(({ id, stops }) => id !== focused?.id && stops.some(isOpenStop));
    const behind = board.narrowed || others.length > MOST_DRAWN ? [] : others.map(forMap);
    const stops = focused?.stops.map((stop) => ({ ...stop, ticked: ticked.has(stop.id) }));
    return focused ? [...behind, { ...focused, stops, here }] : behind;
  }, [all, focused, here, ticked, board.narrowed]);
  const roads = useRoadsAlong(rounds.map(tourOf));
  const focusId = focused?.id;
  useEffect(() => {
    scene.setRounds({ ...drawRounds(rounds, roads, focusId), fadesOthers: Boolean(focusId) });
  }, [scene, rounds, roads, focusId]);
}
