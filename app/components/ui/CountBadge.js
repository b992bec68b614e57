import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii, space, textGrowth } from '../../constants/theme';
import Text from './Text';

/** `label` says it aloud, unless its parent's label does. */
export default function CountBadge({ count, label, style }) {
  if (!count) return null;
  return (
    <View {...(label && { role: 'img', 'aria-label': label })} style={[styles.badge, style]}>
      <Text variant="caption" maxFontSizeMultiplier={textGrowth.pinned} style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.dangerFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { fontFamily: fonts.bold, color: colors.text },
});
