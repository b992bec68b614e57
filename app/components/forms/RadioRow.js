import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../constants/theme';
import Avatar from '../ui/Avatar';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** A driver or group to choose, with a line of `detail`. */
export default function RadioRow({ name, detail, chosen, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen]}
    >
      <Avatar name={name} size={32} />
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" color={colors.secondary}>
          {detail}
        </Text>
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
  },
  chosen: { backgroundColor: colors.panel, borderColor: colors.text },
  words: { flex: 1, minWidth: 0 },
});
