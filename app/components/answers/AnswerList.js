import { StyleSheet } from 'react-native';
import { answerLines } from '../../../domain/forms/wording';
import { colors, space } from '../../constants/theme';
import LabelledValue from '../ui/LabelledValue';
import Row from '../ui/Row';
import Stretch from '../ui/Stretch';
import Text from '../ui/Text';

/** A Pod's form as it was answered. A photo that was taken is left out, since the gallery shows it by name. */
export default function AnswerList({ pod }) {
  if (!pod.form) return null;
  const lines = answerLines(pod).filter(({ photoKey }) => !photoKey);
  return (
    <LabelledValue icon="clipboard-outline" label="Form" value={pod.form.name}>
      {lines.map(({ fieldId, label, answered, text, remark, flagged }) => (
        <Row key={fieldId} wrap style={styles.line}>
          <Stretch>
            <Text variant="secondary">{label}</Text>
          </Stretch>
          <Stretch>
            <Text selectable variant={answered ? 'strong' : 'secondary'} color={flagged && colors.accent}>
              {text}
            </Text>
            {remark && (
              <Text variant="caption" color={flagged && colors.accent}>
                {remark}
              </Text>
            )}
          </Stretch>
        </Row>
      ))}
    </LabelledValue>
  );
}

const styles = StyleSheet.create({
  line: {
    alignItems: 'flex-start',
    marginTop: space.sm,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
