import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import ProgressBar from '../../components/ui/ProgressBar';
import Text from '../../components/ui/Text';
import { space } from '../../constants/theme';
import { useStopPlan } from '../../services/plans.service';

const STAGES = {
  waiting: 'Waiting to begin',
  roads: 'Measuring the roads',
  search: 'Finding shorter rounds',
};

// Stop is in the middle, so that a press that comes a moment too late meets none of the proposal's buttons.
export default function PlanProgress({ plan: { id, stage, progress } }) {
  const stop = useStopPlan(id);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ProgressBar label={STAGES[stage]} progress={progress} />
      <Button
        variant="secondary"
        icon="stop"
        title="Stop"
        loading={stop.isPending || stop.isSuccess}
        onPress={() => stop.mutate()}
      />
      <Text variant="secondary" center>
        {stage === 'search' ? 'Stopping keeps the best rounds so far.' : 'There are no rounds to keep yet.'}
      </Text>
      <Notice tone="danger" message={stop.error?.message} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: space.gutter },
});
