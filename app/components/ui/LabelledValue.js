import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import IconDisc from './IconDisc';
import Row from './Row';
import Stretch from './Stretch';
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
      <Row wrap style={[styles.row, styles.words]}>
        <Stretch>
          <Text variant="label">{label}</Text>
          {value != null && <Text numberOfLines={numberOfLines}>{value}</Text>}
          {children}
        </Stretch>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  words: { flex: 1 },
});
