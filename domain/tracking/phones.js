// A driver may be signed in more than once. A fix's `phone` is a number that stands for the sign-in that sent it.

/** The phone of a fix that was stored before fixes named one. It passes for any. */
export const ANY_PHONE = 0;
export const TAKEOVER_MS = 3 * 60_000;

export const samePhone = (a, b) => a.phone === b.phone || !a.phone || !b.phone;

export const isFromClaimant = (fix, events) =>
  events.findLast(({ type, at }) => type === 'claim' && at <= fix.at)?.phone === fix.phone;

/**
 * Those of a driver's fixes that came from the phone to believe at the time: the one that last claimed the shift
 * or, while that is silent, the first other to be heard. `events` are `{type: 'claim' | 'sign_out', phone, at}`.
 * Both lists are in time order.
 */
export function fromLeadingPhone(fixes, events) {
  const heardAt = new Map();
  let claimant = null;
  let leader = null;
  let due = 0;

  function apply({ type, phone, at }) {
    if (type === 'sign_out') return heardAt.delete(phone);
    claimant = phone;
    // A sign-in that goes on to send nothing, such as a browser at a desk, holds up no other.
    const reports = (fix) => fix.phone === phone && fix.at >= at && fix.at <= at + TAKEOVER_MS;
    if (fixes.some(reports)) heardAt.set(phone, at);
  }

  return fixes.filter(({ phone, at }) => {
    while (events[due]?.at <= at) apply(events[due++]);
    if (!phone) return true;
    heardAt.set(phone, at);
    const prevails = (other) => other !== phone && at - heardAt.get(other) <= TAKEOVER_MS;
    if (phone !== claimant && (prevails(claimant) || prevails(leader))) return false;
    leader = phone;
    return true;
  });
}
