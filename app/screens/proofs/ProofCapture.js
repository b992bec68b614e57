import EmptyState from '../../components/ui/EmptyState';
import QueryState, { Loading } from '../../components/ui/QueryState';
import Screen from '../../components/frame/Screen';
import { goHome } from '../../services/navigation.service';
import { useProofDraft } from '../../services/proofsDraft.service';
import ProofForm, { TITLE } from './ProofForm';

const SUBMITTED = { icon: 'checkmark-circle-outline', title: 'This task is completed' };
const NOT_STARTED = {
  icon: 'camera-outline',
  title: 'Nothing to prove here',
  hint: 'A proof is taken by the driver of a task that is in progress.',
};

export default function ProofCapture({ route }) {
  const { live, loading, ...proof } = useProofDraft(route.params.taskId);
  if (proof.draft) return <ProofForm key={proof.draft.id} {...proof} />;
  return (
    <Screen title={TITLE}>
      {loading ? (
        <Loading />
      ) : (
        <QueryState query={live}>
          <EmptyState
            {...(live.data?.status === 'completed' ? SUBMITTED : NOT_STARTED)}
            action={{ title: 'Back to tasks', onPress: goHome }}
          />
        </QueryState>
      )}
    </Screen>
  );
}
