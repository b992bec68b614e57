import { StyleSheet, View } from 'react-native';
import { isHeading, typeOfLine } from '../../../components/table/tableLines';
import useRowCursor from '../../../components/table/useRowCursor';
import useSteadyRows from '../../../components/table/useSteadyRows';
import List from '../../../components/ui/List';
import Text from '../../../components/ui/Text';
import { space } from '../../../constants/theme';

/**
 * A live list whose rows stay where they are while somebody is pointing at it. `items` may hold
 * `{id, heading, count}`. A new `filterKey` lets go at once. With `onStep(item)` the arrow keys select,
 * and Enter then calls `onEnter(item)`.
 */
export default function SteadyList({
  label,
  items,
  filterKey,
  newestOf,
  renderRow,
  selectedId,
  revealSelected,
  onStep,
  onEnter,
  ...list
}) {
  const { rows, handlers, showChanges } = useSteadyRows(items, filterKey, newestOf);
  const cursor = useRowCursor({ rows, filterKey, selectedId, revealSelected, onStep, onEnter });

  const renderItem = ({ item }) =>
    isHeading(item) ? (
      <Text variant="label" role="heading" aria-level={2} style={styles.heading}>
        {item.heading} · {item.gone ? 0 : item.count}
      </Text>
    ) : (
      <View style={item.gone && styles.gone}>{renderRow(item)}</View>
    );

  return (
    <View style={styles.frame} {...handlers} onKeyDown={onStep && cursor.onKeyDown}>
      <List
        {...cursor.list}
        snug
        role="group"
        aria-label={label}
        accessibilityHint={onStep && 'The arrow keys select'}
        tabIndex={onStep && 0}
        data={rows}
        getItemType={typeOfLine}
        renderItem={renderItem}
        {...list}
      />
      {showChanges}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  heading: { paddingTop: space.xs },
  gone: { opacity: 0.7 },
});
