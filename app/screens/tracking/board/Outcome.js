import { FLAG_LABELS, taskFlags } from '../../../../domain/proofs/flags.js';
import { recordsInReview } from '../../../../domain/tasks/lateRecords.js';
import { isFinished } from '../../../../domain/tasks/statuses.js';
import { uncompletedReason } from '../../../components/tasks/outcome';
import { momentWords } from '../../../components/ui/words';
import Outlook from './Outlook';
import ToneLine from './ToneLine';
import { taskWarning } from './liveText';

/** How a task is going, or how it ended. */
export default function Outcome({ task }) {
  const reason = uncompletedReason(task);
  const flags = taskFlags(task)
    .map((flag) => FLAG_LABELS[flag])
    .join(', ');
  const flagLine = flags ? <ToneLine tone="warning" icon="flag-outline" text={flags} /> : null;
  if (task.proofsInReview > 0)
    return <ToneLine tone="warning" icon="images-outline" text="Proof to review" />;
  if (recordsInReview(task).length > 0)
    return <ToneLine tone="warning" icon="document-text-outline" text="Driver’s record to review" />;
  if (task.withdrawnAt) return <ToneLine icon="archive-outline" text="Withdrawn" />;
  if (reason)
    return (
      <>
        <ToneLine tone="danger" icon="chatbox-ellipses-outline" text={reason} />
        {flagLine}
      </>
    );
  if (task.needsAction) return <ToneLine tone="danger" icon="person-add-outline" text="Needs a driver" />;
  if (task.status === 'draft') return <ToneLine icon="paper-plane-outline" text="Not sent out" />;
  if (!isFinished(task) || !task.proofCount) return <Outlook task={task} />;
  const late = taskWarning(task);
  return (
    <>
      <ToneLine firm tone="success" icon="images-outline" text={`Proof ${momentWords(task.finishedAt)}`} />
      {late && <ToneLine firm={Boolean(flags)} {...late} />}
      {flagLine}
    </>
  );
}
