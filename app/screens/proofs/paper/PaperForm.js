import { useState } from 'react';
import { View } from 'react-native';
import { deliveredLines, quantityErrors } from '../../../../domain/proofs/quantities';
import { paperProofSchema, PROOF_LIMITS } from '../../../../domain/proofs/schemas';
import DateTimeField from '../../../components/forms/DateTimeField';
import Field from '../../../components/forms/Field';
import { FieldError } from '../../../components/forms/FieldFrame';
import FieldPair from '../../../components/forms/FieldPair';
import LeaveGuard from '../../../components/forms/LeaveGuard';
import Select from '../../../components/forms/Select';
import Screen from '../../../components/frame/Screen';
import PhotoRoll from '../../../components/proofs/PhotoRoll';
import QuantityLine from '../../../components/proofs/QuantityLine';
import { dispatcherSentence } from '../../../components/tasks/conflict';
import Button from '../../../components/ui/Button';
import Notice from '../../../components/ui/Notice';
import Section from '../../../components/ui/Section';
import Text from '../../../components/ui/Text';
import { useEnterPaperProof, useHolders, usePaperPhotos } from '../../../services/paperProof.service';
import { serverNow } from '../../../sync/core/clock';

export const TITLE = 'Complete from paper';

function mistakesIn(body, task, quantities) {
  const issues = paperProofSchema.safeParse(body).error?.issues ?? [];
  return {
    ...Object.fromEntries(issues.map(({ path, message }) => [path[0], message])),
    ...(!body.driverId && { driverId: 'Choose who delivered it.' }),
    ...(!body.deliveredAt && { deliveredAt: 'Give the date and the time.' }),
    ...quantityErrors(task.stock, quantities),
  };
}

export default function PaperForm({ task, finished, onFinished }) {
  const holders = useHolders(task);
  const { roll, picking, files } = usePaperPhotos();
  const entering = useEnterPaperProof(task.id, files, onFinished);
  const [openedAt] = useState(() => new Date(serverNow()));
  const [entered, setEntered] = useState({});
  const [tried, setTried] = useState(false);

  // With several, a default would put a delivery in the wrong driver's name.
  const onlyHolder = holders.length === 1 ? holders[0].id : null;
  const values = {
    driverId: onlyHolder,
    deliveredAt: openedAt,
    reason: '',
    signerName: '',
    quantities: {},
    ...entered,
  };
  const { quantities, deliveredAt, ...typed } = values;
  const body = {
    ...typed,
    version: task.version,
    photoKeys: roll.photos.map(({ id }) => id),
    deliveredAt: deliveredAt?.toISOString(),
    delivered: deliveredLines(task.stock, Object.values(quantities)),
  };
  const mistakes = mistakesIn(body, task, quantities);
  const errors = { ...entering.error?.fields, ...(tried && mistakes) };

  function enter(changes) {
    if (entering.isError) entering.reset();
    setEntered((before) => ({ ...before, ...changes }));
  }
  const input = (name) => ({
    value: values[name],
    error: errors[name],
    onChange: (value) => enter({ [name]: value }),
  });

  function submit() {
    setTried(true);
    if (Object.keys(mistakes).length === 0) entering.mutate(body);
  }

  const footer = (
    <>
      <Notice tone="danger" message={dispatcherSentence(entering.error)} />
      <FieldError error={tried && Object.keys(mistakes).length > 0 && 'Check the marked fields.'} />
      <Button title="Complete task" loading={entering.isPending} onPress={submit} />
    </>
  );
  const chooseFile = roll.photos.length < roll.limit && (
    <Button
      compact
      variant="quiet"
      icon="image-outline"
      title="Choose a file"
      onPress={() => picking.mutate()}
    />
  );

  return (
    <Screen title={TITLE} footer={footer}>
      <View>
        <Text variant="button">{task.title}</Text>
        <Text variant="secondary">{`${task.customerName} · ${task.address}`}</Text>
      </View>
      <Notice
        tone="neutral"
        message="For when the driver’s phone cannot send the proof. The record and the receipt will say that the office entered it. This cannot be undone."
      />
      <Section title="The paper note" hint="It stays off the customer’s copy." trailing={chooseFile}>
        <PhotoRoll roll={{ ...roll, subject: `The paper note for ${task.customerName}` }} />
        <FieldError error={picking.error?.message ?? errors.photoKeys} />
      </Section>
      <Field
        label="Reason"
        placeholder="Flat battery, lost phone…"
        maxLength={PROOF_LIMITS.reason}
        {...input('reason')}
      />
      <FieldPair>
        <Select
          label="Delivered by"
          placeholder="Choose a driver"
          hint="For anyone else, send the task to them first."
          options={holders.map(({ id, displayName }) => ({ value: id, label: displayName }))}
          {...input('driverId')}
        />
        <DateTimeField label="Delivered at" {...input('deliveredAt')} />
      </FieldPair>
      <Field label="Received by (optional)" maxLength={PROOF_LIMITS.signerName} {...input('signerName')} />
      {task.stock.length > 0 && (
        <Section title="Delivered">
          {task.stock.map((line) => (
            <QuantityLine
              key={line.id}
              line={line}
              entry={quantities[line.id]}
              error={errors[line.id]}
              onChange={(entry) =>
                enter({ quantities: { ...quantities, [line.id]: { ...entry, stockLineId: line.id } } })
              }
            />
          ))}
        </Section>
      )}
      <LeaveGuard unsaved={!finished && roll.photos.length + Object.keys(entered).length > 0} />
    </Screen>
  );
}
