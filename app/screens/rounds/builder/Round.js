import { useMemo } from 'react';
import Screen from '../../../components/frame/Screen';
import RoundsMap from '../../../components/rounds/RoundsMap';
import IconButton from '../../../components/ui/IconButton';
import { goTo } from '../../../services/navigation.service';
import useBoardData from '../../tracking/board/useBoardData';
import { useDriverPlace } from '../../tracking/board/useLive';
import RoundFooter, { needsFooter } from './RoundFooter';
import RoundHeading from './RoundHeading';
import RoundState from './RoundState';
import RoundStops from './RoundStops';
import { forMap, useShownRound } from './shownRounds';
import useUndo from './useUndo';

const openTask = (taskId) => goTo('TaskDetail', { taskId });

function Overview({ round }) {
  const place = useDriverPlace(round.state === 'sent' ? round.driverId : null);
  const here = useMemo(() => place && { ...place, name: round.driverName }, [place, round.driverName]);
  const rounds = useMemo(() => [forMap(round)], [round]);
  return (
    <>
      <RoundHeading round={round} />
      {round.stops.length > 0 && (
        <RoundsMap rounds={rounds} here={here} height={240} onPressStop={openTask} />
      )}
    </>
  );
}

/** A round on a dispatcher's phone. */
export default function Round({ route }) {
  const { roundId } = route.params;
  const board = useBoardData();
  const query = useShownRound(roundId, board);
  const undo = useUndo(roundId);
  const footer = query.data && needsFooter(query.data, board) && (
    <RoundFooter round={query.data} board={board} />
  );
  return (
    <Screen title="Round" scroll={false} actions={<IconButton label="Undo" {...undo} />} footer={footer}>
      <RoundState query={query}>
        {(round) => (
          <RoundStops
            key={roundId}
            round={round}
            board={board}
            above={<Overview round={round} />}
            onOpenStop={({ id }) => openTask(id)}
          />
        )}
      </RoundState>
    </Screen>
  );
}
