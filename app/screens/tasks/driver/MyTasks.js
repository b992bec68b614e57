import { isFinished } from '../../../../domain/tasks/statuses';
import ProofNotices from '../../../components/proofs/ProofNotices';
import LateRecordNotices from '../../../components/tasks/LateRecordNotices';
import DriverList from './DriverList';
import UnfinishedForms from './UnfinishedForms';

const rank = (task) => (task.status === 'in_progress' ? 0 : 1 + Number(isFinished(task)));

// What is under way comes first and what is finished last; within each, the list's order by window holds.
const ownTasks = (tasks) => tasks.filter((task) => task.assigneeId).sort((a, b) => rank(a) - rank(b));

export default function MyTasks() {
  return (
    <DriverList
      title="My tasks"
      scope="driver"
      pick={ownTasks}
      emptyHint="Tasks assigned to you appear here."
      notices={
        <>
          <ProofNotices />
          <LateRecordNotices />
          <UnfinishedForms />
        </>
      }
    />
  );
}
