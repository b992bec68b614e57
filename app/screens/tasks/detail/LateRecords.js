import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  describeRecord,
  lateRecordsOf,
  needsConverting,
  RECORD_KIND_LABELS,
  RECORD_REASON_LABELS,
  RECORD_STATE_LABELS,
  wouldFailTask,
} from '../../../../domain/tasks/lateRecords';
import ConfirmDialog from '../../../components/overlays/ConfirmDialog';
import Flags from '../../../components/proofs/Flags';
import Gallery from '../../../components/proofs/Gallery';
import { formatMoment } from '../../../components/tasks/formatting';
import Button from '../../../components/ui/Button';
import Notice from '../../../components/ui/Notice';
import Row from '../../../components/ui/Row';
import Section from '../../../components/ui/Section';
import Text from '../../../components/ui/Text';
import { useReviewLateRecord } from '../../../services/lateRecords.service';
import CostDialog from './CostDialog';

const UNCHANGED = 'It stays on record, and the task carries on as it is.';
const SET_ASIDE = { verb: 'Set aside', effect: UNCHANGED };

function acceptanceOf(task, record) {
  if (record.kind === 'cost') return { verb: 'Accept cost', effect: 'It counts in the task’s costs.' };
  if (record.kind === 'cost_removal')
    return { verb: 'Remove cost', effect: 'It is left out of the task’s costs.' };
  return wouldFailTask(task, record)
    ? { verb: 'Mark failed', effect: 'The task ends as failed, for this reason.' }
    : { verb: 'Accept report', effect: UNCHANGED };
}

function Decision({ task, record }) {
  const review = useReviewLateRecord(record);
  const [decision, setDecision] = useState(null);
  const close = () => setDecision(null);
  const choices = { set_aside: SET_ASIDE, accept: acceptanceOf(task, record) };
  const converting = decision === 'accept' && needsConverting(task, record);
  return (
    <>
      <Row wrap>
        {Object.entries(choices).map(([choice, { verb }]) => (
          <Button
            key={choice}
            compact
            variant={choice === 'accept' ? 'primary' : 'secondary'}
            title={verb}
            style={styles.choice}
            onPress={() => setDecision(choice)}
          />
        ))}
      </Row>
      {converting && (
        <CostDialog
          task={task}
          cost={{ id: record.cost.id, label: record.cost.label }}
          title="Convert this cost"
          message={`${describeRecord(record)}. Enter it in the task’s currency.`}
          onSave={(cost) => review('accept', cost)}
          onClose={close}
        />
      )}
      {decision && !converting && (
        <ConfirmDialog
          tone="warning"
          icon="document-text-outline"
          title={`${choices[decision].verb}?`}
          message={`${choices[decision].effect} ${record.driverName} is told.`}
          confirmTitle="Confirm"
          onConfirm={() => review(decision)}
          onClose={close}
        />
      )}
    </>
  );
}

function LateRecord({ task, record, readOnly }) {
  const { kind, state, driverName, at, photoKeys, reviewReason, reviewedAt, reviewedByName } = record;
  const reason = `${RECORD_REASON_LABELS[reviewReason]}.`;
  return (
    <Section title={RECORD_KIND_LABELS[kind]} hint={`${driverName} · ${formatMoment(at)}`}>
      <Text selectable variant="strong">
        {describeRecord(record)}
      </Text>
      <Flags flags={record.flags} />
      {photoKeys.length > 0 && (
        <Gallery name="Report photo" photos={photoKeys.map((mediaKey) => ({ mediaKey }))} />
      )}
      {state === 'review' ? (
        <Notice tone="warning" title="This needs your decision" message={reason} />
      ) : (
        <Notice
          tone="neutral"
          message={`${reason} ${RECORD_STATE_LABELS[state]} by ${reviewedByName}, ${formatMoment(reviewedAt)}.`}
        />
      )}
      {state === 'review' && !readOnly && <Decision task={task} record={record} />}
    </Section>
  );
}

/** For dispatchers: the failure reports and costs that the task would not take from its drivers. */
export default function LateRecords({ task, readOnly }) {
  return lateRecordsOf(task)
    .filter(({ state }) => state !== 'replaced')
    .map((record) => <LateRecord key={record.id} task={task} record={record} readOnly={readOnly} />);
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
