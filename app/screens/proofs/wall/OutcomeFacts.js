import { View } from 'react-native';
import { isFailure } from '../../../../domain/proofs/outcomes';
import { reasonText } from '../../../../domain/tasks/reasons';
import Flags from '../../../components/proofs/Flags';
import ProofRecord from '../../../components/proofs/ProofRecord';
import { formatExactly } from '../../../components/proofs/proofWords';
import ReceiptButtons from '../../../components/proofs/ReceiptButtons';
import LabelledValue from '../../../components/ui/LabelledValue';
import Notice from '../../../components/ui/Notice';
import QueryState from '../../../components/ui/QueryState';
import Section from '../../../components/ui/Section';
import Text from '../../../components/ui/Text';

function Failure({ outcome }) {
  return (
    <Section title="Failed attempt" hint={outcome.driverName}>
      <Notice tone="danger" message={reasonText(outcome.reason, outcome.note)} />
      <Flags flags={outcome.flags} />
      <LabelledValue icon="time-outline" label="Reported" value={formatExactly(outcome.capturedAt)} />
      <ReceiptButtons outcome={outcome} />
    </Section>
  );
}

/** `pod` is the query for a proof's whole record. */
export default function OutcomeFacts({ outcome, pod }) {
  return (
    <>
      <View>
        <Text variant="strong">{[outcome.reference, outcome.title].filter(Boolean).join(' · ')}</Text>
        <Text variant="secondary">{outcome.address}</Text>
      </View>
      {isFailure(outcome) ? (
        <Failure key={outcome.id} outcome={outcome} />
      ) : (
        <QueryState query={pod}>{(record) => <ProofRecord pod={record} />}</QueryState>
      )}
    </>
  );
}
