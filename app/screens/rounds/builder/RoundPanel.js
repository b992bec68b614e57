import { StyleSheet, View } from 'react-native';
import Button from '../../../components/ui/Button';
import IconButton from '../../../components/ui/IconButton';
import Row from '../../../components/ui/Row';
import { colors, space } from '../../../constants/theme';
import { closeSelection, selectTask } from '../../../stores/board';
import RoundFooter, { needsFooter } from './RoundFooter';
import RoundHeading from './RoundHeading';
import RoundState from './RoundState';
import RoundStops from './RoundStops';
import { useShownRound } from './shownRounds';
import useUndo from './useUndo';

const openOverRound = (stop) => selectTask(stop.id, 'list', { keepDriver: true });

/** A round in the wide board's panel, beside the map that shows it. */
export default function RoundPanel({ roundId, board }) {
  const query = useShownRound(roundId, board);
  const undo = useUndo(roundId);
  const hasNextStep = query.data && needsFooter(query.data, board);
  return (
    <>
      <Row gap={0} style={styles.heading}>
        <View style={styles.fill}>{query.data && <RoundHeading round={query.data} />}</View>
        <IconButton dense icon="close" label="Close detail" onPress={closeSelection} />
      </Row>
      <RoundState query={query}>
        {(round) => <RoundStops key={roundId} round={round} board={board} onOpenStop={openOverRound} />}
      </RoundState>
      {(hasNextStep || !undo.disabled) && (
        <Row wrap style={styles.footer}>
          <Button dense variant="quiet" title="Undo" {...undo} />
          {hasNextStep && <RoundFooter dense round={query.data} board={board} style={styles.step} />}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: space.md, paddingRight: space.xs, paddingVertical: space.sm },
  fill: { flex: 1 },
  step: { flexGrow: 1 },
  footer: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
