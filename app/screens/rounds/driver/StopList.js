import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { endedRound, inListOrder } from '../../../../domain/rounds/driversDays';
import { isOpen } from '../../../../domain/tasks/statuses';
import TaskCard from '../../../components/tasks/TaskCard';
import List from '../../../components/ui/List';
import Notice from '../../../components/ui/Notice';
import Text from '../../../components/ui/Text';
import { space } from '../../../constants/theme';
import NextStop from './NextStop';
import { wayBack } from './RoundActions';
import StopRow, { openStop } from './StopRow';
import { nameRound } from './stopWords';

/** The stops after the next, each with a `heading` where another part of the day begins. */
function rowsOf(day) {
  const { next, later } = day;
  const partOf = (stop) =>
    later.includes(stop) ? 'Later' : isOpen(stop.task) ? nameRound(stop.round) : 'Finished';
  const all = inListOrder(day);
  return all
    .map((stop, index) => {
      const begins = index === 0 || partOf(all[index - 1]) !== partOf(stop);
      return { id: stop.id, stop, heading: begins && partOf(stop) };
    })
    .filter(({ stop }) => stop !== next);
}

export default function StopList({ day, notices, filterBar, distanceTo, onRefresh }) {
  const rows = useMemo(() => rowsOf(day), [day]);
  const { next } = day;
  const ended = endedRound(day);
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0 });
  }, [next?.id]);

  return (
    <List
      ref={list}
      flush
      data={rows}
      onRefresh={onRefresh}
      ItemSeparatorComponent={null}
      header={
        <>
          {notices}
          {ended && (
            <Notice tone="success" title={`${nameRound(ended)} finished`} action={next && wayBack(ended)} />
          )}
          {next && <NextStop stop={next} distanceKm={distanceTo(next.task)} />}
        </>
      }
      footer={filterBar}
      renderItem={({ item: { stop, heading } }) => (
        <>
          {heading && (
            <Text variant="label" role="heading" aria-level={2} style={styles.heading}>
              {heading}
            </Text>
          )}
          {stop.round ? (
            <StopRow stop={stop} distanceKm={distanceTo(stop.task)} />
          ) : (
            <View style={styles.card}>
              <TaskCard task={stop.task} distanceKm={distanceTo(stop.task)} onPress={openStop} />
            </View>
          )}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.lg, paddingBottom: space.xs },
  card: { paddingVertical: space.xs },
});
