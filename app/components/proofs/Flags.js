import { FLAG_LABELS } from '../../../domain/proofs/flags';
import Pill from '../ui/Pill';
import Row from '../ui/Row';

/** The flags of a proof or a failure. */
export default function Flags({ flags = [] }) {
  if (flags.length === 0) return null;
  return (
    <Row wrap>
      {flags.map((flag) => (
        <Pill key={flag} tone="warning" icon="flag-outline" label={FLAG_LABELS[flag]} />
      ))}
    </Row>
  );
}
