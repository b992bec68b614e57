import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { photoFields } from '../../../domain/forms/answers';
import Questions from '../../components/answers/Questions';
import ShotRow from '../../components/answers/ShotRow';
import Section from '../../components/ui/Section';
import Text from '../../components/ui/Text';
import { colors, radii, space } from '../../constants/theme';
import { typedForm } from './formValues';

/** The form that is being built, drawn by the driver's own parts. What is answered here goes nowhere. */
export default function FormPreview({ control }) {
  const { name, fields } = typedForm(useWatch({ control }));
  const [entries, setEntries] = useState({});
  const form = {
    name: name.trim() || 'New form',
    fields: fields.map((field, index) => ({
      ...field,
      id: `${field.kind} ${index}`,
      label: field.label.trim() || `Question ${index + 1}`,
      options: [...new Set(field.options)],
    })),
  };
  const shots = photoFields(form);
  return (
    <View role="group" aria-label="Preview" style={styles.preview}>
      <Text variant="caption" center>
        As the driver sees it. Try an answer: nothing is sent.
      </Text>
      <View style={styles.phone}>
        <Section
          title="Photos"
          hint={!shots.some(({ required }) => required) && 'Every proof needs at least one.'}
        >
          {shots.map((shot) => (
            <ShotRow key={shot.id} shot={shot} />
          ))}
        </Section>
        <Questions {...{ form, entries }} onEnter={(id, entry) => setEntries({ ...entries, [id]: entry })} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.sm },
  phone: {
    gap: space.gutter,
    padding: space.lg,
    borderRadius: radii.dialog,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
});
