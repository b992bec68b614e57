import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../constants/theme';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

export default function Checkbox({ label, hint, value, onChange, disabled, trailing, style }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={hint ? `${label}, ${hint}` : label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <View style={[styles.box, value && styles.ticked]}>
        {value ? <Icon name="checkmark" size={18} color={colors.onAccent} /> : null}
      </View>
      <View style={styles.words}>
        <Text>{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  box: {
    width: 24,
    height: 24,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { backgroundColor: colors.accent },
  words: { flex: 1, paddingVertical: space.xs },
});
