import { parseISO } from 'date-fns/parseISO';
import Screen from '../../components/frame/Screen';
import { formatDay } from '../../components/tasks/formatting';
import QueryState from '../../components/ui/QueryState';
import useIsWide from '../../components/ui/useIsWide';
import { usePlanSetup } from '../../services/plans.service';
import PlanSteps from './PlanSteps';

/** From a `day`'s unplanned tasks to its rounds. With no day, it is the organisation's today. */
export default function Plan({ route }) {
  const { query, tasks } = usePlanSetup(route.params?.day);
  const title = query.data ? `Plan: ${formatDay(parseISO(query.data.date))}` : 'Plan';
  return (
    <Screen title={title} scroll={false} fullWidth={useIsWide()}>
      <QueryState query={query}>
        {(setup) => <PlanSteps key={setup.date} setup={setup} tasks={tasks} />}
      </QueryState>
    </Screen>
  );
}
