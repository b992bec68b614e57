import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import List from '../../../components/ui/List';
import Row from '../../../components/ui/Row';
import useHandler from '../../../components/ui/useHandler';
import useIsWide from '../../../components/ui/useIsWide';
import { space } from '../../../constants/theme';
import Tile from './Tile';

// Of the window's width, for each column.
const LEAST_WIDTH = { desk: 230, phone: 160 };

const keyOf = (_row, index) => String(index);

/** Outcomes as tiles. It scrolls to the top for new `filters`, and to the tile with `currentId` when that changes. */
export default function Wall({ outcomes, filters, currentId, ticked, onOpen, onTick, ...list }) {
  const { width, fontScale } = useWindowDimensions();
  const least = LEAST_WIDTH[useIsWide() ? 'desk' : 'phone'] * Math.max(1, fontScale);
  const columns = Math.max(1, Math.floor(width / least));
  const handlers = { onOpen: useHandler(onOpen), onTick: useHandler(onTick) };
  const rows = useMemo(
    () =>
      Array.from({ length: Math.ceil(outcomes.length / columns) }, (_, row) =>
        Array.from({ length: columns }, (_, column) => outcomes[row * columns + column]),
      ),
    [outcomes, columns],
  );

  const scroller = useRef(null);
  const reveal = useEffectEvent((id) => {
    const index = rows.findIndex((row) => row.some((outcome) => outcome?.id === id));
    if (index >= 0) scroller.current?.scrollToIndex({ index, animated: false, viewPosition: 0.4 });
  });
  useEffect(() => {
    if (currentId) reveal(currentId);
  }, [currentId]);
  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const renderRow = ({ item: row }) => (
    <Row gap={space.md} style={styles.row}>
      {row.map((outcome, column) => (
        <View key={column} style={styles.cell}>
          {outcome && (
            <Tile
              outcome={outcome}
              ticked={ticked.has(outcome.id)}
              current={outcome.id === currentId}
              {...handlers}
            />
          )}
        </View>
      ))}
    </Row>
  );
  return (
    <List
      ref={scroller}
      role="group"
      aria-label="Proofs"
      data={rows}
      drawDistance={least / 2}
      keyExtractor={keyOf}
      renderItem={renderRow}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  cell: { flex: 1 },
});
