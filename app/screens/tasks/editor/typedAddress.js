// How the address that is typed relates to the pin.
import { foldText } from '../../../../domain/text';

const wordsOf = (text) =>
  foldText(text)
    .split(/[\s,،.;:/()'"#-]+/)
    .filter(Boolean);

const hasEveryWord = (text, of) => wordsOf(of).every((word) => wordsOf(text).includes(word));

/** Adding a flat number is harmless; changing a word may mean another place, and the driver follows the pin. */
export const leftPinBehind = ({ address, pinnedAddress }) => !hasEveryWord(address, pinnedAddress);
