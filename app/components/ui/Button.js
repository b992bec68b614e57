import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../../constants/theme';
import { deskSizes } from './deskSizes';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import useRoom from './useRoom';

const VARIANTS = {
  primary: { ground: colors.accent, edge: colors.accent, ink: colors.onAccent },
  secondary: { edge: colors.accent, ink: colors.text },
  danger: { ground: colors.dangerFill, edge: colors.dangerFill, ink: colors.text },
  dangerOutline: { edge: colors.danger, ink: colors.danger },
  quiet: { edge: colors.controlBorder, ink: colors.text },
  link: { edge: 'transparent', ink: colors.accent },
};

export default function Button({
  title,
  icon,
  variant = 'primary',
  loading,
  disabled,
  dense,
  compact = dense,
  style,
  ...rest
}) {
  const { ground, edge, ink } = VARIANTS[variant];
  const { cramped } = useRoom();
  return (
    <Touchable
      aria-label={title}
      meaning={title}
      aria-busy={loading}
      disabled={Boolean(disabled || loading)}
      style={[
        styles.button,
        compact && styles.compact,
        (compact || cramped) && styles.snug,
        dense && styles.dense,
        { backgroundColor: ground, borderColor: edge },
        style,
      ]}
      {...rest}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={dense ? 16 : 20} color={ink} />
      )}
      <Text variant={compact ? 'strong' : 'button'} color={ink} center style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.input,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.target },
  snug: { paddingHorizontal: space.md },
  dense: { minHeight: deskSizes.control, gap: 6, paddingHorizontal: 10, paddingVertical: 0 },
  title: { flexShrink: 1 },
});
