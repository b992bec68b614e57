import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, count, variant = 'plain', color, style, ...rest }) {
  const ink = color ?? (variant === 'accent' ? colors.onAccent : colors.text);
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...rest}>
      <View style={[styles.face, styles[variant]]}>
        <Icon name={icon} size={variant === 'plain' ? 24 : 20} color={ink} />
      </View>
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.target, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
  face: { width: 40, height: 40, borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
  circled: { borderWidth: 1, borderColor: colors.controlBorder, backgroundColor: colors.card },
  accent: { width: 44, height: 44, backgroundColor: colors.accent },
  count: { position: 'absolute', top: 2, right: 0 },
});
