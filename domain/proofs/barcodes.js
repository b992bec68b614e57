/** What a camera or a keyboard gave, without GS1's separators or the `]C1` that Android puts before them. */
export const cleanCode = (read) =>
  read
    .replace(/^\]C1/, '')
    // eslint-disable-next-line no-control-regex
    .replace(/[\x00-\x1f\x7f]/g, '')
    .trim();

/** The UPC-A that the eight digits of a UPC-E stand for. */
function expandedUpc(code) {
  const zerosAfter = { 3: 4, 4: 5 }[code[6]];
  if (zerosAfter) return `${code.slice(0, zerosAfter)}00000${code.slice(zerosAfter, 6)}${code[7]}`;
  if (code[6] < '3') return `${code.slice(0, 3)}${code[6]}0000${code.slice(3, 6)}${code[7]}`;
  return `${code.slice(0, 6)}0000${code.slice(6)}`;
}

/**
 * Equal for two spellings of one code. Phones give a UPC-A as 12 digits and a UPC-E as 8, browsers give both
 * as 13, iOS drops an EAN-13's leading zero, and so does a spreadsheet.
 */
export function codeKey(written) {
  const code = written.replace(/\s/g, '').toUpperCase();
  if (!/^\d{8,14}$/.test(code)) return code;
  return (/^0\d{7}$/.test(code) ? expandedUpc(code) : code).padStart(14, '0');
}

/** The code on a stock line's parcels: its barcode, or else its SKU. Empty if it has neither. */
export const lineKey = ({ barcode, sku }) => codeKey(barcode || sku);
