import { Platform, StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import Text from './Text';

export function initialsOf(name) {
  const words = (name ?? '').trim().split(/\s+/);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

export default function Avatar({ name, size = 40, color = colors.accent }) {
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size, borderColor: color }]}>
      <Text
        variant="strong"
        allowFontScaling={false}
        style={{ fontSize: size * 0.32, lineHeight: size * 0.44 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    // A browser may enlarge the initials all the same; then the ring grows round them.
    ...Platform.select({ web: { minWidth: 'min-content', minHeight: 'min-content', padding: 2 } }),
    borderRadius: radii.round,
    borderWidth: 2,
    backgroundColor: colors.banner,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
