import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import CountBadge from './CountBadge';
import { deskSizes } from './deskSizes';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, count, variant = 'plain', color, dense, style, ...rest }) {
  const ink = color ?? (variant === 'accent' ? colors.onAccent : colors.text);
  return (
    <Touchable aria-label={label} style={[styles.target, dense && styles.dense, style]} {...rest}>
      <View style={[styles.face, styles[variant], dense && styles.dense]}>
        <Icon name={icon} size={dense ? 18 : variant === 'plain' ? 24 : 20} color={ink} />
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
  dense: { width: deskSizes.control, height: deskSizes.control },
  count: { position: 'absolute', top: 2, right: 0 },
});
