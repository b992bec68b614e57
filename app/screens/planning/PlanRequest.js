import { ScrollView, StyleSheet } from 'react-native';
import LeaveGuard from '../../components/forms/LeaveGuard';
import SwitchRow from '../../components/forms/SwitchRow';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Notice from '../../components/ui/Notice';
import { Loading } from '../../components/ui/QueryState';
import Section from '../../components/ui/Section';
import useIsWide from '../../components/ui/useIsWide';
import { countWords } from '../../components/ui/words';
import { space } from '../../constants/theme';
import { useBeginPlan } from '../../services/plans.service';
import { mainButton } from '../tasks/detail/BottomBar';
import DepotNotice from './DepotNotice';
import PlanBar from './PlanBar';
import Roster from './Roster';
import { hasNoTimeLeft } from './shiftWords';

const NO_TASKS = {
  icon: 'checkmark-done-outline',
  title: 'Nothing to plan',
  hint: 'Plan takes this day’s drafts and rejected tasks that are in no round. Import orders, or save a new task as a draft.',
};
const NO_DRIVERS = {
  icon: 'people-outline',
  title: 'No drivers yet',
  hint: 'An admin can invite them under Admin.',
};

function whyNobodyCanDrive(working) {
  if (working.length === 0) return 'Tick the drivers who work on this day.';
  return working.every(hasNoTimeLeft) ? 'Nobody has time left on this day. Give a driver later hours.' : null;
}

/** The choices before a plan. `problem` is why the last one failed. */
export default function PlanRequest({ setup, choices, problem, onLeave }) {
  const wide = useIsWide();
  const begin = useBeginPlan(setup.date, choices.markSaved);
  const lacking = (setup.taskIds.length === 0 && NO_TASKS) || (setup.drivers.length === 0 && NO_DRIVERS);
  if (lacking) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState {...lacking} action={{ title: 'Back to the board', onPress: onLeave }} />
      </ScrollView>
    );
  }
  if (choices.shifts.length === 0) return <Loading />;

  const working = choices.shifts.filter(({ works }) => works);
  const obstacle = whyNobodyCanDrive(working);
  const header = (
    <Section
      title={`${countWords(setup.taskIds.length, 'task')} for ${countWords(working.length, 'driver')}`}
      hint="Tick who works. Hours and capacity are remembered."
      style={wide && styles.header}
    >
      <Notice tone="warning" title={problem && 'No plan was made'} message={problem} />
      <Notice
        message={setup.more && 'One plan holds no more. Apply it, and then plan the rest of the day’s tasks.'}
      />
      <DepotNotice />
      <SwitchRow
        label="Share the work evenly"
        hint={
          choices.balance
            ? 'Every driver gets a share, in proportion to their hours.'
            : 'The least driving, which may leave some drivers with no round.'
        }
        value={choices.balance}
        onChange={choices.setBalance}
      />
    </Section>
  );
  return (
    <>
      <Roster shifts={choices.shifts} dayStart={setup.from} header={header} onChange={choices.change} />
      <PlanBar error={begin.error} warning={obstacle}>
        <Button
          title="Plan rounds"
          style={mainButton}
          disabled={Boolean(obstacle)}
          loading={begin.isPending}
          onPress={() => begin.mutate(choices.requestFor)}
        />
      </PlanBar>
      <LeaveGuard unsaved={choices.unsaved} />
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  header: { paddingHorizontal: space.md, paddingTop: space.md },
});
