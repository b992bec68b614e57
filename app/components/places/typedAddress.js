// How the address that is typed relates to the pin.
import { parseCoordinates } from '../../../domain/places/coordinates';
import { formatCoordinates } from '../../../domain/places/pin';
import { foldText } from '../../../domain/text';

const NO_PIN = 'Pick a match for the address, or paste coordinates such as 53.34981, -6.26031.';

const wordsOf = (text) =>
  foldText(text)
    .split(/[\s,،.;:/()'"#-]+/)
    .filter(Boolean);

const hasEveryWord = (text, of) => wordsOf(of).every((word) => wordsOf(text).includes(word));

/** Adding a flat number is harmless; changing a word may mean another place, and the driver follows the pin. */
export const leftPinBehind = ({ address, pinnedAddress }) => !hasEveryWord(address, pinnedAddress);

/** The values of PlaceFields for a place, or blank ones for none. */
export const placeValues = (place) => ({
  address: place?.address ?? '',
  coordinates: place ? formatCoordinates(place) : '',
  pinnedAddress: place?.address ?? '',
  approximate: place?.approximate ?? false,
});

/** The reverse. Where `errors` say that there is no pin, `pin` is one that a schema lets through. */
export function readPin(values) {
  const pin = parseCoordinates(values.coordinates);
  if (!pin) return { pin: { lat: 0, lng: 0 }, errors: { coordinates: NO_PIN } };
  const address = `The pin is still at “${values.pinnedAddress}”. Pick a match, or keep the pin.`;
  return { pin, errors: leftPinBehind(values) ? { address } : {} };
}
