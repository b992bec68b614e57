import { useLateRecordState, useOwnLateRecords } from '../../services/lateRecords.service';
import { useActionControls } from '../../services/queue.service';
import Notice from '../ui/Notice';

const OUTCOMES = {
  review: { tone: 'warning', icon: 'hourglass-outline', title: 'Sent to the office for review' },
  accepted: { tone: 'success', title: 'Accepted by the office' },
  set_aside: { tone: 'neutral', title: 'Set aside by the office' },
  replaced: { tone: 'neutral', title: 'Replaced by your correction' },
};

function Sent({ record, label, conflict, dismiss }) {
  const state = useLateRecordState(record);
  const message = [label, state === 'review' && conflict].filter(Boolean).join('\n');
  return <Notice {...OUTCOMES[state]} message={message} onDismiss={dismiss} />;
}

/** What became of a driver's failure reports and costs that a task, or with `taskId` this task, would not take. */
export default function LateRecordNotices({ taskId }) {
  const { unsent, sent } = useOwnLateRecords();
  const { labelOf } = useActionControls();
  const isShown = (about) => !taskId || about.taskId === taskId;
  return (
    <>
      {unsent
        .filter(({ payload }) => isShown(payload))
        .map((action) => (
          <Notice
            key={action.id}
            icon="time-outline"
            title="Waiting to go to the office"
            message={labelOf(action)}
          />
        ))}
      {sent
        .filter(({ record }) => isShown(record))
        .map((notice) => (
          <Sent key={notice.record.id} {...notice} />
        ))}
    </>
  );
}
