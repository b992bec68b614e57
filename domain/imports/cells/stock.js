import { shorten } from '../../text.js';
import { readAmount } from './amounts.js';
import { hasLostDigits, lostDigits } from './phones.js';
import { isFilled, onOneLine, textOf } from './text.js';

const COUNT_FIRST = /^(\d+(?:[.,]\d+)?) ?[x×] (.+)$/i;
const COUNT_LAST = /^(.+) [x×] ?(\d+)$/i;

const itemOf = ({ sku, name, quantity }) => ({
  sku: sku ?? '',
  description: name ?? '',
  quantity: quantity ?? '',
});

/** The items of one cell: WooCommerce's JSON or `name:Flour|sku:F1|quantity:2;…`, or `2 x Flour, Sugar x 3`. */
function itemsIn(cell) {
  const text = textOf(cell);
  if (/^\[?\{/.test(text)) {
    try {
      return [JSON.parse(text)].flat().map(itemOf);
    } catch {
      // It only looked like JSON.
    }
  }
  if (/(^|\|)name:/.test(text))
    return text.split(/;(?=(?:id|name):)/).map((item) => {
      const pairs = [...item.matchAll(/(?:^|\|)(\w+):([^|]*)/g)];
      return itemOf(Object.fromEntries(pairs.map(([, key, value]) => [key, value.trim()])));
    });
  return text
    .split(/[;\n]|, (?=\d+ ?[x×] )|(?<=[x×] ?\d{1,4}), /)
    .map((item) => item.trim())
    .filter(Boolean)
    .map((item) => {
      const [quantity, description] =
        COUNT_FIRST.exec(item)?.slice(1) ?? COUNT_LAST.exec(item)?.slice(1).reverse() ?? [];
      return { description: description ?? item, quantity };
    });
}

function readItem({ sku, description, quantity, barcode }, { mark, hasLoad }, say) {
  for (const [field, cell] of Object.entries({ sku, barcode }))
    if (hasLostDigits(cell)) say.check(field, lostDigits(cell));
  const amount = isFilled(quantity) ? readAmount('quantity', quantity, mark, say) : 1;
  if (amount === null) return null;
  const isWhole = Number.isInteger(amount);
  const offer = hasLoad ? 'one item of that size' : 'the load';
  if (!isWhole) say.check('quantity', `${amount} is not a whole quantity. Confirm to take it as ${offer}.`);
  const [code, name] = [onOneLine(sku), onOneLine(description)];
  const line = {
    sku: code || shorten(name, 32) || 'Items',
    description: shorten(isWhole ? name : `${name} (${amount})`.trim(), 200),
    expectedQty: isWhole ? amount : 1,
    ...(isFilled(barcode) && { barcode: onOneLine(barcode) }),
  };
  const isSomething = code || name || line.barcode || (isWhole && amount > 0);
  return { lines: isSomething ? [line] : [], load: isWhole ? 0 : amount };
}

/** `{stock, load}` from each line's values, where `load` adds up the quantities that are not whole. Null if wrong. */
export function readStock(lines, mark, say) {
  const hasLoad = lines.some(({ values }) => isFilled(values.load));
  const items = lines.flatMap(({ line, values }) => {
    const { sku, description, quantity, barcode, moreItems = [] } = values;
    const inColumns = [{ sku, description, quantity, barcode }, ...moreItems];
    const listed = itemsIn(values.items);
    // A lone name beside a quantity is one item.
    if (listed.length === 1 && !isFilled(listed[0].quantity) && !isFilled(description))
      inColumns[0].description = listed.pop().description;
    return [...inColumns, ...listed]
      .filter((item) => Object.values(item).some(isFilled))
      .map((item) => readItem(item, { mark, hasLoad }, say.onLine(line)));
  });
  if (items.includes(null)) return null;
  return { stock: items.flatMap((item) => item.lines), load: items.reduce((sum, { load }) => sum + load, 0) };
}
