import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, View, useWindowDimensions } from 'react-native';
import Button from '../../../components/ui/Button';
import Screen from '../../../components/frame/Screen';
import { space } from '../../../constants/theme';
import { goTo } from '../../../services/navigation.service';
import { closeSelection, setPane, useBoard } from '../../../stores/board';
import BoardDetail from './BoardDetail';
import BoardSearch from './BoardSearch';
import Counters from './Counters';
import DriverList from './DriverList';
import MapColumn from './MapColumn';
import PaneSwitch from './PaneSwitch';
import TaskList from './TaskList';
import useBoardData from './useBoardData';

const ROOMY = 1280;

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
        <MapColumn board={board} />
        <View
          ref={detail}
          role="region"
          aria-label="Detail"
          tabIndex={-1}
          style={{ width: (roomy ? 360 : 310) * fontScale }}
        >
          <BoardDetail board={board} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  newTask: { marginRight: space.md },
  panes: { flex: 1, flexDirection: 'row', paddingTop: space.sm },
  controls: { gap: space.sm, paddingBottom: space.sm, paddingHorizontal: space.gutter },
});
