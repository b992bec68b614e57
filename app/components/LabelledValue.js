import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import IconDisc from './IconDisc';
import Row from './Row';
import Text from './Text';

export default function LabelledValue({
  icon,
  color,
  label,
  value,
  numberOfLines,
  trailing,
  style,
  children,
}) {
  return (
    <Row gap={space.md} style={[styles.row, style]}>
      {icon && <IconDisc name={icon} color={color} />}
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        {value != null && <Text numberOfLines={numberOfLines}>{value}</Text>}
        {children}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  words: { flex: 1 },
});
