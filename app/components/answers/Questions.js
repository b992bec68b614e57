import { StyleSheet, View } from 'react-native';
import { questionsOf, readEntry } from '../../../domain/forms/answers';
import { ANSWER_KINDS } from '../../../domain/forms/kinds';
import { space } from '../../constants/theme';
import Notice from '../ui/Notice';
import Section from '../ui/Section';
import Text from '../ui/Text';
import { CONTROLS } from './controls';

function Question({ field, entry = {}, showError, onChange }) {
  const { control, ...settings } = ANSWER_KINDS[field.kind].input(field);
  const Control = CONTROLS[control];
  const { error, doubt } = readEntry(field, entry);
  return (
    <>
      <Text variant="strong">
        {field.label}
        {!field.required && <Text variant="caption"> (optional)</Text>}
      </Text>
      <Control {...{ field, entry, onChange }} error={showError ? error : undefined} {...settings} />
      <Notice tone="warning" icon="flag-outline" message={doubt} />
    </>
  );
}

/** A form's questions, its photos aside. `propsOf(fieldId)` go to the view around each. */
export default function Questions({ form, entries, showErrors, onEnter, propsOf }) {
  const questions = questionsOf(form);
  if (questions.length === 0) return null;
  return (
    <Section title={form.name}>
      {questions.map((field) => (
        <View key={field.id} style={styles.question} {...propsOf?.(field.id)}>
          <Question
            field={field}
            entry={entries?.[field.id]}
            showError={showErrors}
            onChange={(entry) => onEnter(field.id, entry)}
          />
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  question: { gap: 6, marginBottom: space.xs },
});
