import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { stockName } from '../../../domain/proofs/quantities';
import {
  describeScans,
  hasAnyCode,
  matchScans,
  MAX_SCANS,
  NOT_IN_STOCK,
  scansByLine,
  scanSummary,
  standingOf,
} from '../../../domain/proofs/scans';
import CountLine from '../../components/scanning/CountLine';
import Scanner from '../../components/scanning/Scanner';
import useWhoseParcel from '../../components/scanning/useWhoseParcel';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import IconButton from '../../components/ui/IconButton';
import Notice from '../../components/ui/Notice';
import Section from '../../components/ui/Section';
import { space } from '../../constants/theme';
import { linesOf } from '../../sync/proofs/proofDraft';

/** A CountLine for each stock line with a code, and for each other code that was recorded. */
function tallyOf(draft) {
  const { task } = draft;
  const proof = { task, delivered: linesOf(draft), scans: matchScans(task.stock, draft.scans ?? []) };
  const inStock = scansByLine(proof).map(({ scans, ...line }) => ({
    id: line.stockLineId,
    inStock: true,
    code: scans[0]?.code,
    name: stockName(line),
    detail: describeScans(scans),
    counted: scans.length,
    expected: line.deliveredQty,
  }));
  const others = scanSummary(proof)
    .filter(({ stockLineId }) => !stockLineId)
    .map(({ code, name, words }) => ({
      ...standingOf(task, proof.scans, code),
      id: code,
      code,
      name: name ?? NOT_IN_STOCK,
      detail: `${words} · ${code}`,
    }));
  return [...inStock, ...others];
}

function Counted({ line, editor }) {
  const { id, inStock, code, name, counted, expected } = line;
  return (
    <View>
      <CountLine {...line}>
        <IconButton
          icon="backspace-outline"
          label={`Remove a scan: ${name}`}
          disabled={!code}
          onPress={() => editor.removeScan(code)}
        />
      </CountLine>
      {inStock && counted !== expected && (
        <Button
          variant="link"
          compact
          title={`Record ${counted} as delivered`}
          aria-label={`Record ${counted} as delivered: ${name}`}
          style={styles.mend}
          onPress={() => editor.setQuantity(id, { deliveredQty: counted })}
        />
      )}
    </View>
  );
}

/** Counts the parcels at the door against the task's stock. */
export default function DoorScans({ draft, editor, warning }) {
  const { task, scans = [] } = draft;
  const [scanning, setScanning] = useState(false);
  const whose = useWhoseParcel();
  if (!hasAnyCode(task) && scans.length === 0) return null;

  function count(scan) {
    const { name, counted, expected } = standingOf(task, scans, scan.code);
    editor.addScan(scan);
    return {
      tone: 'success',
      title: name ? `${name}: ${counted + 1} of ${expected}` : 'Code recorded',
      action: { title: 'Undo', onPress: () => void editor.removeScan(scan.code) },
    };
  }

  function judge(scan) {
    const { name, counted, expected } = standingOf(task, scans, scan.code);
    const overrule = (title) => ({ title, onPress: () => count(scan) });
    if (scans.length >= MAX_SCANS)
      return { tone: 'danger', title: `A proof holds ${MAX_SCANS} scans at most` };
    if (counted < expected) return count(scan);
    if (name)
      return { tone: 'warning', title: `${name}: all counted already`, action: overrule('Count one more') };
    return (
      whose(scan.code, [task]) ?? {
        tone: 'warning',
        unknown: true,
        title: NOT_IN_STOCK,
        message: scan.code,
        action: overrule('Record it anyway'),
      }
    );
  }

  const tally = tallyOf(draft);
  return (
    <Section title="Parcels">
      {scans.length > 0 && (
        <Card flush>
          {tally.map((line) => (
            <Counted key={line.id} line={line} editor={editor} />
          ))}
        </Card>
      )}
      <Button
        variant="secondary"
        icon="barcode-outline"
        title="Scan parcels"
        onPress={() => setScanning(true)}
      />
      {scanning && (
        <Scanner title={task.customerName} onCode={judge} onClose={() => setScanning(false)}>
          <Notice tone="danger" message={warning} />
          {tally.map((line) => (
            <CountLine key={line.id} {...line} />
          ))}
        </Scanner>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  mend: { alignSelf: 'flex-start', marginLeft: space.gutter },
});
