export const ENDS = {
  start: { title: 'Start', nowhere: 'First stop', timeField: 'startAt' },
  end: { title: 'End', nowhere: 'Last stop', timeField: 'endAt' },
};

/** `depot`, `other` or `none`. */
export function kindOfPlace(place, depot) {
  if (!place) return 'none';
  return place.lat === depot?.lat && place.lng === depot.lng ? 'depot' : 'other';
}
