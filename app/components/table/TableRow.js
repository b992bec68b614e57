import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import TickBox from './TickBox';
import { cellStyle, tableStyles } from './tableStyles';

function Cell({ column, children }) {
  const plain = typeof children === 'string' || typeof children === 'number';
  return (
    <View role="cell" style={cellStyle(column)}>
      {plain ? (
        <Text variant="cell" color={column.muted && colors.secondary} numberOfLines={1} style={styles.words}>
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

function TableRow({
  item,
  domId,
  rowNumber,
  columns,
  card,
  selected,
  tickLabel,
  checked,
  onTick,
  onPress,
  testID,
  ...facts
}) {
  const tickBox = onTick && (
    <TickBox
      dense={!card}
      label={tickLabel}
      checked={checked}
      tabIndex={card ? undefined : -1}
      onPress={tickLabel && ((event) => onTick(item, event))}
    />
  );
  if (card) {
    return (
      <View style={[styles.card, tickBox && styles.tickedCard, item.gone && styles.gone]}>
        {tickBox}
        <View style={tableStyles.fill}>{card(item, { ...facts, selected })}</View>
      </View>
    );
  }
  return (
    <Touchable
      id={domId}
      role="row"
      aria-rowindex={rowNumber}
      aria-current={selected || undefined}
      testID={testID}
      tabIndex={-1}
      onPress={(event) => onPress(item, event)}
      hoveredStyle={!selected && !checked && styles.hovered}
      style={[
        tableStyles.line,
        !tickBox && tableStyles.unticked,
        checked && styles.checked,
        selected && styles.selected,
        item.gone && styles.gone,
      ]}
    >
      {tickBox && <View role="cell">{tickBox}</View>}
      {columns.map((column) => (
        <Cell key={column.key} column={column}>
          {column.cell(item, facts)}
        </Cell>
      ))}
    </Touchable>
  );
}

export default memo(TableRow);

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  hovered: { backgroundColor: colors.card },
  checked: { backgroundColor: colors.accentFaint },
  selected: { backgroundColor: colors.panel, boxShadow: `inset 3px 0 0 ${colors.accent}` },
  gone: { opacity: 0.7 },
  card: { flexDirection: 'row', alignItems: 'center' },
  tickedCard: { marginLeft: -space.md },
});
