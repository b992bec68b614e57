import fc from 'fast-check';

export const START = Date.parse('2026-03-02T08:00:00Z');
export const DEPOT = { lat: 51.05, lng: 13.73 };
const METRES_PER_DEGREE = 111_195;

export const check = (...parts) => fc.assert(fc.property(...parts), { seed: 304, numRuns: 150 });

export const between = (min, max) => fc.integer({ min, max });

export function moved(from, metres, bearingDeg = 0) {
  const bearing = (bearingDeg * Math.PI) / 180;
  const degrees = metres / METRES_PER_DEGREE;
  return {
    lat: from.lat + degrees * Math.cos(bearing),
    lng: from.lng + (degrees * Math.sin(bearing)) / Math.cos((from.lat * Math.PI) / 180),
  };
}

export const fixAt = (place, at, accuracyM = 8) => ({ lat: place.lat, lng: place.lng, at, accuracyM });

/** The fixes of driving `legs` of `{seconds, kmh, bearing}` on from `first`, which is included. */
export function drive(legs, first = fixAt(DEPOT, START)) {
  const fixes = [first];
  for (const { seconds, kmh, bearing } of legs) {
    const last = fixes.at(-1);
    fixes.push(fixAt(moved(last, (kmh / 3.6) * seconds, bearing), last.at + seconds * 1000));
  }
  return fixes;
}

/** Drives that keep heading roughly north-east, so they never stop or double back. */
export const drives = fc
  .array(fc.record({ seconds: between(5, 30), kmh: between(20, 130), bearing: between(0, 80) }), {
    minLength: 4,
    maxLength: 40,
  })
  .map((legs) => drive(legs));

/** A receiver standing at `place` and wandering by `drifts` of `[metres, bearing]`, one fix each 30 s. */
export const parked = (place, from, drifts) =>
  drifts.map(([metres, bearing], index) => fixAt(moved(place, metres, bearing), from + index * 30_000, 20));

export const drifts = (minLength, maxLength = minLength + 30) =>
  fc.array(fc.tuple(between(0, 20), between(0, 359)), { minLength, maxLength });

/** A wrong fix a second after `near`: far away, or honest about being very inaccurate. */
export const badFixes = fc
  .oneof(
    fc.record({ metres: between(5000, 900_000), bearing: between(0, 359), accuracyM: between(3, 100) }),
    fc.record({ metres: between(0, 3000), bearing: between(0, 359), accuracyM: between(101, 5000) }),
  )
  .map(
    ({ metres, bearing, accuracyM }) =>
      (near) =>
        fixAt(moved(near, metres, bearing), near.at + 1000, accuracyM),
  );

export const withBadFix = (fixes, position, makeBad) => {
  const index = position % fixes.length;
  return fixes.toSpliced(index + 1, 0, makeBad(fixes[index]));
};

/** A driver's log that holds these fixes, in one shift with no end. */
export const logOf = (fixes, more) => ({
  fixes,
  shifts: [{ from: 0, to: Infinity }],
  phoneEvents: [],
  ...more,
});
