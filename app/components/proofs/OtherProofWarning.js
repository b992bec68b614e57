import Notice from '../ui/Notice';

export default function OtherProofWarning() {
  return (
    <Notice
      tone="warning"
      title="This may already be delivered"
      message="A proof for this task is under review. Ask the dispatcher before you deliver."
    />
  );
}
