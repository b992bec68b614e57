import { memo } from 'react';
import EmptyState from '../../../components/EmptyState';
import QueryState from '../../../components/QueryState';
import { useActivity } from '../../../services/activity.service';
import EventRow from './EventRow';
import SteadyList from './SteadyList';

const EMPTY = (
  <EmptyState
    icon="pulse-outline"
    title="Nothing has happened yet"
    hint="What drivers and dispatchers do shows here as they do it."
  />
);

/** A task that was sent out as it was made needs one line, not two. */
function withoutRepeats(events) {
  const sentOut = new Set(
    events.filter(({ type }) => type !== 'created').map(({ taskId, at }) => taskId + at),
  );
  return events.filter(({ type, taskId, at }) => type !== 'created' || !sentOut.has(taskId + at));
}

function ActivityFeed({ onOpen }) {
  return (
    <QueryState query={useActivity()}>
      {(events) => (
        <SteadyList
          label="Activity"
          items={withoutRepeats(events)}
          question="activity"
          empty={EMPTY}
          renderRow={(event) => <EventRow event={event} onPress={onOpen} />}
        />
      )}
    </QueryState>
  );
}

export default memo(ActivityFeed);
