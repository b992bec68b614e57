import { StyleSheet } from 'react-native';
import { changesOf } from '../../../domain/tasks/changes';
import { isOpen } from '../../../domain/tasks/statuses';
import { colors } from '../../constants/theme';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import PendingMark from './PendingMark';
import StatusPill from './StatusPill';
import { ChangedMark } from './TaskChanges';

// Not amber, which means “in progress”.
const HIGH = { color: colors.text, text: colors.text, icon: 'flag' };

// Beside “Completed”, a bare “Not sent” would read as the proof.
const UNSENT = { accept: 'Accept', reject: 'Reject', start: 'Start', tickStep: 'Step', proof: 'Proof' };

/** What needs somebody's attention. */
export function WarningMarks({ task }) {
  return (
    <>
      {changesOf(task).length > 0 && <ChangedMark task={task} />}
      {task.proofsInReview > 0 && isOpen(task) && (
        <Pill label="May be delivered" icon="images-outline" tone="warning" />
      )}
      {[...new Set(task.refusals?.map(({ kind }) => UNSENT[kind] ?? 'Change'))].map((what) => (
        <Pill key={what} label={`${what} not sent`} icon="warning-outline" tone="danger" />
      ))}
    </>
  );
}

/** A task's status, with whatever else about it should be seen at a glance. */
export default function TaskMarks({ task, children }) {
  return (
    <Row wrap style={styles.marks}>
      <StatusPill status={task.status} />
      {task.pending ? <PendingMark /> : null}
      {task.priority === 'high' && <Pill label="High priority" look={HIGH} />}
      {task.withdrawnAt && <Pill label="Withdrawn" icon="archive-outline" />}
      <WarningMarks task={task} />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  marks: { flexShrink: 1 },
});
