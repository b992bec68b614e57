import { ScrollView, StyleSheet, View } from 'react-native';
import EmptyState from '../../components/ui/EmptyState';
import BesidePhotos from '../../components/proofs/BesidePhotos';
import ProofList from '../../components/proofs/ProofList';
import useProofStage from '../../components/proofs/useProofStage';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/frame/Screen';
import Text from '../../components/ui/Text';
import { space } from '../../constants/theme';
import { useProofs, useUnsentProofs } from '../../services/proofs.service';
import { useTask } from '../../services/tasks.service';

/** A task's proofs on their own, which their author may read even after losing the task. */
export default function ProofView({ route }) {
  const { taskId } = route.params;
  const live = useTask(taskId).data;
  const proofs = useProofs(taskId, { revision: live?.revision });
  const stage = useProofStage(live);
  const unsent = useUnsentProofs().find(({ payload }) => payload.taskId === taskId);
  const task = proofs.data?.at(-1)?.task;
  return (
    <Screen
      title={task?.title ?? unsent?.payload.taskTitle ?? 'Proof'}
      scroll={false}
      fullWidth={Boolean(stage)}
    >
      <BesidePhotos stage={stage}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {task && (
            <View>
              <Text variant="button">{task.customerName}</Text>
              <Text variant="secondary">{task.address}</Text>
            </View>
          )}
          <ProofList taskId={taskId} pods={proofs.data} />
          {!task && !unsent && (
            <QueryState query={proofs}>
              <EmptyState
                icon="camera-outline"
                title="No proof yet"
                hint="It appears here once it is submitted."
              />
            </QueryState>
          )}
        </ScrollView>
      </BesidePhotos>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.gutter, paddingTop: space.md, gap: space.gutter },
});
