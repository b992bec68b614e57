import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/ui/IconButton';
import Pinned from '../../../components/ui/Pinned';
import Row from '../../../components/ui/Row';
import Screen from '../../../components/frame/Screen';
import useIsWide from '../../../components/ui/useIsWide';
import useRoom from '../../../components/ui/useRoom';
import { colors, space } from '../../../constants/theme';
import { goTo } from '../../../services/navigation.service';
import { clearTicks } from '../../../stores/board';
import DropTarget from '../../imports/DropTarget';
import ActivityShortcut from '../exceptions/ActivityShortcut';
import BoardMenu from './BoardMenu';
import BoardSearch from './BoardSearch';
import BulkBar from './bulk/BulkBar';
import Counters from './Counters';
import DaySwitcher from './DaySwitcher';
import TaskList from './TaskList';
import WideBoard from './WideBoard';
import useBoardData from './useBoardData';

const openTask = (task) => goTo('TaskDetail', { taskId: task.id });

function TasksTab() {
  const board = useBoardData();
  const newTask = (
    <IconButton variant="accent" icon="add" label="New task" onPress={() => goTo('TaskEditor')} />
  );
  // Tick boxes would always take an eighth of a card's width.
  const [tickingAsked, setTickingAsked] = useState(false);
  const ticking = tickingAsked || board.ticked.length > 0;
  function toggleTicking() {
    setTickingAsked(!ticking);
    clearTicks();
  }
  // With little height they scroll away with the list.
  const { low } = useRoom();
  const tools = (
    <View style={low && styles.inList}>
      <Pinned as={Row} gap={0} style={styles.day}>
        <DaySwitcher style={styles.fill} />
        <IconButton
          icon={ticking ? 'checkbox' : 'checkbox-outline'}
          color={ticking ? colors.accent : undefined}
          label={ticking ? 'Stop ticking' : 'Tick tasks'}
          onPress={toggleTicking}
        />
        <BoardMenu board={board} />
      </Pinned>
      <Counters board={board} />
      <Row gap={0} style={styles.search}>
        <BoardSearch board={board} style={styles.fill} />
        <ActivityShortcut />
      </Row>
    </View>
  );
  return (
    <Screen title="Tasks" scroll={false} actions={newTask}>
      {!low && tools}
      <TaskList board={board} onOpen={openTask} header={low && tools} ticking={ticking} />
      <BulkBar board={board} />
    </Screen>
  );
}

export default function BoardTasks() {
  return (
    <>
      {useIsWide() ? <WideBoard /> : <TasksTab />}
      <DropTarget />
    </>
  );
}

const styles = StyleSheet.create({
  inList: { marginHorizontal: -space.gutter, marginTop: -space.md },
  day: { paddingHorizontal: space.sm, paddingBottom: space.xs },
  fill: { flex: 1 },
  search: { paddingLeft: space.gutter, paddingRight: space.md },
});
