import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Screen from '../../../components/frame/Screen';
import FilterBar from '../../../components/tasks/FilterBar';
import Button from '../../../components/ui/Button';
import CountBadge from '../../../components/ui/CountBadge';
import Row from '../../../components/ui/Row';
import { colors, sizes, space } from '../../../constants/theme';
import { hideActivity, setPane, showActivity, useBoard } from '../../../stores/board';
import { useExceptionCount } from '../../../stores/exceptions';
import { activityLabel } from '../exceptions/wording';
import BoardDetail from './BoardDetail';
import BulkBar from './bulk/BulkBar';
import DriverList from './DriverList';
import GroupSwitch from './GroupSwitch';
import MapColumn from './MapColumn';
import PaneSwitch from './PaneSwitch';
import TaskList from './TaskList';
import TopBar from './TopBar';
import { WORDY_FROM } from './taskColumns';
import useBoardData from './useBoardData';
import useBoardKeys from './useBoardKeys';

const SIDE = { least: 560, most: 1000 };
const PANEL_WIDTH = 340;
const NARROWEST_LIST = 240;

/** The list and the panel share just under half of the window, so the map keeps its place and size when a panel opens. */
function useWidths() {
  const { width, fontScale } = useWindowDimensions();
  const underHalf = width / 2 / fontScale - sizes.rail - space.xs;
  const side = Math.max(SIDE.least, Math.min(SIDE.most, underHalf));
  const panel = Math.min(PANEL_WIDTH, side - NARROWEST_LIST);
  return { side: side * fontScale, panel: panel * fontScale, roomForBoth: side - panel >= WORDY_FROM };
}

function ActivityButton({ open }) {
  const count = useExceptionCount();
  return (
    <View style={styles.activity}>
      <Button
        dense
        variant={open ? 'secondary' : 'quiet'}
        icon="pulse-outline"
        title="Activity"
        aria-label={activityLabel(count)}
        aria-expanded={open}
        onPress={open ? hideActivity : showActivity}
      />
      <CountBadge count={count} style={styles.count} />
    </View>
  );
}

/** List, panel and map side by side. The panel holds whatever is selected, or else the activity if that is open. */
export default function WideBoard() {
  const board = useBoardData();
  const widths = useWidths();
  const pane = useBoard((state) => state.pane);
  const selectedId = useBoard((state) => state.taskId ?? state.roundId) ?? board.selectedDriver?.id;
  const activityOpen = useBoard((state) => state.activityOpen) ?? widths.roomForBoth;
  const panelOpen = Boolean(selectedId) || activityOpen;
  const { panes, detail, onKeyDown, onSearchKey } = useBoardKeys(selectedId);

  return (
    <Screen scroll={false} fullWidth homeHeader={<TopBar board={board} onSearchKey={onSearchKey} />}>
      <View ref={panes} style={styles.panes} onKeyDown={onKeyDown}>
        <View style={{ width: widths.side }}>
          <Row wrap style={styles.tools}>
            <PaneSwitch
              dense
              panes={['tasks', 'drivers']}
              silentCount={board.silentIds.size}
              value={pane}
              onChange={setPane}
            />
            {pane === 'tasks' && <GroupSwitch dense />}
            <ActivityButton open={activityOpen && !selectedId} />
          </Row>
          <FilterBar scope="board" origin={board.origin} style={styles.filters} />
          <View style={styles.panes}>
            <View role="region" aria-label="Lists" style={styles.lists}>
              {pane === 'tasks' ? (
                <TaskList ticking board={board} brief={panelOpen && !widths.roomForBoth} />
              ) : (
                <DriverList board={board} arrowKeys />
              )}
            </View>
            {panelOpen && (
              <View
                ref={detail}
                role="region"
                aria-label="Detail"
                tabIndex={-1}
                style={[styles.panel, { width: widths.panel }]}
              >
                <BoardDetail board={board} />
              </View>
            )}
          </View>
          <BulkBar board={board} />
        </View>
        <MapColumn board={board} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  lists: { flex: 1 },
  tools: { paddingHorizontal: space.md, paddingVertical: space.sm },
  filters: { paddingHorizontal: space.md },
  activity: { marginLeft: 'auto' },
  count: { position: 'absolute', top: -6, right: -8, pointerEvents: 'none' },
  panel: { borderLeftWidth: 1, borderTopWidth: 1, borderColor: colors.border },
});
