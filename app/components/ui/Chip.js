import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A checkbox when `selected` is given, else a button. `removable` draws it filled, with a cross. */
export default function Chip({ label, icon, selected, removable, wraps, style, ...rest }) {
  const filled = selected || removable;
  const ink = filled ? colors.onAccent : colors.text;
  return (
    <Touchable
      aria-label={removable ? `Remove ${label}` : label}
      {...(selected !== undefined && { role: 'checkbox', 'aria-checked': selected })}
      style={[styles.target, style]}
      {...rest}
    >
      <View style={[styles.chip, filled && styles.filled]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text
          variant="strong"
          color={ink}
          numberOfLines={wraps ? undefined : 1}
          style={[styles.label, wraps && styles.wrapped]}
        >
          {label}
        </Text>
        {removable && <Icon name="close" size={16} color={ink} />}
      </View>
    </Touchable>
  );
}

export function ChipRow({ label, style, children }) {
  return (
    <View role="group" aria-label={label} style={[styles.row, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { minHeight: sizes.target, minWidth: sizes.target, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  filled: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
  wrapped: { paddingVertical: space.sm },
});
