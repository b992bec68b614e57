import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Text from '../ui/Text';
import { tableStyles } from './tableStyles';

/** The line over a group's rows. `children` take the place of its heading and count. */
export default function GroupHead({ group, rowNumber, wide, tickBox, onFold, children }) {
  const { id, heading, color, items, folded, gone } = group;
  return (
    <View
      {...(wide && { role: 'row', 'aria-rowindex': rowNumber })}
      style={wide && [tableStyles.line, !tickBox && tableStyles.unticked, styles.ground]}
    >
      <Row
        role={wide ? 'cell' : undefined}
        gap={0}
        style={wide ? tableStyles.fill : [styles.plain, tickBox && styles.ticked]}
      >
        {tickBox}
        <View style={[tableStyles.fill, wide && styles.words]}>
          {children || (
            <Text variant="label" color={color} role="heading" aria-level={2} numberOfLines={wide ? 1 : 2}>
              {heading} · {gone ? 0 : items.length}
            </Text>
          )}
        </View>
        <IconButton
          dense={wide}
          icon={folded ? 'chevron-down' : 'chevron-up'}
          color={colors.label}
          label={`${folded ? 'Unfold' : 'Fold'} ${heading}`}
          onPress={() => onFold(id)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.card, borderBottomColor: colors.page },
  words: { paddingLeft: space.xs },
  plain: { marginRight: -space.md },
  ticked: { marginLeft: -space.md },
});
