import { Fragment } from 'react';
import Notice from '../../../components/ui/Notice';
import { countWords } from '../../../components/ui/words';
import { useTask } from '../../../services/tasks.service';
import { noteSkipped, useSkipped } from './skippedStops';

const TaskTitle = ({ taskId }) => useTask(taskId).data?.title ?? 'A task';

/** Names what the last change to a round left out, and why, until it is dismissed. */
export default function SkippedNotice({ round }) {
  const skipped = useSkipped((byRound) => byRound[round.id]);
  if (!skipped?.length) return null;
  return (
    <Notice
      tone="warning"
      title={`${countWords(skipped.length, 'task')} skipped`}
      message={skipped.map(({ taskId, message }, index) => (
        <Fragment key={taskId}>
          {index > 0 && '\n'}
          <TaskTitle taskId={taskId} />: {message}
        </Fragment>
      ))}
      onDismiss={() => noteSkipped({ round, skipped: [] })}
    />
  );
}
