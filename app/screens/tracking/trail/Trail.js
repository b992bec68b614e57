import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { LONGEST_TRAIL_MS } from '../../../../domain/tracking/trail.js';
import Chip from '../../../components/ui/Chip';
import DateTimeField from '../../../components/forms/DateTimeField';
import EmptyState from '../../../components/ui/EmptyState';
import IconButton from '../../../components/ui/IconButton';
import QueryState, { Loading } from '../../../components/ui/QueryState';
import Row from '../../../components/ui/Row';
import Screen from '../../../components/frame/Screen';
import { formatWindow } from '../../../components/tasks/formatting';
import { sizes, space } from '../../../constants/theme';
import { useDriverActivity } from '../../../services/activity.service';
import { useUsers } from '../../../services/directory.service';
import { useTrail } from '../../../services/positions.service';
import { useAttempts, useTaskList } from '../../../services/tasks.service';
import { useSocketEvent } from '../../../services/socket.service';
import { serverNow } from '../../../sync/core/clock';
import Replay from './Replay';
import { legStart } from './replay';

/** The server gives 25 hours at most; of anything longer this is the end. */
const spanOf = (fromMs, toMs) => ({
  from: new Date(Math.max(fromMs, toMs - LONGEST_TRAIL_MS)).toISOString(),
  to: new Date(toMs).toISOString(),
});

function DayPicker({ day, onChange }) {
  const latest = startOfDay(serverNow());
  return (
    <>
      <IconButton icon="chevron-back" label="Day before" onPress={() => onChange(addDays(day, -1))} />
      <DateTimeField
        hideLabel
        label="Day"
        mode="date"
        value={day}
        onChange={(date) => date && onChange(startOfDay(date))}
        style={styles.day}
      />
      <IconButton
        icon="chevron-forward"
        label="Day after"
        disabled={day >= latest}
        onPress={() => onChange(addDays(day, 1))}
      />
    </>
  );
}

const isAbout = (event, task) => event.taskId === task.id && event.attempt === task.attempt;

/** The tasks that a driver's events are about. One that has since gone out again is read as the driver had it. */
function useTasksOf(driverId, span, events) {
  const held = useTaskList({ assigneeId: driverId, ...span, outstanding: true });
  const oneEach = new Map(events.map((event) => [event.taskId, event]));
  const former = useAttempts(
    [...oneEach.values()].filter((event) => held.data && !held.data.some((task) => isAbout(event, task))),
  );
  const tasks = useMemo(() => {
    const known = [...(held.data ?? []), ...former.data].filter((task) =>
      events.some((event) => isAbout(event, task)),
    );
    return [...new Map(known.map((task) => [task.id, task])).values()];
  }, [held.data, former.data, events]);
  return { tasks, isLoading: held.isPending || former.isLoading };
}

function DriverTrail({ driverId, taskId, from, to }) {
  const [fromMs, toMs] = [from, to].map(Date.parse);
  // With no day chosen, it is the stretch that the link asked for.
  const [day, setDay] = useState(() => (fromMs <= toMs ? null : startOfDay(serverNow())));
  const span = day ? spanOf(day.getTime(), endOfDay(day).getTime()) : spanOf(fromMs, toMs);
  const name = useUsers().data?.find(({ id }) => id === driverId)?.displayName;
  const trail = useTrail(driverId, span);
  const activity = useDriverActivity(driverId, span);
  const onlyTaskId = day ? null : taskId;

  useSocketEvent('task.updated', ({ lastEvent }) => lastEvent?.actorId === driverId && activity.refetch());

  const events = useMemo(
    () => (activity.data ?? []).filter((event) => !onlyTaskId || event.taskId === onlyTaskId),
    [activity.data, onlyTaskId],
  );
  const { tasks, isLoading } = useTasksOf(driverId, span, events);

  return (
    <Screen title={name ? `Trail of ${name}` : 'Trail'} scroll={false} fullWidth>
      <Row gap={space.xs} style={styles.span}>
        {day ? (
          <DayPicker day={day} onChange={setDay} />
        ) : (
          <Chip
            removable
            label={formatWindow({ windowStart: span.from, windowEnd: span.to })}
            aria-label="Show the whole day"
            onPress={() => setDay(startOfDay(toMs))}
          />
        )}
      </Row>
      <QueryState query={trail}>
        {(data) =>
          // The map opens once on the route and its tasks together.
          activity.isLoading || isLoading ? (
            <Loading />
          ) : data.items.length > 0 ? (
            <Replay key={span.from} trail={data} events={events} tasks={tasks} name={name ?? ''} />
          ) : (
            <EmptyState
              icon="footsteps-outline"
              title="No positions in this time"
              hint="They are recorded only while sharing is on and a task is accepted or in progress."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

function TaskLeg(params) {
  const activity = useDriverActivity(params.driverId, params);
  if (activity.isLoading)
    return (
      <Screen title="Trail">
        <Loading />
      </Screen>
    );
  return <DriverTrail {...params} from={legStart(activity.data ?? [], params.taskId) ?? params.from} />;
}

/** One driver's day, or its stretch `from` one time `to` another, or with `taskId` that stretch's leg to the task. */
export default function Trail({ route: { params } }) {
  const Shown = params.taskId && params.from && params.to ? TaskLeg : DriverTrail;
  return <Shown key={JSON.stringify(params)} {...params} />;
}

const styles = StyleSheet.create({
  span: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: sizes.form,
    paddingHorizontal: space.sm,
    paddingBottom: space.sm,
  },
  day: { flex: 1 },
});
