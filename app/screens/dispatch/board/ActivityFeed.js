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

function ActivityFeed({ onOpen }) {
  return (
    <QueryState query={useActivity()}>
      {(events) => (
        <SteadyList
          label="Activity"
          items={events}
          question="activity"
          empty={EMPTY}
          renderRow={(event) => <EventRow event={event} onPress={onOpen} />}
        />
      )}
    </QueryState>
  );
}

export default memo(ActivityFeed);
