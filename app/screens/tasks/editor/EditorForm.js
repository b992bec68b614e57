import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { isOpen } from '../../../../domain/tasks/statuses';
import Button from '../../../components/ui/Button';
import Checkbox from '../../../components/forms/Checkbox';
import DecimalField from '../../../components/forms/DecimalField';
import { FieldError } from '../../../components/forms/FieldFrame';
import FormField, { submitting } from '../../../components/forms/FormField';
import LeaveGuard from '../../../components/forms/LeaveGuard';
import Notice from '../../../components/ui/Notice';
import Pinned from '../../../components/ui/Pinned';
import PlaceFields from '../../../components/places/PlaceFields';
import Row from '../../../components/ui/Row';
import Screen from '../../../components/frame/Screen';
import Section from '../../../components/ui/Section';
import Segments from '../../../components/ui/Segments';
import FieldPair from '../../../components/forms/FieldPair';
import { PRIORITY_CHOICES } from '../../../components/tasks/filterChoices';
import RecipientField from '../../../components/tasks/RecipientField';
import resolverOf from '../../../components/forms/resolverOf';
import Text from '../../../components/ui/Text';
import { showToast } from '../../../stores/toasts';
import useIsWide from '../../../components/ui/useIsWide';
import useRoom from '../../../components/ui/useRoom';
import { space } from '../../../constants/theme';
import { goBack } from '../../../services/navigation.service';
import { serverNow } from '../../../sync/core/clock';
import FormChoice from './FormChoice';
import { CostLines, StepFields, StockFields } from './LineFields';
import { followingValues, readValues } from './taskForm';
import useSaveKey from './useSaveKey';
import useTaskSaving from './useTaskSaving';
import WindowFields from './WindowFields';

const resolver = resolverOf(readValues);

const SEND_TITLES = { assigneeId: 'Save and assign', groupId: 'Save and offer' };

const savedWords = ({ title }) => `“${title}” is saved.`;

/** What carries over may lie below the fold. */
function keptWords({ assigneeId, groupId, priority, requiresSignature, form }) {
  const kept = [
    'time window',
    assigneeId && 'driver',
    groupId && 'group',
    priority !== 'normal' && `${priority} priority`,
    requiresSignature && 'signature required',
    form && 'form',
  ];
  return `Kept for the next: ${kept.filter(Boolean).join(', ')}.`;
}

