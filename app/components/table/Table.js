import { useId, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../constants/theme';
import List from '../ui/List';
import useHandler from '../ui/useHandler';
import useIsWide from '../ui/useIsWide';
import GroupHead from './GroupHead';
import TableHead from './TableHead';
import TableRow from './TableRow';
import { isHeading, typeOfLine } from './tableLines';
import useRowCursor from './useRowCursor';
import useSteadyRows from './useSteadyRows';
import useTableLines from './useTableLines';
import useTicking from './useTicking';

/** The columns that the table's width has room for, at the user's text size. */
function useFittingColumns(columns) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const fitting = useMemo(
    () =>
      columns
        .filter(({ from = 0, below }) => width >= from * fontScale && (!below || width < below * fontScale))
        .map((column) => ({ ...column, width: column.width && column.width * fontScale })),
    [columns, width, fontScale],
  );
  // A browser gives a covered screen no width.
  return [fitting, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}

/**
 * Rows under a fixed head at a desk, and `card(item, facts)` for each on a phone. Only those in view are drawn.
 * A row is redrawn when its item, its `factsOf(item)` or `columns` change, so keep `columns` and `card` constant.
 * LOOK.md describes the props.
 */
export default function Table(props) {
  const { label, items, groups, card, factsOf, renderGroup, ticked, onOpen, onStep, revealSelected } = props;
  const { steady, filterKey, newestOf, header, footer, empty, onRefresh, onEndReached, rowTestID } = props;
  const wide = useIsWide();
  const domId = useId();
  const [columns, onLayout] = useFittingColumns(props.columns);
  const [cursorId, setCursorId] = useState(null);
  const selectedId = onStep ? props.selectedId : cursorId;

  const { lines, sort, arrangement, sortOn, fold } = useTableLines(props, revealSelected && selectedId);
  const { rows, handlers, showChanges } = useSteadyRows(lines, filterKey + arrangement, newestOf);
  const everyItem = useMemo(() => items ?? groups.flatMap((group) => group.items), [items, groups]);
  const ticking = useTicking(rows, props, wide);
  const cursor = useRowCursor({
    ...{ rows, selectedId, revealSelected },
    filterKey: JSON.stringify([filterKey, sort]),
    onEnter: onOpen,
    onStep(item, { shiftKey }) {
      if (ticked && shiftKey) ticking.tickRange(selectedId, item.id, true);
      setCursorId(item.id);
      onStep?.(item);
    },
  });

  const tick = useHandler(ticking.toggle);
  const press = useHandler((item, event = {}) => {
    if (ticked && (event.shiftKey || event.ctrlKey || event.metaKey)) return ticking.toggle(item, event);
    setCursorId(item.id);
    onOpen?.(item);
  });

  function onKeyDown(event) {
    // Keys in a sheet that a row has opened bubble up to here too.
    if (!event.currentTarget.contains(event.target) || event.target.matches('input, textarea, select'))
      return;
    cursor.onKeyDown(event);
    if (!ticked || event.defaultPrevented) return;
    const current = event.key === ' ' && rows.find(({ id }) => id === selectedId);
    const all = event.key === 'a' && (event.ctrlKey || event.metaKey);
    if (current || all) event.preventDefault();
    if (current) ticking.toggle(current, event);
    if (all) ticking.tickAll(everyItem);
  }

  const renderLine = ({ item: line, index }) =>
    isHeading(line) ? (
      <GroupHead
        group={line}
        rowNumber={index + 2}
        wide={wide}
        tickBox={ticking.boxFor(line.gone ? [] : line.items, `Tick all: ${line.heading}`)}
        onFold={fold}
      >
        {renderGroup?.(line)}
      </GroupHead>
    ) : (
      <TableRow
        {...factsOf?.(line)}
        {...ticking.rowProps(line)}
        {...(wide ? { columns, domId: domId + line.id, rowNumber: index + 2, onPress: press } : { card })}
        item={line}
        testID={rowTestID}
        selected={line.id === selectedId}
        onTick={ticked && tick}
      />
    );

  const list = {
    ...cursor.list,
    'aria-label': label,
    data: rows,
    getItemType: typeOfLine,
    renderItem: renderLine,
    onEndReached,
  };
  if (!wide) {
    return (
      <View style={styles.fill} {...(steady && handlers)}>
        <List {...list} {...{ header, footer, empty, onRefresh }} role="group" snug />
        {showChanges}
      </View>
    );
  }

  const foot = footer && (
    <View role="row">
      <View role="cell" style={styles.foot}>
        {footer}
      </View>
    </View>
  );
  return (
    <View style={styles.fill} onLayout={onLayout}>
      {header}
      {rows.length === 0 ? (
        <ScrollView contentContainerStyle={styles.empty}>{empty}</ScrollView>
      ) : (
        <View style={styles.fill} {...(steady && handlers)} onKeyDown={onKeyDown}>
          <TableHead
            {...{ domId, columns, sort }}
            onSort={sortOn}
            tickBox={ticking.boxFor(everyItem, 'Tick all')}
          />
          <List
            {...list}
            role="grid"
            tabIndex={0}
            aria-owns={domId}
            aria-rowcount={rows.length + 1}
            aria-activedescendant={rows.some(({ id }) => id === selectedId) ? domId + selectedId : undefined}
            contentContainerStyle={null}
            ItemSeparatorComponent={null}
            ListFooterComponent={foot || null}
          />
          {showChanges}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  foot: { padding: space.md },
  empty: { flexGrow: 1, padding: space.gutter },
});
