import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../../constants/theme';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** Over the camera's picture: which named photo to take now. `shots` is from useShots. */
export default function ShotPrompt({ shots: { all, current, skip, finished } }) {
  if (!current && !finished) return null;
  return (
    <Row style={[styles.prompt, finished && styles.finished]}>
      <Icon name={current ? 'camera' : 'checkmark-circle'} color={current ? colors.accent : colors.success} />
      <Text variant="button" aria-live="polite" numberOfLines={4} style={styles.words}>
        {current
          ? `${current.label}, ${all.indexOf(current) + 1} of ${all.length}`
          : 'That is every photo needed'}
      </Text>
      {current && (
        <Button variant="link" compact title={current.required ? 'Later' : 'Skip'} onPress={skip} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  prompt: {
    minHeight: sizes.input,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.scrim,
  },
  finished: { borderColor: colors.success },
  words: { flex: 1, paddingVertical: space.sm },
});
