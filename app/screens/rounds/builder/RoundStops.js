import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { isOpenStop } from '../../../../domain/rounds/stops.js';
import { isUnderWay } from '../../../../domain/rounds/filters.js';
import ProgressLine from '../../../components/tracking/ProgressLine';
import Text from '../../../components/ui/Text';
import useHandler from '../../../components/ui/useHandler';
import { space } from '../../../constants/theme';
import { dayOf } from '../../tracking/board/useBoardDay';
import AddToRoundSheet from './AddToRoundSheet';
import EndRow from './EndRow';
import EndSheet from './EndSheet';
import HandOverSheet from './HandOverSheet';
import RoundButtons from './RoundButtons';
import RoundTotals from './RoundTotals';
import SkippedNotice from './SkippedNotice';
import StopMenu from './StopMenu';
import StopRow from './StopRow';
import useRoundActions from './useRoundActions';

/** A round from its totals down to its end, with every way to change it. `above` scrolls with it. */
export default function RoundStops({ round, board, above, onOpenStop }) {
  const actions = useRoundActions();
  // `driver`, `start` or `end`; or `menu` or `move`, with the `stopId`.
  const [{ sheet, stopId }, show] = useState({});
  const close = () => show({});
  const chosen = round.driven.find((stop) => stop.id === stopId && isOpenStop(stop));
  const movable = round.driven.filter((stop) => stop.movable);
  const neighbourOf = (stop, by) => movable[movable.findIndex(({ id }) => id === stop.id) + by];

  const handlers = {
    onOpen: useHandler(onOpenStop),
    onMenu: useHandler((stop) => show({ sheet: 'menu', stopId: stop.id })),
    onStep: useHandler((stop, by) => {
      const other = neighbourOf(stop, by);
      if (other) actions.takePlaceOf(stop, other);
    }),
    onDrop: useHandler((dragged, stop, side) =>
      actions.moveStop(dragged, round, neighbourOf(stop, side === 'after' ? 1 : 0)?.id),
    ),
  };

  const header = (
    <>
      <View style={styles.top}>
        {above}
        {isUnderWay(round) && dayOf(round.startAt) <= board.day.today && (
          <ProgressLine driverId={round.driverId} variant="cell" />
        )}
        <RoundTotals round={round} />
        <SkippedNotice round={round} />
        <RoundButtons round={round} onChangeDriver={() => show({ sheet: 'driver' })} />
      </View>
      <EndRow round={round} which="start" onPress={() => show({ sheet: 'start' })} />
    </>
  );
  return (
    <>
      <FlatList
        data={round.driven}
        initialNumToRender={25}
        renderItem={({ item }) => (
          <StopRow
            {...handlers}
            stop={item}
            startAt={round.startAt}
            holderName={board.names.get(item.task?.assigneeId)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Text variant="secondary" style={styles.empty}>
            No stops. Tick tasks in the list, or draw round them on the map, and add them here.
          </Text>
        }
        ListFooterComponent={<EndRow round={round} which="end" onPress={() => show({ sheet: 'end' })} />}
      />
      {sheet === 'driver' && <HandOverSheet round={round} board={board} onClose={close} />}
      {(sheet === 'start' || sheet === 'end') && <EndSheet round={round} which={sheet} onClose={close} />}
      {sheet === 'menu' && chosen && (
        <StopMenu
          round={round}
          stop={chosen}
          onMoveAway={() => show({ sheet: 'move', stopId })}
          onClose={close}
        />
      )}
      {sheet === 'move' && chosen && (
        <AddToRoundSheet tasks={[chosen.task]} board={board} leaving={round} onClose={close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
  empty: { padding: space.md },
});
