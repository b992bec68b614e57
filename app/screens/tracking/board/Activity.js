import { useEffect } from 'react';
import Screen from '../../../components/frame/Screen';
import useIsWide from '../../../components/ui/useIsWide';
import { goTo, goToWhenReady } from '../../../services/navigation.service';
import { usePositionFeed } from '../../../services/positions.service';
import { showActivity } from '../../../stores/board';
import ActivityFeed from './ActivityFeed';

const openTask = ({ taskId }) => goTo('TaskDetail', { taskId });

/** Where a notice of an exception leads: a screen on a phone, and the board's own panel at a desk. */
export default function Activity() {
  const wide = useIsWide();
  usePositionFeed();
  useEffect(() => {
    if (!wide) return;
    showActivity();
    goToWhenReady('BoardTasks');
  }, [wide]);
  return (
    <Screen title="Activity" scroll={false}>
      {!wide && <ActivityFeed onOpen={openTask} />}
    </Screen>
  );
}
