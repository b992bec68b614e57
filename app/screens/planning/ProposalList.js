import { formatClock, formatDistance } from '../../components/tasks/formatting';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import Section from '../../components/ui/Section';
import Text from '../../components/ui/Text';
import { countWords } from '../../components/ui/words';
import { goTo } from '../../services/navigation.service';
import { usePositions } from '../../stores/positions';
import { serverNow } from '../../sync/core/clock';
import RoundSwatch from '../rounds/builder/RoundSwatch';
import { minutesWords, summaryOf } from '../rounds/builder/roundWords';
import StopRow from '../rounds/builder/StopRow';
import Totals, { Total } from '../rounds/builder/Totals';
import PlanList from './PlanList';
import PlanRow from './PlanRow';
import TaskNote from './TaskNote';

const openStop = ({ id }) => goTo('TaskDetail', { taskId: id });

const loadWords = ({ load, capacity }) =>
  capacity === null ? `Load ${load}` : `Load ${load} of ${capacity}`;

function RoundRow({ round, open, onPress }) {
  return (
    <PlanRow
      leading={<RoundSwatch color={round.color} />}
      title={round.driverName}
      icon={open ? 'chevron-up' : 'chevron-down'}
      aria-expanded={open}
      onPress={onPress}
    >
      <Text variant="caption">
        {summaryOf(round)}
        {round.load > 0 && ` · ${loadWords(round)}`}
      </Text>
    </PlanRow>
  );
}

/** What has happened since the proposal was made, and calls for a new one. */
function Outdated({ rounds, newCount, goneCount }) {
  const [startAt] = rounds.map((round) => round.startAt).sort();
  const hasPassed = usePositions(() => Date.parse(startAt) < serverNow());
  const news = [
    newCount > 0 && `${countWords(newCount, 'task has', 'tasks have')} come in since.`,
    goneCount > 0 && `${countWords(goneCount, 'task has', 'tasks have')} been given out or withdrawn since.`,
    hasPassed && `It starts at ${formatClock(startAt)}, which has passed.`,
  ].filter(Boolean);
  return (
    <Notice tone="warning" message={news.length > 0 && `${news.join(' ')} Plan again to allow for that.`} />
  );
}

/** A proposal's totals, the tasks that do not fit, and its rounds. The selected one lists its stops. */
export default function ProposalList({ plan, shown, tasks, selectedId, applying, onSelect, onAgain }) {
  const { rounds, unplaced } = shown;
  const placedCount = rounds.flatMap(({ taskIds }) => taskIds).length;

  const header = (
    <Section
      title="Proposal"
      hint="Nothing changes until you apply it."
      trailing={
        <Button
          dense
          variant="quiet"
          icon="refresh"
          title="Plan again"
          disabled={applying}
          onPress={onAgain}
        />
      }
    >
      <Totals guessed={plan.basis === 'straight' && plan.distanceKm > 0}>
        <Total label="Rounds" value={rounds.length} />
        <Total
          label="Tasks placed"
          value={`${placedCount} of ${placedCount + unplaced.length}`}
          wrong={unplaced.length > 0}
        />
        <Total label="Distance" value={formatDistance(plan.distanceKm)} />
        <Total label="Driving" value={minutesWords(plan.driveMinutes)} />
      </Totals>
      {!applying && <Outdated {...shown} />}
    </Section>
  );

  function roundOrStop({ item }) {
    if (item.taskId) return <StopRow stop={item} startAt={item.round.startAt} onOpen={openStop} />;
    const open = item.id === selectedId;
    return <RoundRow round={item} open={open} onPress={() => onSelect(open ? null : item.id)} />;
  }

  const withStops = (round) => [round, ...round.stops.map((stop) => ({ ...stop, movable: false }))];
  const sections = [
    {
      key: 'unplaced',
      title: `${countWords(unplaced.length, 'task does', 'tasks do')} not fit`,
      data: unplaced,
      renderItem: ({ item }) => <TaskNote {...item} tasks={tasks} />,
    },
    {
      key: 'rounds',
      title: countWords(rounds.length, 'round'),
      data: rounds.flatMap((round) => (round.id === selectedId ? withStops(round) : round)),
      renderItem: roundOrStop,
    },
  ];
  return <PlanList header={header} sections={sections} />;
}
