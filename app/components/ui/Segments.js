import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../constants/theme';
import CountBadge from './CountBadge';
import { deskSizes } from './deskSizes';
import Text from './Text';
import Touchable from './Touchable';

/** One choice of a few: `options` are `{value, label, count?}`. */
export default function Segments({ label, options, value, onChange, dense, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.count ? `${option.label}, ${option.count}` : option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, dense && styles.dense, chosen && styles.chosen]}
          >
            <Text
              variant="strong"
              color={chosen ? colors.accent : colors.secondary}
              center
              style={styles.label}
            >
              {option.label}
            </Text>
            <CountBadge count={option.count} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Large text wraps the segments onto further lines.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: sizes.target / 2 + 1,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  dense: { minHeight: deskSizes.control - 2, paddingHorizontal: space.md },
  chosen: { backgroundColor: colors.banner, borderColor: colors.accentRule },
  label: { flexShrink: 1 },
});
