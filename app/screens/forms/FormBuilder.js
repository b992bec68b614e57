import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FieldError } from '../../components/forms/FieldFrame';
import FormField, { submitting } from '../../components/forms/FormField';
import LeaveGuard from '../../components/forms/LeaveGuard';
import resolverOf from '../../components/forms/resolverOf';
import SwitchRow from '../../components/forms/SwitchRow';
import Screen from '../../components/frame/Screen';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import Segments from '../../components/ui/Segments';
import useIsWide from '../../components/ui/useIsWide';
import { sizes, space } from '../../constants/theme';
import { useAdmin } from '../../services/admin.service';
import { goBack } from '../../services/navigation.service';
import { showToast } from '../../stores/toasts';
import FormPreview from './FormPreview';
import { readValues, valuesOf } from './formValues';
import QuestionFields from './QuestionFields';

const resolver = resolverOf(readValues);

const SIDES = [
  { value: 'build', label: 'Build' },
  { value: 'preview', label: 'Preview' },
];

const Pane = (pane) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.pane} {...pane} />
);

/** Edits the form that was `opened`, or makes a new one without it. */
export default function FormBuilder({ title, opened }) {
  const form = useForm({ defaultValues: valuesOf(opened), resolver });
  const { control } = form;
  const { errors, isDirty, isSubmitting } = form.formState;
  const { saveForm } = useAdmin();
  const wide = useIsWide();
  const [side, setSide] = useState('build');
  const [version, setVersion] = useState(opened?.version);
  const [savedMeanwhile, setSavedMeanwhile] = useState(null);
  const [finished, setFinished] = useState(false);

  useEffect(() => {
    if (finished) goBack();
  }, [finished]);

  const submit = submitting(form, async (values) => {
    try {
      const { name } = await saveForm(opened?.id, { ...values, version });
      showToast(`“${name}” is saved.`, { tone: 'success' });
      setFinished(true);
    } catch (error) {
      if (!error.form) throw error;
      setVersion(error.form.version);
      setSavedMeanwhile(error.form);
    }
  });

  function save() {
    setSide('build');
    return submit();
  }

  function takeTheirs() {
    form.reset(valuesOf(savedMeanwhile));
    setSavedMeanwhile(null);
  }

  const { root: refusal, ...fieldErrors } = errors;
  const footer = (
    <View style={[styles.page, styles.footer]}>
      {savedMeanwhile && (
        <Notice
          tone="warning"
          message="This form was changed after you opened it. Save again to replace that with yours."
          action={{ title: 'Drop my changes', onPress: takeTheirs }}
        />
      )}
      <Notice tone="danger" message={refusal?.message} />
      <FieldError error={Object.keys(fieldErrors).length > 0 && 'Check the marked fields.'} />
      <Button title="Save form" loading={isSubmitting} onPress={save} style={wide && styles.wideButton} />
    </View>
  );

  const previewing = !wide && side === 'preview';
  return (
    <Screen title={title} scroll={false} fullWidth={wide} footer={footer}>
      {!wide && (
        <Segments label="Show" options={SIDES} value={side} onChange={setSide} style={styles.sides} />
      )}
      <View style={[styles.page, styles.panes]}>
        <Pane style={[styles.fill, previewing && styles.hidden]}>
          <FormField
            control={control}
            name="name"
            label="Name"
            autoFocus={wide && !opened}
            hint={opened && 'Tasks that already have this form keep it as it was.'}
          />
          <QuestionFields control={control} error={(errors.fields?.root ?? errors.fields)?.message} />
          {opened && (
            <FormField
              control={control}
              name="active"
              as={SwitchRow}
              label="In use"
              hint="Turn it off to retire the form: no new task can take it."
            />
          )}
        </Pane>
        {(wide || previewing) && (
          <Pane tabIndex={0} style={wide ? styles.beside : styles.fill}>
            <FormPreview control={control} />
          </Pane>
        )}
      </View>
      <LeaveGuard unsaved={isDirty && !finished} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: sizes.content + sizes.form, alignSelf: 'center' },
  panes: { flex: 1, flexDirection: 'row' },
  pane: { padding: space.gutter, paddingTop: space.md, gap: space.lg },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  beside: { flexGrow: 0, width: sizes.form },
  sides: { marginHorizontal: space.gutter, marginBottom: space.xs },
  footer: { gap: space.sm },
  wideButton: { alignSelf: 'flex-end', minWidth: 220 },
});
