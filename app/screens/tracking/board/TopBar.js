import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConnectionStrip from '../../../components/frame/ConnectionStrip';
import RefusedActions from '../../../components/frame/RefusedActions';
import Button from '../../../components/ui/Button';
import Row from '../../../components/ui/Row';
import Unseen from '../../../components/ui/Unseen';
import { colors, space } from '../../../constants/theme';
import BoardSearch from './BoardSearch';
import Counters from './Counters';
import DaySwitcher from './DaySwitcher';
import { BOARD_ACTIONS } from './boardActions';

// Any narrower, and the counters get a line of their own.
const ONE_LINE_FROM = 1400;

export default function TopBar({ board, onSearchKey }) {
  const { width, fontScale } = useWindowDimensions();
  const oneLine = width >= ONE_LINE_FROM * fontScale;
  return (
    <>
      <View style={styles.bar}>
        <Unseen variant="title">Board</Unseen>
        <Row>
          <DaySwitcher dense />
          <BoardSearch
            dense
            board={board}
            onKeyPress={onSearchKey}
            blurOnSubmit={false}
            style={styles.search}
          />
          {oneLine && <Counters dense board={board} style={styles.counters} />}
          <ConnectionStrip brief />
          {BOARD_ACTIONS.map(({ title, icon, onPress }, index) => (
            <Button
              key={title}
              dense
              variant={index === BOARD_ACTIONS.length - 1 ? 'primary' : 'quiet'}
              {...{ title, icon }}
              onPress={() => onPress(board)}
            />
          ))}
        </Row>
        {!oneLine && <Counters dense board={board} />}
      </View>
      <RefusedActions />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  search: { flex: 1, minWidth: 190 },
  counters: { flexGrow: 0.5, flexShrink: 1 },
});
