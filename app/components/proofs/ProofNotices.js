import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { goTo } from '../../services/navigation.service';
import { useProofs, useReviewNotices, useUnsentProofs } from '../../services/proofs.service';
import { useUnfinishedProofs } from '../../services/proofsDraft.service';
import { useDriverTasks } from '../../services/tasks.service';
import Notice from '../ui/Notice';
import { UNDER_REVIEW } from './ProofReview';

const OUTCOMES = {
  review: { tone: 'warning', icon: 'hourglass-outline', title: UNDER_REVIEW },
  accepted: { tone: 'success', title: 'Proof accepted' },
  set_aside: { tone: 'neutral', title: 'Proof set aside by the dispatcher' },
};

const WAITING = { icon: 'time-outline', title: 'Proof waiting to be sent' };
const REFUSED = { tone: 'danger', title: 'Proof not taken by the server' };

const viewing = (taskId) => ({ title: 'View proof', onPress: () => goTo('ProofView', { taskId }) });

function ReviewNotice({ taskId, taskTitle, revision, onDismiss }) {
  const state = useProofs(taskId, { revision }).data?.findLast((pod) => pod.reviewReason)?.state ?? 'review';
  return <Notice {...OUTCOMES[state]} message={taskTitle} action={viewing(taskId)} onDismiss={onDismiss} />;
}

/** Keeps a driver's proofs within reach above their list, even when the task has left it. */
export default function ProofNotices() {
  const tasks = useDriverTasks().data;
  const listed = (taskId) => tasks?.find(({ id }) => id === taskId);
  const drafts = useUnfinishedProofs();
  const strays = useUnsentProofs().filter(({ payload, refusal }) => refusal || !listed(payload.taskId));
  const { notices, dismiss } = useReviewNotices();
  if (drafts.length + strays.length + Object.keys(notices).length === 0) return null;

  return (
    <View style={styles.notices}>
      {drafts.map(({ id, task }) => (
        <Notice
          key={id}
          tone="warning"
          icon="camera-outline"
          title="Proof not submitted yet"
          message={task.title}
          action={{ title: 'Finish proof', onPress: () => goTo('ProofCapture', { taskId: task.id }) }}
        />
      ))}
      {strays.map(({ id, payload, refusal }) => (
        <Notice
          key={id}
          {...(refusal ? REFUSED : WAITING)}
          message={payload.taskTitle}
          action={viewing(payload.taskId)}
        />
      ))}
      {Object.entries(notices).map(([taskId, { taskTitle }]) => (
        <ReviewNotice
          key={taskId}
          taskId={taskId}
          taskTitle={taskTitle}
          revision={listed(taskId)?.revision}
          onDismiss={() => dismiss(taskId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.sm },
});
