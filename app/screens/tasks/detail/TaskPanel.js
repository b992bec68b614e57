import { ScrollView, StyleSheet, View } from 'react-native';
import { isDispatcher } from '../../../../domain/accounts/access';
import { erasedBy } from '../../../../domain/erasing/rules';
import { isOpen } from '../../../../domain/tasks/statuses';
import { allows } from '../../../../domain/tasks/transitions';
import { formatExactly } from '../../../components/proofs/proofWords';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';
import Notice from '../../../components/ui/Notice';
import Pill from '../../../components/ui/Pill';
import ProofSection from '../../../components/proofs/ProofSection';
import QueryState from '../../../components/ui/QueryState';
import { RefusedAction } from '../../../components/frame/RefusedActions';
import Section from '../../../components/ui/Section';
import LateRecordNotices from '../../../components/tasks/LateRecordNotices';
import { uncompletedReason } from '../../../components/tasks/outcome';
import { ChangesNotice } from '../../../components/tasks/TaskChanges';
import TaskMarks from '../../../components/tasks/TaskMarks';
import useTickStep from '../../../components/tasks/useTickStep';
import Text from '../../../components/ui/Text';
import useRoom from '../../../components/ui/useRoom';
import { space } from '../../../constants/theme';
import { goHome, goTo } from '../../../services/navigation.service';
import { useTask } from '../../../services/tasks.service';
import { useAccount } from '../../../stores/session';
import BottomBar, { mainButton } from './BottomBar';
import Costs from './Costs';
import Directions from './Directions';
import TaskFacts from './TaskFacts';
import { Steps, Stock } from './TaskLines';
import TaskShortcuts from './TaskShortcuts';
import Timeline from './Timeline';

function Actions({ task, parts, dispatching, readOnly }) {
  if (!readOnly) return <parts.Actions task={task} />;
  if (!dispatching || task.status === 'completed') return null;
  const open = () => goTo('TaskDetail', { taskId: task.id });
  return (
    <BottomBar>
      <Button variant="secondary" title="Open the task as it is now" style={mainButton} onPress={open} />
    </BottomBar>
  );
}

function Body({ task, parts, showMap, ...viewer }) {
  const tick = useTickStep(task);
  // On a small screen the map would push who, where and when out of sight.
  const mapLast = useRoom().low || !showMap;
  // A completed task's History entry is the task as it is now.
  const pastAttempt = viewer.readOnly && task.status !== 'completed';
  const working = !viewer.dispatching && !viewer.readOnly;
  const may = (action) => working && allows(task, action);
  const map = !task.erasedAt && <Directions task={task} showMap={showMap} {...viewer} />;

  return (
    <>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        {!mapLast && map}
        <View style={styles.heading}>
          <TaskMarks task={task}>
            {task.priority === 'low' && <Pill label="Low priority" icon="flag-outline" />}
            {task.requiresSignature && <Pill label="Signature required" icon="pencil-outline" />}
          </TaskMarks>
          <Text variant="title" aria-level={2}>
            {task.title}
          </Text>
          {parts.LiveLines && !viewer.readOnly && <parts.LiveLines task={task} />}
        </View>
        {task.refusals?.map((action) => (
          <RefusedAction key={action.id} action={action} />
        ))}
        <Notice tone={task.status === 'expired' ? 'neutral' : 'danger'} message={uncompletedReason(task)} />
        {task.erasedAt && (
          <Notice
            tone="neutral"
            icon="trash-outline"
            title={`Erased ${erasedBy(task)}`}
            message={`${formatExactly(task.erasedAt)}. The customer’s details, notes and photos are gone.`}
          />
        )}
        <ChangesNotice task={task} />
        {task.dispatchNote && (
          <Notice
            tone="neutral"
            icon="chatbox-ellipses-outline"
            title="Dispatcher’s note"
            message={task.dispatchNote}
          />
        )}
        <TaskShortcuts task={task} {...viewer} />
        <LateRecordNotices taskId={task.id} />
        {parts.LateRecords && <parts.LateRecords task={task} readOnly={pastAttempt} />}
        <ProofSection task={task} pastAttempt={pastAttempt} />
        <TaskFacts task={task} {...viewer} />
        {parts.PaperProofButton && !viewer.readOnly && <parts.PaperProofButton task={task} />}
        {task.instructions ? (
          <Section title="Instructions">
            <Text selectable>{task.instructions}</Text>
          </Section>
        ) : null}
        {mapLast && map}
        <Steps
          task={task}
          onTick={may('tickStep') && tick}
          hint={working && isOpen(task) && !may('tickStep') && 'Accept the task to tick them off.'}
        />
        <Stock task={task} />
        <Costs
          task={task}
          dispatching={viewer.dispatching}
          readOnly={viewer.dispatching ? pastAttempt : viewer.readOnly}
        />
        <Timeline taskId={task.id} attempt={viewer.readOnly ? task.attempt : undefined} />
      </ScrollView>
      <Actions task={task} parts={parts} {...viewer} />
    </>
  );
}

function Gone({ dispatching }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="swap-horizontal-outline"
        title={dispatching ? 'Task not found' : 'This task is no longer yours'}
        hint={
          dispatching ? 'Check the link.' : 'It was reassigned or withdrawn, or another driver accepted it.'
        }
        action={{ title: 'Back to tasks', onPress: goHome }}
      />
    </ScrollView>
  );
}

/**
 * A task's detail and actions without a screen around them. With `attempt`: read-only, as it stood then.
 * `parts` are one role's own, its `Actions` among them, given here so that the other's script lacks them.
 */
export default function TaskPanel({ taskId, attempt, parts, showMap = true }) {
  const query = useTask(taskId, { attempt });
  const viewer = { dispatching: isDispatcher(useAccount()), readOnly: attempt !== undefined };
  return (
    <View style={styles.panel}>
      <QueryState query={query}>
        {(task) =>
          task ? <Body key={taskId} {...{ task, parts, showMap }} {...viewer} /> : <Gone {...viewer} />
        }
      </QueryState>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  content: { padding: space.gutter, paddingTop: space.sm, gap: space.gutter },
  heading: { gap: space.sm },
});
