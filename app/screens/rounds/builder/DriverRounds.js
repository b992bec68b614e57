import ListCard from '../../../components/ui/ListCard';
import RoundSwatch from './RoundSwatch';
import { summaryOf } from './roundWords';
import { colorOfRound } from '../../../components/rounds/roundColors';
import useOpenRound from './useOpenRound';

/** One driver's share of the day's `rounds`, each of which opens. */
export default function DriverRounds({ driverId, rounds }) {
  const openRound = useOpenRound();
  return rounds
    .filter((round) => round.driverId === driverId)
    .map((round) => (
      <ListCard
        key={round.id}
        flush
        leading={<RoundSwatch color={colorOfRound(round, rounds)} />}
        title={round.state === 'draft' ? 'Draft round' : 'Round'}
        detail={summaryOf(round)}
        onPress={() => openRound(round.id)}
      />
    ));
}
