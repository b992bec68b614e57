import { StyleSheet } from 'react-native';
import { fonts, radii, space, tones } from '../../constants/theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** Coloured by a `tone`, or by a `look` from the theme's statusLooks. */
export default function Pill({ label, icon, tone = 'neutral', look, style }) {
  const { color, text } = look ?? tones[tone];
  const glyph = icon ?? look?.icon;
  return (
    <Row gap={space.xs} style={[styles.pill, { borderColor: color }, style]}>
      {glyph && <Icon name={glyph} size={14} color={text} />}
      <Text variant="caption" color={text} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: radii.pill,
    paddingVertical: 3,
    paddingHorizontal: 10,
  },
  label: { flexShrink: 1, fontFamily: fonts.bold },
});
