import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, View, useWindowDimensions } from 'react-native';
import Button from '../../../components/ui/Button';
import IconButton from '../../../components/ui/IconButton';
import Row from '../../../components/ui/Row';
import Screen from '../../../components/frame/Screen';
import Text from '../../../components/ui/Text';
import { colors, radii, space } from '../../../constants/theme';
import { goTo } from '../../../services/navigation.service';
import { closeSelection, selectTask, setPane, useBoard } from '../../../stores/board';
import TaskPanel from '../../tasks/detail/TaskPanel';
import ActivityFeed from './ActivityFeed';
import BoardSearch from './BoardSearch';
import Counters from './Counters';
import DriverList from './DriverList';
import DriverPanel, { DriverHeading } from './DriverPanel';
import LiveMap from './LiveMap';
import MapNotes from './MapNotes';
import PaneSwitch from './PaneSwitch';
import TaskList from './TaskList';
import useBoardData from './useBoardData';

const ROOMY = 1280;

const openEventTask = (event) => selectTask(event.taskId, 'map');
const openDriverTask = (task) => selectTask(task.id, 'list', { keepDriver: true });

function PaneHeading({ title, children }) {
  return (
    <Row spread style={styles.heading}>
      <Text variant="label" role="heading" aria-level={2} numberOfLines={1} style={styles.fill}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

function Detail({ taskId, driver }) {
  const close = <IconButton icon="close" label="Close detail" onPress={closeSelection} />;
  if (taskId) {
    const back = driver && (
      <IconButton icon="arrow-back" label={`Back to ${driver.name}`} onPress={closeSelection} />
    );
    return (
      <>
        <PaneHeading title="Task">{back ?? close}</PaneHeading>
        <TaskPanel key={taskId} taskId={taskId} showMap={false} />
      </>
    );
  }
  if (driver) {
    return (
      <>
        <DriverHeading driver={driver}>{close}</DriverHeading>
        <DriverPanel key={driver.id} driver={driver} onOpenTask={openDriverTask} />
      </>
    );
  }
  return (
    <>
      <PaneHeading title="Activity" />
      <ActivityFeed arrowKeys onOpen={openEventTask} />
    </>
  );
}

/** List, map and detail side by side. The detail pane holds the activity feed while nothing is selected. */
export default function WideBoard() {
  const board = useBoardData();
  const pane = useBoard((state) => state.pane);
  const taskId = useBoard((state) => state.taskId);
  const { width, fontScale } = useWindowDimensions();
  const roomy = width >= ROOMY * fontScale;
  const panes = useRef(null);
  const detail = useRef(null);

  const listElement = () => panes.current.querySelector('[role=group][tabindex="0"]');

  // Whatever was pressed in the detail pane goes when the pane changes, and the keyboard must not go with it.
  const shownId = taskId ?? board.selectedDriver?.id;
  const shownBefore = useRef(shownId);
  useEffect(() => {
    const lostFocus = Platform.OS === 'web' && document.activeElement === document.body;
    if (lostFocus && shownBefore.current !== shownId) (shownId ? detail.current : listElement())?.focus();
    shownBefore.current = shownId;
  }, [shownId]);

  function leaveSearch(event) {
    if (event.nativeEvent.key !== 'ArrowDown' || Platform.OS !== 'web') return;
    event.preventDefault();
    listElement()?.focus();
  }

  function onKeyDown({ key, target }) {
    if (key !== 'Enter' && key !== 'Escape') return;
    // Sheets and dialogs are drawn elsewhere in the page, but their keys bubble up to here.
    if (!panes.current.contains(target) || target.tagName === 'INPUT') return;
    const list = listElement();
    if (key === 'Enter' && target === list) detail.current.focus();
    if (key !== 'Escape') return;
    closeSelection();
    list?.focus();
  }

  const newTask = (
    <Button compact icon="add" title="New task" style={styles.newTask} onPress={() => goTo('TaskEditor')} />
  );
  return (
    <Screen title="Board" scroll={false} fullWidth actions={newTask}>
      <Counters board={board} />
      <View ref={panes} style={styles.panes} onKeyDown={onKeyDown}>
        <View role="region" aria-label="Lists" style={{ width: (roomy ? 380 : 320) * fontScale }}>
          <View style={styles.controls}>
            <BoardSearch board={board} onKeyPress={leaveSearch} blurOnSubmit={false} />
            <PaneSwitch
              panes={['tasks', 'drivers']}
              silentCount={board.silentIds.size}
              value={pane}
              onChange={setPane}
            />
          </View>
          {pane === 'tasks' ? <TaskList board={board} /> : <DriverList board={board} arrowKeys />}
        </View>
        <LiveMap board={board} style={styles.map}>
          <MapNotes />
        </LiveMap>
        <View
          ref={detail}
          role="region"
          aria-label="Detail"
          tabIndex={-1}
          style={{ width: (roomy ? 360 : 310) * fontScale }}
        >
          <Detail taskId={taskId} driver={board.selectedDriver} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  newTask: { marginRight: space.md },
  panes: { flex: 1, flexDirection: 'row', paddingTop: space.sm },
  controls: { gap: space.sm, paddingBottom: space.sm, paddingHorizontal: space.gutter },
  map: {
    flex: 1,
    marginBottom: space.gutter,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  heading: { minHeight: 48, paddingLeft: space.gutter, paddingRight: space.sm },
});
