import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/ui/IconButton';
import Screen from '../../../components/frame/Screen';
import useIsWide from '../../../components/ui/useIsWide';
import useRoom from '../../../components/ui/useRoom';
import { space } from '../../../constants/theme';
import { goTo } from '../../../services/navigation.service';
import BoardSearch from './BoardSearch';
import Counters from './Counters';
import TaskList from './TaskList';
import WideBoard from './WideBoard';
import useBoardData from './useBoardData';

const openTask = (task) => goTo('TaskDetail', { taskId: task.id });

function TasksTab() {
  const board = useBoardData();
  const newTask = (
    <IconButton variant="accent" icon="add" label="New task" onPress={() => goTo('TaskEditor')} />
  );
  // With little height they scroll away with the list.
  const { low } = useRoom();
  const tools = (
    <View style={low && styles.inList}>
      <Counters board={board} />
      <BoardSearch board={board} style={styles.search} />
    </View>
  );
  return (
    <Screen title="Tasks" scroll={false} actions={newTask}>
      {!low && tools}
      <TaskList board={board} onOpen={openTask} header={low && tools} />
    </Screen>
  );
}

export default function BoardTasks() {
  return useIsWide() ? <WideBoard /> : <TasksTab />;
}

const styles = StyleSheet.create({
  inList: { marginHorizontal: -space.gutter, marginTop: -space.md },
  search: { paddingHorizontal: space.gutter },
});
