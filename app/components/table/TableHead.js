import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { deskSizes } from '../ui/deskSizes';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import Unseen from '../ui/Unseen';
import { cellStyle, tableStyles } from './tableStyles';

function ColumnHead({ column, sort, onSort }) {
  const { key, title, hideTitle, sortBy } = column;
  const direction = sort?.key === key ? (sort.descending ? 'descending' : 'ascending') : undefined;
  const words = hideTitle ? (
    <Unseen>{title}</Unseen>
  ) : (
    <Text variant="label" color={direction && colors.accent} numberOfLines={1} style={styles.shrinks}>
      {title}
    </Text>
  );
  return (
    <View role="columnheader" aria-sort={direction} style={cellStyle(column)}>
      {sortBy ? (
        <Touchable aria-label={`Sort by ${title}`} onPress={() => onSort(key)} style={styles.sorter}>
          {words}
          {direction && (
            <Icon name={sort.descending ? 'arrow-down' : 'arrow-up'} size={12} color={colors.accent} />
          )}
        </Touchable>
      ) : (
        words
      )}
    </View>
  );
}

export default function TableHead({ domId, columns, tickBox, ...sorting }) {
  return (
    <View
      id={domId}
      role="row"
      aria-rowindex={1}
      style={[tableStyles.line, !tickBox && tableStyles.unticked, styles.head]}
    >
      {tickBox && <View role="cell">{tickBox}</View>}
      {columns.map((column) => (
        <ColumnHead key={column.key} column={column} {...sorting} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The head keeps a scroll bar's room too, or its columns would not stand over the rows'.
  head: { borderBottomColor: colors.border, overflow: 'hidden', scrollbarGutter: 'stable' },
  sorter: {
    minHeight: deskSizes.row - 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    outlineOffset: -2,
  },
  shrinks: { flexShrink: 1 },
});
