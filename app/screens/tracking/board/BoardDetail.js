import { StyleSheet } from 'react-native';
import IconButton from '../../../components/ui/IconButton';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import { sizes, space } from '../../../constants/theme';
import { closeSelection, selectTask, useBoard } from '../../../stores/board';
import RoundPanel from '../../rounds/builder/RoundPanel';
import { OFFICE_PARTS } from '../../tasks/detail/OfficeTask';
import TaskPanel from '../../tasks/detail/TaskPanel';
import ActivityFeed from './ActivityFeed';
import DriverPanel, { DriverHeading } from './DriverPanel';
import { rowStyles } from './rowStyles';

const openEventTask = (event) => selectTask(event.taskId, 'map');
const openOverSelection = (task) => selectTask(task.id, 'list', { keepDriver: true });

function PaneHeading({ title, children }) {
  return (
    <Row spread style={styles.heading}>
      <Text variant="label" role="heading" aria-level={2} numberOfLines={1} style={rowStyles.fills}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

/** The wide board's panel: whatever is selected, or else the activity. */
export default function BoardDetail({ board }) {
  const taskId = useBoard((state) => state.taskId);
  const roundId = useBoard((state) => state.roundId);
  const driver = board.selectedDriver;
  const close = <IconButton icon="close" label="Close detail" onPress={closeSelection} />;
  if (taskId) {
    const beneath = roundId ? 'the round' : driver?.name;
    const back = <IconButton icon="arrow-back" label={`Back to ${beneath}`} onPress={closeSelection} />;
    return (
      <>
        <PaneHeading title="Task">{beneath ? back : close}</PaneHeading>
        <TaskPanel key={taskId} taskId={taskId} parts={OFFICE_PARTS} showMap={false} />
      </>
    );
  }
  if (roundId) return <RoundPanel roundId={roundId} board={board} />;
  if (driver) {
    return (
      <>
        <DriverHeading driver={driver}>{close}</DriverHeading>
        <DriverPanel key={driver.id} driver={driver} rounds={board.rounds} onOpenTask={openOverSelection} />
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

const styles = StyleSheet.create({
  heading: { minHeight: sizes.target, paddingLeft: space.gutter, paddingRight: space.sm },
});
