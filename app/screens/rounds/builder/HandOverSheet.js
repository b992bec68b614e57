import { useState } from 'react';
import { loadOf } from '../../../../domain/rounds/plan.js';
import { isOpenStop } from '../../../../domain/rounds/stops.js';
import Text from '../../../components/ui/Text';
import { countWords } from '../../../components/ui/words';
import { showToast } from '../../../stores/toasts';
import ChoiceSheet from './ChoiceSheet';
import DriverChoice from './DriverChoice';
import useSheetChange from './useSheetChange';

function whatMoves({ stops, driverName }) {
  const open = stops.filter(isOpenStop);
  return [
    `${driverName} has ${countWords(open.length, 'open stop')} to hand over.`,
    open.some(({ startedAt }) => startedAt) && 'What is in progress starts afresh.',
    open.length < stops.length && 'Finished stops stay with whoever did them.',
    'Both drivers are told once.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Gives a round, or a draft, to another driver. */
export default function HandOverSheet({ round, board, onClose }) {
  const change = useSheetChange(round);
  const [driverId, setDriverId] = useState(null);
  const sent = round.state === 'sent';
  const name = driverId !== round.driverId && board.names.get(driverId);

  async function handOver() {
    const { stops } = (await change({ driverId })).round;
    if (sent)
      showToast(`${countWords(stops.filter(isOpenStop).length, 'stop')} handed over to ${name}.`, {
        tone: 'success',
      });
  }

  return (
    <ChoiceSheet
      title={sent ? 'Hand over the round' : 'Change the driver'}
      submitTitle={name ? `Give to ${name}` : 'Choose a driver'}
      ready={Boolean(name)}
      onSubmit={handOver}
      onClose={onClose}
    >
      <Text variant="secondary">
        {sent ? whatMoves(round) : `This draft is for ${round.driverName}. Nobody is told until it is sent.`}
      </Text>
      <DriverChoice
        board={board}
        load={loadOf(round.stops.filter(isOpenStop))}
        exceptId={round.driverId}
        value={driverId}
        onChange={setDriverId}
      />
    </ChoiceSheet>
  );
}
