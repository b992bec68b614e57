import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { changedAfterSigning } from '../../../domain/proofs/quantities';
import { PROOF_LIMITS } from '../../../domain/proofs/schemas';
import Questions from '../../components/answers/Questions';
import Button from '../../components/ui/Button';
import Dialog from '../../components/overlays/Dialog';
import Field from '../../components/forms/Field';
import { FieldError } from '../../components/forms/FieldFrame';
import IconButton from '../../components/ui/IconButton';
import Notice from '../../components/ui/Notice';
import DoorWarnings from '../../components/proofs/DoorWarnings';
import OpenSteps from '../../components/proofs/OpenSteps';
import PhotoRoll from '../../components/proofs/PhotoRoll';
import QuantityLine from '../../components/proofs/QuantityLine';
import SignatureBox from '../../components/proofs/SignatureBox';
import Screen from '../../components/frame/Screen';
import Section from '../../components/ui/Section';
import useFinishTask from '../../components/tasks/useFinishTask';
import Text from '../../components/ui/Text';
import { showToast } from '../../stores/toasts';
import { colors, sizes, space } from '../../constants/theme';
import { goBack } from '../../services/navigation.service';
import { useOwnPosition } from '../../services/location.service';
import {
  capturePoint,
  hasWork,
  linesOf,
  missingFromDraft,
  unseenStockChanges,
} from '../../sync/proofs/proofDraft';
import DoorScans from './DoorScans';
import FormChange from './FormChange';

export const TITLE = 'Proof of delivery';

export default function ProofForm({ draft, editor, roll, reviewAhead, earlierVisit, tickable }) {
  const page = useRef(null);
  const form = useRef(null);
  const [parts] = useState(() => new Map());
  const pad = useRef(null);
  const [touchingPad, setTouchingPad] = useState(false);
  const [tried, setTried] = useState(false);
  const [discarding, setDiscarding] = useState(false);
  const { position } = useOwnPosition();
  const { task, photos, quantities, strokes, signerName, note } = draft;

  const finish = useFinishTask(task);

  const missing = missingFromDraft(draft);
  const stillNeeded = [...new Set(Object.values(missing))].join(' · ');
  const errors = tried ? missing : {};

  const submitting = useMutation({
    mutationFn: () => editor.submit({ position, storeSignature: () => pad.current.store() }),
    onSuccess: () => finish('Proof submitted', 'success'),
    onError: ({ message }) => showToast(message, { tone: 'danger', title: 'Not submitted' }),
  });

  const part = (name) => ({ collapsable: false, ref: (view) => void parts.set(name, view) });

  function pointOutMissing() {
    setTried(true);
    const [first] = Object.keys(missing);
    if (first === 'signerName') page.current.scrollToEnd();
    else parts.get(first).measureLayout(form.current, (_x, y) => page.current.scrollTo({ y }));
  }

  function discard() {
    if (!earlierVisit) goBack();
    editor.discard();
  }

  const footer = (
    <>
      <Notice tone="danger" message={roll.warning} />
      <Text
        variant="caption"
        center
        role="status"
        color={tried && stillNeeded ? colors.danger : colors.secondary}
      >
        {stillNeeded || 'Ready to submit'}
      </Text>
      <Button
        title="Submit"
        aria-label="Submit proof"
        loading={submitting.isPending}
        onPress={stillNeeded ? pointOutMissing : () => submitting.mutate()}
      />
    </>
  );

  return (
    <Screen
      title={TITLE}
      actions={
        hasWork(draft) && (
          <IconButton icon="trash-outline" label="Discard proof" onPress={() => setDiscarding(true)} />
        )
      }
      scrollProps={{ ref: page, scrollEnabled: !touchingPad }}
      footer={footer}
    >
      <View ref={form} collapsable={false} style={styles.form}>
        <View>
          <Text variant="button">{task.customerName}</Text>
          <Text variant="secondary">{task.address}</Text>
        </View>
        {earlierVisit && (
          <Notice
            tone="warning"
            title="This proof is from an earlier visit"
            message="If you delivered then, submit it: the dispatcher will review it."
            action={{ title: 'Start a fresh proof', onPress: () => setDiscarding(true) }}
          />
        )}
        <DoorWarnings
          task={task}
          place={capturePoint(draft, position)}
          reviewAhead={!earlierVisit && reviewAhead}
        />
        <FormChange draft={draft} task={tickable} onSwitch={editor.switchForm} />

        <Section
          {...part('photoKeys')}
          title="Photos"
          trailing={<Text variant="secondary">{`${photos.length} of ${roll.limit}`}</Text>}
        >
          <PhotoRoll roll={roll} startInCamera={photos.length === 0} />
          <FieldError error={errors.photoKeys} />
        </Section>

        <Questions
          form={draft.form}
          entries={draft.entries}
          showErrors={tried}
          onEnter={editor.enter}
          propsOf={part}
        />

        {tickable && <OpenSteps task={tickable} />}

        {missing.stock && (
          <View {...part('stock')}>
            <Notice
              tone={errors.stock ? 'danger' : 'warning'}
              title="The office changed the stock"
              message={unseenStockChanges(draft).join('\n')}
              action={{ title: 'I have checked', onPress: () => editor.update({ stockSeen: task.stock }) }}
            />
          </View>
        )}

        <DoorScans draft={draft} editor={editor} warning={roll.warning} />

        {task.stock.length > 0 && (
          <Section title="Delivered">
            {task.stock.map((line) => (
              <View key={line.id} {...part(line.id)}>
                <QuantityLine
                  line={line}
                  entry={quantities[line.id]}
                  error={errors[line.id]}
                  onChange={(entry) => editor.setQuantity(line.id, entry)}
                />
              </View>
            ))}
            {linesOf(draft).some(changedAfterSigning) && (
              <Notice
                tone="warning"
                message="A quantity changed after signing. Clear the signature and ask for a new one, or the proof will show both figures."
              />
            )}
          </Section>
        )}

        <Field
          multiline
          label="Note (optional)"
          placeholder="Where you left it, or who took it"
          maxLength={PROOF_LIMITS.note}
          inputStyle={{ minHeight: sizes.target }}
          value={note}
          onChange={(text) => editor.update({ note: text })}
        />

        <View {...part('signatureKey')}>
          <SignatureBox
            padRef={pad}
            required={task.requiresSignature}
            strokes={strokes}
            signerName={signerName}
            errors={errors}
            onChange={editor.update}
            onTouching={setTouchingPad}
          />
        </View>
      </View>

      <Dialog
        visible={discarding}
        tone="danger"
        icon="trash-outline"
        title="Discard this proof?"
        message="Its photos, answers and signature are deleted from this device. To finish later, just go back: it is saved."
        confirm={{ title: 'Discard', onPress: discard }}
        onClose={() => setDiscarding(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.gutter },
});
