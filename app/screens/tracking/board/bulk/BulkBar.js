import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/ui/Button';
import IconButton from '../../../../components/ui/IconButton';
import Pinned from '../../../../components/ui/Pinned';
import Row from '../../../../components/ui/Row';
import Text from '../../../../components/ui/Text';
import { colors, space } from '../../../../constants/theme';
import { clearTicks, useBoard } from '../../../../stores/board';
import { BULK_ACTIONS } from './bulkActions';

function Tally({ board: { ticked, tasks } }) {
  const { found } = useBoard((board) => board.elsewhere);
  const shown = new Set([...tasks, ...found]);
  const hidden = ticked.filter((task) => !shown.has(task)).length;
  return (
    <Row gap={0} style={styles.tally}>
      <IconButton dense icon="close" label="Untick all" onPress={clearTicks} />
      <View role="status">
        <Text variant="strong">{ticked.length} ticked</Text>
        {hidden > 0 && (
          <Text variant="caption" color={colors.accent}>
            {hidden} not shown
          </Text>
        )}
      </View>
    </Row>
  );
}

/** Shows while tasks are ticked. A sheet keeps them as they were when it opened, so it overwrites no later change. */
export default function BulkBar({ board }) {
  const [opened, setOpened] = useState(null);
  return (
    <>
      {board.ticked.length > 0 && (
        <Pinned as={Row} wrap gap={6} role="toolbar" aria-label="Ticked tasks" style={styles.bar}>
          <Tally board={board} />
          {BULK_ACTIONS.map(({ Sheet, ...button }) => (
            <Button
              key={button.title}
              dense
              variant="quiet"
              {...button}
              onPress={() => setOpened({ Sheet, tasks: board.ticked })}
              style={styles.action}
            />
          ))}
        </Pinned>
      )}
      {opened && <opened.Sheet tasks={opened.tasks} board={board} onClose={() => setOpened(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    padding: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.accentRule,
    backgroundColor: colors.panel,
  },
  tally: { flexGrow: 10 },
  action: { flexGrow: 1 },
});
