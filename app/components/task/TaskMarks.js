import { StyleSheet } from 'react-native';
import Pill from '../Pill';
import Row from '../Row';
import PendingMark from './PendingMark';
import StatusPill from './StatusPill';

/** A task's status, with whatever else about it should be seen at a glance. */
export default function TaskMarks({ task }) {
  return (
    <Row wrap style={styles.marks}>
      <StatusPill status={task.status} />
      {task.priority === 'high' && <Pill label="High priority" icon="flag-outline" tone="warning" />}
      {task.withdrawnAt && <Pill label="Withdrawn" icon="archive-outline" />}
      {task.refusals?.length > 0 && <Pill label="Not saved" icon="warning-outline" tone="danger" />}
      {task.pending ? <PendingMark /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  marks: { flexShrink: 1 },
});
