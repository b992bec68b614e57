import { StyleSheet } from 'react-native';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import useIsWide from '../../components/useIsWide';
import { space } from '../../constants/theme';
import { goTo } from '../../navigation/routes';
import BoardSearch from './board/BoardSearch';
import Counters from './board/Counters';
import TaskList from './board/TaskList';
import WideBoard from './board/WideBoard';
import useBoardData from './board/useBoardData';

const openTask = (task) => goTo('TaskDetail', { taskId: task.id });

function TasksTab() {
  const board = useBoardData();
  const newTask = (
    <IconButton variant="accent" icon="add" label="New task" onPress={() => goTo('TaskEditor')} />
  );
  return (
    <Screen title="Tasks" scroll={false} actions={newTask}>
      <Counters counted={board.counted} />
      <BoardSearch origin={board.origin} originName={board.originName} style={styles.search} />
      <TaskList board={board} onOpen={openTask} />
    </Screen>
  );
}

export default function BoardTasks() {
  return useIsWide() ? <WideBoard /> : <TasksTab />;
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter },
});
