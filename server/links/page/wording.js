import { timesIn } from './times.js';

const look = (tone, icon, heading, detail) => ({ tone, icon, heading, detail });

// The driver is still to come.
const EXPECTED = {
  booked: look('neutral', 'clock', 'Booked', 'It has no driver yet.'),
  planned: look('info', 'clock', 'Planned', 'It is on a driver’s list.'),
  on_the_way: look('warning', 'lorry', 'On its way', 'The driver has set out.'),
};
const OTHERS = {
  arrived: look('warning', 'home', 'The driver is here', 'They are at or near your address.'),
  visited: look('info', 'clock', 'The driver has visited', 'The result shows here once it is confirmed.'),
  rearranging: look('neutral', 'clock', 'Waiting for a driver', 'The time may change.'),
  failed: look(
    'danger',
    'alert',
    'Not delivered',
    'The driver could not complete it. Contact us to arrange what happens next.',
  ),
  missed: look(
    'danger',
    'alert',
    'No delivery on record',
    'Its time has passed. If it has not come, contact us to arrange another.',
  ),
  withdrawn: look(
    'neutral',
    'alert',
    'No longer scheduled',
    'We have taken this delivery off our schedule. Contact us if you still expect it.',
  ),
};
const RESULTS = {
  all: look('success', 'tick', 'Delivered', 'Your delivery is complete.'),
  part: look('warning', 'alert', 'Part delivered', 'The receipt lists what was left out.'),
  none: look('danger', 'alert', 'Nothing delivered', 'The driver came, and handed over no goods.'),
};

export const ENDED = look(
  'neutral',
  'alert',
  'This link does not work',
  'It has ended, or part of it is missing. Ask the sender about your delivery.',
);
export const UNREACHABLE = look(
  'neutral',
  'alert',
  'Cannot load your delivery',
  'Check your connection. This page keeps trying.',
);

function stopsWords({ stopsBefore, eta, stage }) {
  if (stopsBefore > 0) return `${stopsBefore} ${stopsBefore === 1 ? 'stop' : 'stops'} before yours`;
  // First on the list of a driver who has not begun is not yet "next".
  return stopsBefore === 0 && (eta || stage === 'on_the_way') ? 'Yours is the next stop' : null;
}

function lateness({ eta, windowEnd, nowMs }) {
  if (nowMs > Date.parse(windowEnd)) return 'We are sorry: this delivery is late.';
  return eta > windowEnd ? 'We are sorry: this delivery may be late.' : null;
}

function estimateFact({ etaRange, stage }, times) {
  const name = 'Estimated arrival';
  if (!etaRange) {
    const note = stage === 'on_the_way' ? 'We cannot tell just now.' : 'It shows here when we have one.';
    return { name, value: stage === 'on_the_way' ? 'No estimate' : 'No estimate yet', note };
  }
  const { from, to } = etaRange;
  return {
    name,
    value: times.hours(from, to),
    isLarge: true,
    note: `${times.day(from)}. This page updates itself.`,
  };
}

/** The page's first card, as `{tone, icon, heading, detail, warning?, facts: [{name, value, note?, isLarge?}]}`. */
export function standingOf(delivery) {
  const { stage, proof, windowStart, windowEnd } = delivery;
  const times = timesIn(delivery.timeZone, delivery.nowMs);
  const timeFact = (name, value) => ({ name, value, note: times.zoneNote });
  const window = times.span(windowStart, windowEnd);
  if (proof) {
    const signer = proof.signerName ? [{ name: 'Received by', value: proof.signerName }] : [];
    return { ...RESULTS[proof.result], facts: [timeFact('Time', times.moment(proof.capturedAt)), ...signer] };
  }
  if (!EXPECTED[stage]) return { ...(OTHERS[stage] ?? RESULTS.all), facts: [timeFact('Booked for', window)] };
  return {
    ...EXPECTED[stage],
    detail: stopsWords(delivery) ?? EXPECTED[stage].detail,
    warning: lateness(delivery),
    facts: [estimateFact(delivery, times), timeFact('Delivery window', window)],
  };
}

export function whereabouts({ map: { distanceKm }, position, timeZone, nowMs }) {
  const time = timesIn(timeZone, nowMs).clock(position.at);
  if (distanceKm === null) return `The van at ${time}`;
  return `At ${time} the van was ${distanceKm > 0 ? `${distanceKm} km away in a straight line` : 'close by'}.`;
}

export const outOfDate = ({ timeZone, nowMs }) =>
  `Cannot update just now. This is how it stood at ${timesIn(timeZone, nowMs).clock(nowMs)}.`;
