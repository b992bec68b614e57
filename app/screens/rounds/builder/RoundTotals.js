import { formatDistance } from '../../../components/tasks/formatting';
import { useCapacity } from '../../../services/rounds.service';
import { usePositions } from '../../../stores/positions';
import { minutesWords, overloadWords } from './roundWords';
import { timesOf } from './stopTimes';
import Totals, { Total } from './Totals';

/** What a round adds up to. Once it is under way, missed windows are those that were or will be missed. */
export default function RoundTotals({ round }) {
  const { startAt, endAt, distanceKm, basis, load, driven } = round;
  const capacity = useCapacity(round.driverId);
  const overload = overloadWords(load, capacity);
  const missed = usePositions(
    ({ estimates, now }) => driven.filter((stop) => timesOf(stop, estimates, now).lateMs > 0).length,
  );
  return (
    <Totals problem={overload} guessed={basis === 'straight' && distanceKm > 0}>
      <Total label="Takes" value={minutesWords((Date.parse(endAt) - Date.parse(startAt)) / 60_000)} />
      <Total label="Distance" value={formatDistance(distanceKm)} />
      <Total label="Load" value={capacity == null ? load : `${load} of ${capacity}`} wrong={overload} />
      <Total label="Windows" value={missed ? `${missed} missed` : 'All met'} wrong={missed} />
    </Totals>
  );
}
