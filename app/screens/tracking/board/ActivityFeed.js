import { memo, useState } from 'react';
import EmptyState from '../../../components/ui/EmptyState';
import QueryState from '../../../components/ui/QueryState';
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

/** With `arrowKeys` the feed is one stop of the Tab key: the arrows pick a line, and Enter opens its task. */
function ActivityFeed({ onOpen, arrowKeys }) {
  const [pickedId, setPickedId] = useState(null);
  return (
    <QueryState query={useActivity()}>
      {(events) => (
        <SteadyList
          label="Activity"
          items={withoutRepeats(events)}
          filterKey="activity"
          empty={EMPTY}
          selectedId={pickedId}
          onStep={arrowKeys ? ({ id }) => setPickedId(id) : undefined}
          onEnter={onOpen}
          renderRow={(event) => (
            <EventRow
              event={event}
              current={event.id === pickedId}
              tabIndex={arrowKeys ? -1 : undefined}
              onPress={onOpen}
            />
          )}
        />
      )}
    </QueryState>
  );
}

export default memo(ActivityFeed);
