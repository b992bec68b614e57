import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import QueryState from '../../components/ui/QueryState';
import { countWords } from '../../components/ui/words';
import { usePlanOutcome } from '../../services/plans.service';
import { mainButton } from '../tasks/detail/BottomBar';
import { outcomeWords } from './outcomeWords';
import PlanBar from './PlanBar';
import PlanList from './PlanList';
import TaskNote from './TaskNote';

const KEPT = { tone: 'neutral', message: 'The change does not affect its round.' };

function Report({ plan, outcome, tasks }) {
  const { rounds, skipped, edited } = outcome;
  const section = (key, data) => ({
    key,
    title: `${countWords(data.length, 'task')} changed meanwhile: ${key}`,
    data,
    renderItem: ({ item }) => <TaskNote {...item} tasks={tasks} />,
  });
  const kept = edited.map((taskId) => ({ taskId, ...KEPT }));
  return (
    <PlanList
      header={<Notice tone={rounds.length > 0 ? 'success' : 'warning'} {...outcomeWords(plan, outcome)} />}
      sections={[section('left out', skipped), section('kept', kept)]}
    />
  );
}

/** What applying a plan came to, with the tasks that had changed since it was asked for. */
export default function PlanOutcome({ plan, tasks, onDone }) {
  return (
    <QueryState query={usePlanOutcome(plan.id)}>
      {(outcome) => (
        <>
          <Report {...{ plan, outcome, tasks }} />
          <PlanBar>
            <Button title="Done" style={mainButton} onPress={onDone} />
          </PlanBar>
        </>
      )}
    </QueryState>
  );
}
