import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/ui/Button';
import Pinned from '../../components/ui/Pinned';
import Segments from '../../components/ui/Segments';
import { space } from '../../constants/theme';
import { useApplyPlan } from '../../services/plans.service';
import { showToast } from '../../stores/toasts';
import { mainButton, otherButton } from '../tasks/detail/BottomBar';
import { outcomeWords } from './outcomeWords';
import PlanBar from './PlanBar';
import ProposalList from './ProposalList';

const VIEWS = [
  { value: 'list', label: 'List' },
  { value: 'map', label: 'Map and timeline' },
];

/** A plan that is ready, and the two ways to apply it. Where its `map` is not beside it, a switch leads there. */
export default function Proposal({ plan, map, onDone, ...list }) {
  const [view, setView] = useState('list');
  const apply = useApplyPlan(plan.id, (outcome) => {
    if (outcome.skipped.length + outcome.edited.length > 0) return;
    const { title, message } = outcomeWords(plan, outcome);
    showToast(message, { tone: 'success', title });
    onDone();
  });
  const toApply = (send) => ({
    disabled: apply.isPending,
    loading: apply.isPending && apply.variables.send === send,
    onPress: () => apply.mutate({ send }),
  });

  return (
    <>
      {map && (
        <Pinned
          as={Segments}
          label="Show the proposal as"
          options={VIEWS}
          value={view}
          onChange={setView}
          style={styles.views}
        />
      )}
      {map && view === 'map' ? map : <ProposalList {...list} plan={plan} applying={apply.isPending} />}
      {plan.rounds.length > 0 ? (
        <PlanBar error={apply.error}>
          <Button variant="secondary" title="Apply as drafts" style={otherButton} {...toApply(false)} />
          <Button title="Apply and send" style={mainButton} {...toApply(true)} />
        </PlanBar>
      ) : (
        <PlanBar warning="No task fits. Mend the tasks, or plan again with other drivers, hours or capacity." />
      )}
    </>
  );
}

const styles = StyleSheet.create({ views: { marginHorizontal: space.md, marginBottom: space.xs } });