/** Edits `task`, or makes a new one without it. */
export default function EditorForm({ title, initialValues, task }) {
  const form = useForm({ defaultValues: initialValues, resolver });
  const { control } = form;
  const { errors, isDirty, isSubmitting } = form.formState;
  const recipient = useWatch({ control, name: 'recipient' });
  const save = useTaskSaving(form, task);
  const wide = useIsWide();
  const { cramped } = useRoom();
  const [finished, setFinished] = useState(false);
  const [batch, setBatch] = useState([]);
  const batchCount = batch.length;
  const scroller = useRef(null);
  const page = useRef(null);
  const unsent = !task || task.status === 'draft';

  useEffect(() => {
    if (finished) goBack();
  }, [finished]);

  useEffect(() => {
    if (batchCount > 0) scroller.current.scrollTo({ y: 0, animated: false });
  }, [batchCount]);

  const scrollTo = (view) => view.measureLayout(page.current, (_x, y) => scroller.current?.scrollTo({ y }));

  const saveAndLeave = submitting(form, async (details) => {
    showToast(savedWords(await save(details)), { tone: 'success' });
    setFinished(true);
  });
  // Said in the form, since a toast would lie over the next title.
  const saveAndGoOn = submitting(form, async (details) => {
    setBatch([...batch, await save(details)]);
    form.reset(followingValues(form.getValues(), serverNow()));
  });

  useSaveKey(task ? saveAndLeave : saveAndGoOn);

  const another = !task && (
    <Button
      variant="secondary"
      title={wide ? 'Save and add another' : 'Save and next'}
      disabled={isSubmitting}
      onPress={saveAndGoOn}
      style={wide ? styles.wideButton : styles.button}
    />
  );
  const { root: refusal, ...fieldErrors } = errors;
  const draftTitle = recipient.id ? SEND_TITLES[recipient.field] : 'Save draft';
  const last = (
    <Button
      title={unsent ? draftTitle : 'Save changes'}
      loading={isSubmitting}
      onPress={saveAndLeave}
      style={wide ? styles.wideButton : styles.button}
    />
  );
  // A cramped footer holds one button: in a batch, the one that goes on.
  const [atHand, atFormEnd] = cramped && batchCount > 0 ? [another, last] : [last, cramped && another];
  const footer = (
    <View style={[styles.page, styles.footer]}>
      <Notice tone="danger" message={refusal?.message} />
      <FieldError error={Object.keys(fieldErrors).length > 0 && 'Check the marked fields.'} />
      <Row wrap style={styles.buttons}>
        {wide && Platform.OS === 'web' && (
          <Text variant="caption" style={styles.half}>
            Ctrl+Enter saves{!task && ' and adds another'}.
          </Text>
        )}
        {!cramped && another}
        {atHand}
      </Row>
    </View>
  );

  const column = [styles.column, wide && styles.half];
  return (
    <Screen title={title} fullWidth={wide} footer={footer} scrollProps={{ ref: scroller }}>
      <View
        key={batchCount}
        ref={page}
        collapsable={false}
        style={[styles.page, styles.columns, wide && styles.sideBySide]}
      >
        <View style={column}>
          <Pinned
            as={Notice}
            tone="success"
            message={
              batchCount > 0 && `${savedWords(batch.at(-1))} ${batchCount} so far. ${keptWords(batch.at(-1))}`
            }
          />
          {task && isOpen(task) && (
            <Notice message="This task is live. Its driver is told what you change." />
          )}
          <Section title="Task">
            <FormField
              control={control}
              name="title"
              label="Title"
              autoFocus={!task && (wide || batchCount > 0)}
            />
            <FieldPair>
              <FormField
                control={control}
                name="customerName"
                label="Customer"
                icon="person-outline"
                autoCapitalize="words"
                autoComplete="off"
              />
              <FormField
                control={control}
                name="customerPhone"
                label="Phone (optional)"
                icon="call-outline"
                inputMode="tel"
                autoComplete="off"
              />
            </FieldPair>
            <PlaceFields
              form={form}
              onReveal={wide ? undefined : scrollTo}
              ifApproximate="there will be no ETA and the driver navigates by the address text"
            />
            <FormField control={control} name="instructions" label="Instructions (optional)" multiline />
            <FormField
              control={control}
              name="reference"
              label="Reference (optional)"
              icon="pricetag-outline"
              placeholder="Your order number"
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
            />
            <FieldPair least={160}>
              <FormField
                control={control}
                name="serviceMinutes"
                as={DecimalField}
                label="Minutes at the door"
                icon="timer-outline"
                selectTextOnFocus
              />
              <FormField
                control={control}
                name="load"
                as={DecimalField}
                label="Load (optional)"
                icon="cube-outline"
                hint="In the unit of your vehicles’ capacity."
              />
            </FieldPair>
          </Section>
        </View>
        <View style={column}>
          <Section title="Dispatch">
            <WindowFields form={form} />
            {unsent && (
              <FormField
                control={control}
                name="recipient"
                as={RecipientField}
                placeholder="Nobody yet (draft)"
              />
            )}
            <Text variant="label">Priority</Text>
            <FormField
              control={control}
              name="priority"
              as={Segments}
              label="Priority"
              options={PRIORITY_CHOICES}
            />
            <FormChoice control={control} task={task} />
            <FormField control={control} name="requiresSignature" as={Checkbox} label="Signature required" />
          </Section>
          <StepFields control={control} />
          <StockFields control={control} />
          <CostLines
            form={form}
            driverCosts={task?.costs.filter((cost) => cost.addedBy) ?? []}
            error={errors.costs?.message}
          />
          {atFormEnd}
        </View>
      </View>
      <LeaveGuard unsaved={isDirty && !finished} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: 1120, alignSelf: 'center' },
  columns: { gap: space.xl },
  sideBySide: { flexDirection: 'row', gap: space.xxl },
  column: { gap: space.xl },
  half: { flex: 1 },
  footer: { gap: space.sm },
  buttons: { justifyContent: 'flex-end' },
  button: { flexGrow: 1, paddingHorizontal: space.md },
  wideButton: { minWidth: 220 },
});
