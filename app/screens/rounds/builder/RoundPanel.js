import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/ui/IconButton';
import Row from '../../../components/ui/Row';
import { colors, space } from '../../../constants/theme';
import { closeSelection, selectTask } from '../../../stores/board';
import RoundFooter, { needsFooter } from './RoundFooter';
import RoundHeading from './RoundHeading';
import RoundState from './RoundState';
import RoundStops from './RoundStops';
import UndoButton from './UndoButton';
import { useShownRound } from './shownRounds';

const openOverRound = (stop) => selectTask(stop.id, 'list', { keepDriver: true });

/** A round in the wide board's panel, beside the map that shows it. */
export default function RoundPanel({ roundId, board }) {
  const query = useShownRound(roundId, board);
  return (
    <>
      <Row gap={0} style={styles.heading}>
        <View style={styles.fill}>{query.data && <RoundHeading round={query.data} />}</View>
        <UndoButton dense roundId={roundId} />
        <IconButton dense icon="close" label="Close detail" onPress={closeSelection} />
      </Row>
      <RoundState query={query}>
        {(round) => (
          <>
            <RoundStops key={roundId} round={round} board={board} onOpenStop={openOverRound} />
            {needsFooter(round, board) && (
              <View style={styles.footer}>
                <RoundFooter dense round={round} board={board} />
              </View>
            )}
          </>
        )}
      </RoundState>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: space.md, paddingRight: space.xs, paddingVertical: space.sm },
  fill: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
