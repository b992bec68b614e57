import { useState } from 'react';
import { useReviewProof } from '../../services/proofs.service';
import Dialog from '../overlays/Dialog';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import Row from '../ui/Row';

const DECISIONS = {
  accept: {
    icon: 'checkmark-circle-outline',
    tone: 'success',
    title: 'Accept this proof?',
    message: 'The task counts as completed, and any other driver who has it is told. This cannot be undone.',
    verb: 'Accept proof',
  },
  set_aside: {
    icon: 'archive-outline',
    title: 'Set this proof aside?',
    message: 'It stays on record, and the task carries on as it is. This cannot be undone.',
    verb: 'Set aside',
  },
};

export default function ProofDecision({ pod, reason }) {
  const review = useReviewProof(pod);
  const [decision, setDecision] = useState(null);

  function ask(next) {
    review.reset();
    setDecision(next);
  }

  const { verb, ...dialog } = DECISIONS[decision] ?? {};
  return (
    <>
      <Notice tone="warning" title="This proof needs your decision" message={reason} />
      <Row>
        <Button
          compact
          variant="secondary"
          title="Set aside"
          style={{ flex: 1 }}
          onPress={() => ask('set_aside')}
        />
        <Button compact title="Accept proof" style={{ flex: 1 }} onPress={() => ask('accept')} />
      </Row>
      <Dialog
        visible={decision !== null}
        {...dialog}
        confirm={{ title: verb, loading: review.isPending, onPress: () => review.mutate(decision) }}
        onClose={() => setDecision(null)}
      >
        <Notice tone="danger" message={review.error?.message} />
      </Dialog>
    </>
  );
}
