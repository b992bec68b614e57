import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { PROOF_LIMITS } from '../../../domain/proofs/schemas';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Field from '../../components/Field';
import { FieldError } from '../../components/FieldFrame';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import DoorWarnings from '../../components/proof/DoorWarnings';
import PhotoRoll from '../../components/proof/PhotoRoll';
import QuantityLine from '../../components/proof/QuantityLine';
import SignatureBox from '../../components/proof/SignatureBox';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { showToast } from '../../components/toasts';
import { colors, sizes } from '../../constants/theme';
import { goBack, goTo } from '../../navigation/routes';
import { useOwnPosition } from '../../services/location.service';
import { capturePoint, hasWork, missingFromDraft } from '../../sync/proofDraft';

export const TITLE = 'Proof of delivery';

export default function ProofForm({ draft, editor, roll, reviewAhead }) {
  const page = useRef(null);
  const pad = useRef(null);
  const [touchingPad, setTouchingPad] = useState(false);
  const [tried, setTried] = useState(false);
  const [discarding, setDiscarding] = useState(false);
  const { position } = useOwnPosition();
  const { task, photos, quantities, strokes, signerName, note } = draft;

  const missing = missingFromDraft(draft);
  const stillNeeded = [...new Set(Object.values(missing))].join(' · ');
  const errors = tried ? missing : {};

  const submitting = useMutation({
    mutationFn: () => editor.submit({ position, storeSignature: () => pad.current.store() }),
    onSuccess() {
      showToast(task.title, { tone: 'success', title: 'Proof submitted' });
      goTo('MyTasks');
    },
    onError: ({ message }) => showToast(message, { tone: 'danger', title: 'Not submitted' }),
  });

  function pointOutMissing() {
    setTried(true);
    if (missing.photoKeys) page.current.scrollTo({ y: 0 });
    else if (missing.signatureKey || missing.signerName) page.current.scrollToEnd();
  }

  function discard() {
    goBack();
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
      <View>
        <Text variant="button">{task.customerName}</Text>
        <Text variant="secondary">{task.address}</Text>
      </View>
      <DoorWarnings task={task} place={capturePoint(draft, position)} reviewAhead={reviewAhead} />

      <Section
        title="Photos"
        trailing={<Text variant="secondary">{`${photos.length} of ${roll.limit}`}</Text>}
      >
        <PhotoRoll roll={roll} startInCamera={photos.length === 0} />
        <FieldError error={errors.photoKeys} />
      </Section>

      {task.stock.length > 0 && (
        <Section title="Delivered">
          {task.stock.map((line) => (
            <QuantityLine
              key={line.id}
              line={line}
              entry={quantities[line.id]}
              error={errors[line.id]}
              onChange={(entry) => editor.setQuantity(line.id, entry)}
            />
          ))}
          {draft.recounted && (
            <Notice
              tone="warning"
              message="A quantity changed after signing. Ask for a new signature if you can."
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

      <SignatureBox
        padRef={pad}
        required={task.requiresSignature}
        strokes={strokes}
        signerName={signerName}
        errors={errors}
        onChange={editor.update}
        onTouching={setTouchingPad}
      />

      <Dialog
        visible={discarding}
        tone="danger"
        icon="trash-outline"
        title="Discard this proof?"
        message="Its photos and signature are deleted from this device. To finish later, just go back: it is saved."
        confirm={{ title: 'Discard', onPress: discard }}
        onClose={() => setDiscarding(false)}
      />
    </Screen>
  );
}
