import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../constants/theme';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

export function FieldError({ error }) {
  if (!error) return null;
  return (
    <Text variant="caption" role="alert" color={colors.danger}>
      {error}
    </Text>
  );
}

/** The label, filled box and error that every input shares. */
export default function FieldFrame({
  label,
  hideLabel,
  icon,
  hint,
  error,
  focused,
  dense,
  trailing,
  style,
  children,
}) {
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View style={[styles.box, dense && styles.dense, focused && styles.focused, error && styles.invalid]}>
        {icon && (
          <Icon
            name={icon}
            size={dense ? 16 : 20}
            color={colors.label}
            style={dense ? styles.denseIcon : styles.icon}
          />
        )}
        {children}
        {trailing}
      </View>
      <FieldError error={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    minHeight: sizes.input,
    backgroundColor: colors.input,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 2px ${colors.accentRule}` },
  invalid: { borderColor: colors.danger },
  icon: { marginLeft: space.md, marginTop: 14 },
  dense: { minHeight: 0, alignItems: 'center' },
  denseIcon: { marginLeft: space.sm },
});
