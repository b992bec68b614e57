import { NOT_IN_STOCK, scanSummary } from '../../../domain/proofs/scans';
import LabelledValue from '../ui/LabelledValue';
import Text from '../ui/Text';

export default function ProofScans({ pod }) {
  const codes = scanSummary(pod);
  if (codes.length === 0) return null;
  return (
    <LabelledValue icon="barcode-outline" label="Scans">
      {codes.map(({ code, name, words }) => (
        <Text key={code} selectable>
          {`${name ?? NOT_IN_STOCK}: ${words} `}
          <Text variant="caption">{code}</Text>
        </Text>
      ))}
    </LabelledValue>
  );
}
