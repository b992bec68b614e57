import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import Touchable from './Touchable';

/** `footer` lies under a rule and outside the pressable part, so it may hold buttons. `flush` is for rows that space themselves. */
export default function Card({
  color = colors.border,
  panel,
  flush,
  onPress,
  label,
  footer,
  style,
  children,
  ...rest
}) {
  const Body = onPress ? Touchable : View;
  return (
    <View style={[styles.card, panel && styles.panel, { borderColor: color }, style]} {...rest}>
      <Body {...(onPress && { onPress, 'aria-label': label })} style={[styles.body, flush && styles.flush]}>
        {children}
      </Body>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.card, borderWidth: 1 },
  panel: { backgroundColor: colors.panel },
  body: { padding: space.lg, gap: space.md, borderRadius: radii.card },
  flush: { paddingVertical: space.sm, gap: 0 },
  footer: {
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
