import { useState } from 'react';
import { loadOf } from '../../../../domain/rounds/plan.js';
import DateTimeField from '../../../components/forms/DateTimeField';
import Segments from '../../../components/ui/Segments';
import Text from '../../../components/ui/Text';
import { countWords } from '../../../components/ui/words';
import { useOrg } from '../../../services/directory.service';
import { useRoundEditor } from '../../../services/roundEditor.service';
import { setTicked } from '../../../stores/board';
import ChoiceSheet from './ChoiceSheet';
import Choices from './Choices';
import DriverChoice from './DriverChoice';
import RoundSwatch from './RoundSwatch';
import { idsInFirstOrder, idsToAppend, notYetIn, roundsHolding } from './joiningStops';
import { overloadWords, summaryOf, titleOf } from './roundWords';
import { useShownRounds } from './shownRounds';
import { noteSkipped } from './skippedStops';
import { suggestedStart } from './suggestedStart';
import useOpenRound from './useOpenRound';
import { announceMove } from './useRoundActions';

const KINDS = [
  { value: 'new', label: 'New round' },
  { value: 'existing', label: 'Existing round' },
];

const STANDING = ['assigneeId', 'roundId', 'draftRoundId', 'startedAt', 'finishedAt', 'withdrawnAt'];

function describeRound(round, tasks, { allDrivers }) {
  const capacity = allDrivers.find(({ id }) => id === round.driverId)?.vehicle?.capacity;
  return {
    leading: <RoundSwatch color={round.color} />,
    detail: summaryOf(round),
    warning: overloadWords(loadOf([...round.stops, ...notYetIn(round, tasks)]), capacity),
  };
}

/** Makes a draft round of `tasks`, or puts them at the end of another. `leaving` is the round that they are moved from. */
export default function AddToRoundSheet({ tasks: ticked, board, leaving, onClose }) {
  const editor = useRoundEditor();
  const openRound = useOpenRound();
  const depot = useOrg().data?.depot;
  const [seen, setSeen] = useState(ticked);
  const latest = new Map(board.allTasks.map((task) => [task.id, task]));
  const tasks = seen.map((task) => latest.get(task.id) ?? task);
  const rounds = useShownRounds(board).filter((round) => notYetIn(round, tasks).length > 0);
  const [kind, setKind] = useState(leaving && rounds.length > 0 ? 'existing' : 'new');
  const [driverId, setDriverId] = useState(null);
  const [roundId, setRoundId] = useState(null);
  const [typedStart, setTypedStart] = useState();
  const startAt = typedStart === undefined ? suggestedStart(board, tasks, driverId) : typedStart;
  const target = kind === 'existing' && rounds.find(({ id }) => id === roundId);

  const create = () =>
    editor.create({ driverId, startAt: startAt.toISOString(), taskIds: idsInFirstOrder(tasks, depot) });
  const append = () =>
    editor.addStops(target, idsToAppend(target, tasks), { from: roundsHolding(tasks, board.rounds) });

  async function submit() {
    const changed = tasks.find((task, at) => STANDING.some((field) => task[field] !== seen[at][field]));
    setSeen(tasks);
    if (changed)
      throw new Error(`“${changed.title}” changed while this was open. Press again to add it all the same.`);
    const result = noteSkipped(await (target ? append() : create()));
    setTicked(
      tasks.map(({ id }) => id),
      false,
    );
    if (leaving && target) announceMove(tasks[0], target, result);
    else openRound(result.round.id);
  }

  return (
    <ChoiceSheet
      title={leaving ? `Move “${tasks[0].title}”` : `Add ${countWords(tasks.length, 'task')} to a round`}
      submitTitle={
        kind === 'new' ? 'Make the draft' : target ? `Add to ${titleOf(target)}` : 'Choose a round'
      }
      ready={Boolean(kind === 'new' ? driverId && startAt : target)}
      onSubmit={submit}
      onClose={onClose}
    >
      {rounds.length > 0 && <Segments label="Add to" options={KINDS} value={kind} onChange={setKind} />}
      {kind === 'new' ? (
        <>
          <DateTimeField
            label="Leaves"
            hint="The driver sees nothing until you send the round."
            value={startAt}
            onChange={setTypedStart}
          />
          <DriverChoice board={board} load={loadOf(tasks)} value={driverId} onChange={setDriverId} />
        </>
      ) : (
        <>
          <Text variant="secondary">What joins a sent round goes to its driver at once.</Text>
          <Choices
            label="Round"
            items={rounds}
            titleOf={titleOf}
            describe={(round) => describeRound(round, tasks, board)}
            empty="This day has no other round now."
            value={roundId}
            onChange={setRoundId}
          />
        </>
      )}
    </ChoiceSheet>
  );
}
