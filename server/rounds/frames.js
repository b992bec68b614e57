import { canReadRound } from '../../domain/accounts/access.js';
import { removal } from '../tasks/frames.js';
import { roundView } from './views.js';

export function sendRoundFrames({ bus, hub }) {
  const readersOf = ({ orgId, state, driverId }) =>
    hub.audience({ orgId, dispatchers: true, userId: state === 'sent' && driverId });

  bus.on('round.changed', ({ round, before }) => {
    for (const connection of new Set([...readersOf(round), ...readersOf({ ...round, ...before })])) {
      const isShown = !round.removed && canReadRound(connection.user, round);
      connection.send('round.updated', isShown ? roundView(connection.user, round) : removal(round));
    }
  });
}
