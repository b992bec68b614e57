import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../constants/theme';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** One option of a radio group, for choices that need a line of `detail` to decide between. */
export default function ChoiceRow({ leading, title, detail, warning, chosen, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen]}
    >
      {leading}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color={colors.secondary}>
          {detail}
        </Text>
        {warning ? (
          <Text variant="caption" color={colors.danger}>
            {warning}
          </Text>
        ) : null}
      </View>
      <Icon
        name={chosen ? 'radio-button-on' : 'radio-button-off'}
        color={chosen ? colors.accent : colors.label}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.panel, borderColor: colors.text },
  words: { flex: 1, minWidth: 0 },
});
