// Where a file's pins lie, so that one which lies elsewhere is noticed.
import { distanceKm } from '../places/distance.js';
import { pinAt } from '../places/pin.js';

const NEAR_KM = 50;
const FROM_DEPOT_KM = 150;
const FAR_KM = 1000;
const TIMES_THE_USUAL = 5;

function median(numbers) {
  const sorted = numbers.toSorted((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

const swap = ({ lat, lng }) => pinAt(lng, lat);
const isWithin = (km, place, pin) => Boolean(place && pin) && distanceKm(place, pin) <= km;

/**
 * `{depot?, centre?, reachKm}` of the pins. Their centre is taken the other way round if only then it lies near the
 * depot or, with none, near one of the `landmarks`.
 */
export function areaOf(pins, depot, landmarks) {
  if (pins.length === 0) return { depot, reachKm: NEAR_KM };
  const middle = { lat: median(pins.map(({ lat }) => lat)), lng: median(pins.map(({ lng }) => lng)) };
  const usualKm = median(pins.map((pin) => distanceKm(middle, pin)));
  const isHome = (pin) =>
    depot ? isWithin(FROM_DEPOT_KM, depot, pin) : landmarks.some((place) => isWithin(FAR_KM, place, pin));
  const { lat, lng } = !isHome(middle) && isHome(swap(middle)) ? swap(middle) : middle;
  const isScattered = usualKm > FAR_KM;
  // Rounded, so that it is no customer's door.
  const centre = { lat: Number(lat.toFixed(1)), lng: Number(lng.toFixed(1)) };
  if (isScattered && depot) return { depot, reachKm: NEAR_KM };
  return { depot, centre, reachKm: Math.min(FAR_KM, Math.max(NEAR_KM, TIMES_THE_USUAL * usualKm)) };
}

function whyFar({ depot, centre, reachKm }, pin) {
  if (isWithin(NEAR_KM, depot, pin)) return null;
  const from = (place, name) => `${Math.round(distanceKm(place, pin)).toLocaleString('en')} km from ${name}`;
  if (depot && !isWithin(Math.max(FROM_DEPOT_KM, reachKm), depot, pin)) return from(depot, 'the depot');
  return centre && !isWithin(reachKm, centre, pin) ? from(centre, 'the other orders') : null;
}

/** `{message, pin?}` for a pin that lies far out. One that `mayBeSwapped` is turned round if it then fits. */
export function doubtPin(area, pin, mayBeSwapped) {
  const far = whyFar(area, pin);
  if (!far) return null;
  const swapped = mayBeSwapped && swap(pin);
  if (!swapped || whyFar(area, swapped)) return { message: `The pin is ${far}.` };
  return { message: `Latitude and longitude are read swapped. As written, the pin is ${far}.`, pin: swapped };
}
