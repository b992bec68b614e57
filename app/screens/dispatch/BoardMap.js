import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { canShowMap } from '../../components/map/MapSurface';
import TaskCard from '../../components/task/TaskCard';
import Text from '../../components/Text';
import { colors, radii, space } from '../../constants/theme';
import { goTo } from '../../navigation/routes';
import { closeSelection, toggleCounter, useBoard } from '../../stores/board';
import LiveLines from './LiveLines';
import ActivityFeed from './board/ActivityFeed';
import BoardSearch from './board/BoardSearch';
import DriverList from './board/DriverList';
import DriverPanel, { DriverHeading } from './board/DriverPanel';
import LiveMap from './board/LiveMap';
import PaneSwitch from './board/PaneSwitch';
import { COUNTERS } from './board/boardModel';
import useBoardData from './board/useBoardData';

const openTask = (task) => goTo('TaskDetail', { taskId: task.id });
const openEventTask = (event) => goTo('TaskDetail', { taskId: event.taskId });

/** The phone's map, over a panel that holds the drivers, the activity or whatever is selected. */
export default function BoardMap() {
  const board = useBoardData();
  const taskId = useBoard((state) => state.taskId);
  const counter = useBoard((state) => COUNTERS.find(({ key }) => key === state.counter));
  const [pane, setPane] = useState('drivers');
  const [unfolded, setUnfolded] = useState(false);
  const mapped = canShowMap();
  const task = mapped && board.allTasks.find(({ id }) => id === taskId);
  const driver = board.selectedDriver;
  const open = unfolded || !mapped;

  const close = <IconButton icon="close" label="Close detail" onPress={closeSelection} />;
  const fold = mapped && (
    <IconButton
      icon={open ? 'chevron-down' : 'chevron-up'}
      label={open ? 'Show more of the map' : 'Show the list'}
      onPress={() => setUnfolded(!open)}
    />
  );

  function choosePane(chosen) {
    setPane(chosen);
    setUnfolded(true);
  }

  function panel() {
    if (task) {
      return (
        <>
          <Row spread style={styles.taskHeading}>
            <Text variant="label" numberOfLines={1} style={styles.fill}>
              {board.names.get(task.assigneeId ?? task.groupId) ?? 'Nobody yet'}
            </Text>
            {close}
          </Row>
          <View style={styles.task}>
            <TaskCard compact task={task} onPress={openTask}>
              <LiveLines task={task} />
            </TaskCard>
          </View>
        </>
      );
    }
    if (driver) {
      return (
        <>
          <DriverHeading driver={driver}>{close}</DriverHeading>
          <DriverPanel key={driver.id} driver={driver} onOpenTask={openTask} />
        </>
      );
    }
    return (
      <>
        <Row gap={space.xs} style={[styles.switch, !mapped && styles.alone]}>
          <PaneSwitch
            panes={['drivers', 'activity']}
            silentCount={board.silentIds.size}
            value={pane}
            onChange={choosePane}
            style={styles.fill}
          />
          {fold}
        </Row>
        {open &&
          (pane === 'drivers' ? <DriverList board={board} /> : <ActivityFeed onOpen={openEventTask} />)}
      </>
    );
  }

  return (
    <Screen title="Map" scroll={false} fullWidth>
      <BoardSearch origin={board.origin} originName={board.originName} style={styles.search} />
      <LiveMap board={board}>
        {mapped && counter && (
          <Chip
            removable
            label={counter.label}
            style={styles.counter}
            onPress={() => toggleCounter(counter.key)}
          />
        )}
      </LiveMap>
      <View style={[styles.panel, !task && (open || driver) && styles.fill]}>{panel()}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.sm },
  counter: { position: 'absolute', top: space.sm, left: space.gutter },
  panel: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.accent,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.page,
  },
  switch: { paddingLeft: space.gutter, paddingRight: space.sm, paddingVertical: space.sm },
  alone: { paddingRight: space.gutter },
  taskHeading: { paddingLeft: space.gutter, paddingRight: space.sm },
  task: { paddingHorizontal: space.gutter, paddingBottom: space.md },
});
