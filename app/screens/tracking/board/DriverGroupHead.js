import { StyleSheet, View } from 'react-native';
import { countStops } from '../../../../domain/tracking/progress.js';
import { diallerFor } from '../../../components/accounts/dialler';
import { colorOfRound } from '../../../components/rounds/roundColors';
import { formatClock } from '../../../components/tasks/formatting';
import ProgressLine from '../../../components/tracking/ProgressLine';
import Icon from '../../../components/ui/Icon';
import IconButton from '../../../components/ui/IconButton';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import { deskSizes } from '../../../components/ui/deskSizes';
import useIsWide from '../../../components/ui/useIsWide';
import { countWords } from '../../../components/ui/words';
import { colors, sizes, space } from '../../../constants/theme';
import { goTo } from '../../../services/navigation.service';
import { selectDriver } from '../../../stores/board';
import useOpenRound from '../../rounds/builder/useOpenRound';
import { rowStyles } from './rowStyles';

function RoundLink({ round, board, brief }) {
  const openRound = useOpenRound();
  const color = colorOfRound(round, board.rounds);
  return (
    <Touchable
      aria-label={`Round at ${formatClock(round.startAt)}, ${board.names.get(round.driverId)}`}
      onPress={() => openRound(round.id)}
      style={styles.round}
    >
      <Icon name="analytics" size={18} color={color} />
      {!brief && (
        <Text variant="caption" color={color}>
          Round
        </Text>
      )}
    </Touchable>
  );
}

/** Over a driver's rows, or those of a draft round: who it is and how far they are. `brief` is for a narrow table. */
export default function DriverGroupHead({ group, board, brief }) {
  const { driverId, heading, daysTasks, draft } = group;
  const wide = useIsWide();
  const driver = board.allDrivers.find(({ id }) => id === driverId);
  const call = !brief && !draft && diallerFor(driver?.phone);
  const rounds = draft
    ? [draft]
    : board.rounds.filter(
        (round) => round.driverId === driverId && round.state === 'sent' && round.stops.length > 0,
      );
  const words = { numberOfLines: wide ? 1 : undefined, style: wide && rowStyles.fills };

  function open() {
    selectDriver(driverId, 'list');
    if (!wide) goTo('BoardMap');
  }
  const Who = driver ? Touchable : View;
  return (
    <Row gap={space.xs}>
      <Who
        {...(driver && { onPress: open })}
        style={[rowStyles.fills, wide ? styles.inLine : styles.stacked]}
      >
        <Text variant="strong" numberOfLines={1} style={wide && (brief ? styles.yields : styles.name)}>
          {heading}
        </Text>
        {draft ? (
          <Text variant="caption" {...words}>
            {countWords(draft.stops.length, 'stop')}, not sent
          </Text>
        ) : (
          <ProgressLine
            driverId={board.day.isToday ? driverId : null}
            fallback={countStops(daysTasks)}
            {...(brief ? { brief, style: styles.whole } : words)}
          />
        )}
      </Who>
      {rounds.map((round) => (
        <RoundLink key={round.id} {...{ round, board }} brief={brief || !wide || rounds.length > 1} />
      ))}
      {call && (
        <IconButton
          dense={wide}
          icon="call-outline"
          color={colors.label}
          label={`Call ${driver.name}`}
          onPress={call}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  inLine: { minHeight: deskSizes.control, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stacked: { minHeight: sizes.target, justifyContent: 'center' },
  round: {
    minWidth: deskSizes.control,
    minHeight: deskSizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  name: { maxWidth: '60%' },
  yields: { flexShrink: 1, maxWidth: '60%' },
  whole: { flexShrink: 0 },
});
