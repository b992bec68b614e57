import { StyleSheet, View } from 'react-native';
import { formatDistance } from '../../../components/tasks/formatting';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import { colors, radii, space } from '../../../constants/theme';
import { useCapacity } from '../../../services/rounds.service';
import { usePositions } from '../../../stores/positions';
import { minutesWords, overloadWords } from './roundWords';
import { timesOf } from './stopTimes';

const Total = ({ label, value, wrong }) => (
  <View accessible style={styles.total}>
    <Text variant="caption">{label}</Text>
    <Text variant="strong" color={wrong ? colors.danger : undefined}>
      {value}
    </Text>
  </View>
);

/** What a round adds up to. Once it is under way, missed windows are those that were or will be missed. */
export default function RoundTotals({ round }) {
  const { startAt, endAt, distanceKm, basis, load, driven } = round;
  const capacity = useCapacity(round.driverId);
  const overload = overloadWords(load, capacity);
  const missed = usePositions(
    ({ estimates, now }) => driven.filter((stop) => timesOf(stop, estimates, now).lateMs > 0).length,
  );
  return (
    <View role="group" aria-label="Totals" style={styles.panel}>
      <Row wrap spread>
        <Total label="Takes" value={minutesWords((Date.parse(endAt) - Date.parse(startAt)) / 60_000)} />
        <Total label="Distance" value={formatDistance(distanceKm)} />
        <Total label="Load" value={capacity == null ? load : `${load} of ${capacity}`} wrong={overload} />
        <Total label="Windows" value={missed ? `${missed} missed` : 'All met'} wrong={missed} />
      </Row>
      {overload && (
        <Text variant="caption" color={colors.danger}>
          {overload}.
        </Text>
      )}
      {basis === 'straight' && distanceKm > 0 && (
        <Text variant="caption">Guessed from straight lines, for lack of roads.</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: 10,
    borderRadius: radii.control,
    backgroundColor: colors.panel,
  },
  total: { maxWidth: '100%' },
});
