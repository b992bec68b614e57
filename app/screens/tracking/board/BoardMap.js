import { parseISO } from 'date-fns/parseISO';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Chip from '../../../components/ui/Chip';
import IconButton from '../../../components/ui/IconButton';
import Row from '../../../components/ui/Row';
import Screen from '../../../components/frame/Screen';
import { canShowMap } from '../../../components/places/MapSurface';
import { formatDay } from '../../../components/tasks/formatting';
import TaskCard from '../../../components/tasks/TaskCard';
import Text from '../../../components/ui/Text';
import useWindowHeight from '../../../components/ui/useWindowHeight';
import { colors, radii, space } from '../../../constants/theme';
import { goTo } from '../../../services/navigation.service';
import { closeSelection, hideActivity, setDay, toggleCounter, useBoard } from '../../../stores/board';
import DropTarget from '../../imports/DropTarget';
import DayTimeline from '../../rounds/builder/DayTimeline';
import LiveLines from '../../tasks/detail/LiveLines';
import ActivityFeed from './ActivityFeed';
import BoardSearch from './BoardSearch';
import BulkBar from './bulk/BulkBar';
import DriverList from './DriverList';
import DriverPanel, { DriverHeading } from './DriverPanel';
import LiveMap from './LiveMap';
import PaneSwitch from './PaneSwitch';
import { COUNTERS, holderName } from './boardModel';
import useBoardData from './useBoardData';

// Any lower, for the text size, and the map and the panel take turns.
const HEIGHT_FOR_BOTH = 600;

const openTask = (task) => goTo('TaskDetail', { taskId: task.id });
const openEventTask = (event) => goTo('TaskDetail', { taskId: event.taskId });

/** The phone's map, over a panel that holds the drivers, the activity or whatever is selected. */
export default function BoardMap() {
  const board = useBoardData();
  const taskId = useBoard((state) => state.taskId);
  const counter = useBoard((state) => COUNTERS.find(({ key }) => key === state.counter));
  const [pane, setPane] = useState('drivers');
  const { fontScale } = useWindowDimensions();
  const height = useWindowHeight();
  const low = height / fontScale < HEIGHT_FOR_BOTH;
  const mapped = canShowMap();
  const task = mapped && board.allTasks.find(({ id }) => id === taskId);
  const driver = board.selectedDriver;
  const selectedId = task?.id ?? driver?.id;
  const [listOpen, setListOpen] = useState(false);
  // A selection opens its details where there is room for them beside the map.
  const [turnedId, setTurnedId] = useState(null);
  const open = !mapped || (selectedId ? low === (turnedId === selectedId) : listOpen);
  const coversMap = mapped && open && low;

  const close = <IconButton icon="close" label="Close detail" onPress={closeSelection} />;
  const fold = mapped && (
    <IconButton
      icon={open ? 'chevron-down' : 'chevron-up'}
      label={open ? 'Show more of the map' : `Show the ${selectedId ? 'details' : 'list'}`}
      onPress={() =>
        selectedId ? setTurnedId(turnedId === selectedId ? null : selectedId) : setListOpen(!open)
      }
    />
  );

  function choosePane(chosen) {
    setPane(chosen);
    setListOpen(true);
  }

  // A tapped notification asks for the activity, once.
  const activityAsked = useBoard((state) => state.activityOpen);
  if (activityAsked && !(listOpen && pane === 'activity')) choosePane('activity');
  useEffect(() => {
    if (activityAsked) hideActivity();
  }, [activityAsked]);

  function panel() {
    if (task) {
      return (
        <>
          <Row gap={0} style={styles.taskHeading}>
            <Text variant={open ? 'label' : 'strong'} numberOfLines={1} style={styles.fill}>
              {open ? holderName(task, board.names) : task.title}
            </Text>
            {fold}
            {close}
          </Row>
          {open && (
            <ScrollView contentContainerStyle={styles.task}>
              <TaskCard compact task={task} onPress={openTask}>
                <LiveLines task={task} />
              </TaskCard>
            </ScrollView>
          )}
        </>
      );
    }
    if (driver) {
      return (
        <>
          <DriverHeading driver={driver}>
            {fold}
            {close}
          </DriverHeading>
          {open && (
            <DriverPanel key={driver.id} driver={driver} rounds={board.rounds} onOpenTask={openTask} />
          )}
        </>
      );
    }
    return (
      <>
        <Row gap={space.xs} style={[styles.switch, !mapped && styles.alone]}>
          <PaneSwitch
            panes={['drivers', 'rounds', 'activity']}
            silentCount={board.silentIds.size}
            value={pane}
            onChange={choosePane}
            style={styles.fill}
          />
          {fold}
        </Row>
        {open && pane === 'drivers' && <DriverList board={board} />}
        {open && pane === 'rounds' && <DayTimeline board={board} />}
        {open && pane === 'activity' && <ActivityFeed onOpen={openEventTask} />}
      </>
    );
  }

  return (
    <Screen title="Map" scroll={false} fullWidth>
      {(!low || board.narrowed || (open && !selectedId)) && (
        <BoardSearch board={board} style={styles.search} />
      )}
      {mapped && (
        <Row wrap style={styles.narrowings}>
          {!board.day.isToday && (
            <Chip removable label={formatDay(parseISO(board.day.day))} onPress={() => setDay(null)} />
          )}
          {counter && <Chip removable label={counter.label} onPress={() => toggleCounter(counter.key)} />}
        </Row>
      )}
      <LiveMap board={board} style={coversMap && styles.covered} />
      <View style={[styles.panel, open && (low || !task) && styles.fill]}>{panel()}</View>
      <BulkBar board={board} />
      <DropTarget />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { flex: 0, height: 0 },
  search: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.sm },
  narrowings: { paddingHorizontal: space.gutter },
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
