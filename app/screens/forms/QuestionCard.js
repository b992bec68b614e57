import { StyleSheet } from 'react-native';
import { ANSWER_KINDS } from '../../../domain/forms/kinds';
import Checkbox from '../../components/forms/Checkbox';
import FieldPair from '../../components/forms/FieldPair';
import FormField from '../../components/forms/FormField';
import Card from '../../components/ui/Card';
import IconButton from '../../components/ui/IconButton';
import Row from '../../components/ui/Row';
import Stretch from '../../components/ui/Stretch';
import { colors, space } from '../../constants/theme';

// The number pads have no minus.
const LIMIT = { placeholder: 'Any', keyboardType: 'numbers-and-punctuation' };
const SETTINGS = {
  options: { label: 'Choices', placeholder: 'One on each line', multiline: true, numberOfLines: 6 },
  unit: { label: 'Unit', placeholder: '°C, kg, EUR', autoCapitalize: 'none', autoCorrect: false },
  min: { label: 'Lowest', ...LIMIT },
  max: { label: 'Highest', ...LIMIT },
};

export default function QuestionCard({ control, index, kind, onUp, onDown, onRemove }) {
  const { label, icon, settings } = ANSWER_KINDS[kind];
  const number = index + 1;
  const input = (name, what) => ({
    control,
    name: `fields.${index}.${name}`,
    'aria-label': `Question ${number} ${what.toLowerCase()}`,
  });
  const tool = (onPress) => ({ onPress, disabled: !onPress, color: colors.label });
  return (
    <Card role="group" aria-label={`Question ${number}`}>
      <FormField
        {...input('label', label)}
        label={`${number}. ${label}`}
        icon={icon}
        placeholder="What to ask for"
      />
      {settings.length > 0 && (
        <FieldPair least={90}>
          {settings.map((name) => (
            <FormField key={name} {...input(name, SETTINGS[name].label)} {...SETTINGS[name]} />
          ))}
        </FieldPair>
      )}
      <Row wrap gap={0} style={styles.tools}>
        <Stretch>
          <FormField {...input('required', 'Required')} as={Checkbox} label="Required" />
        </Stretch>
        <Row gap={0}>
          <IconButton icon="arrow-up" label={`Move question ${number} up`} {...tool(onUp)} />
          <IconButton icon="arrow-down" label={`Move question ${number} down`} {...tool(onDown)} />
          <IconButton icon="trash-outline" label={`Remove question ${number}`} {...tool(onRemove)} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tools: { marginVertical: -space.sm, marginRight: -space.md },
});
