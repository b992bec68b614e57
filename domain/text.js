const LETTERS_WITHOUT_DECOMPOSITION = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

/** Text as a search compares it: no case, no accents. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => LETTERS_WITHOUT_DECOMPOSITION[letter]);

export const searchWords = (typed) => foldText(typed).split(/\s+/).filter(Boolean);

/** At most `most` characters, and never half of one. */
export function shorten(text, most) {
  const characters = [...text];
  return characters.length > most ? `${characters.slice(0, most - 1).join('')}…` : text;
}
