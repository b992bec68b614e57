import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { amountText, CURRENCIES, MAX_AMOUNT_MINOR, parseAmount } from './money.js';
import { parseWholeNumber } from './numbers.js';
import { check } from './rules.fixture.js';

test('amounts as people type them', () => {
  const typed = [
    ['12.50', 'EUR', 1250],
    ['12,5', 'EUR', 1250],
    [' 1 234,50 ', 'EUR', 123_450],
    ['1.234,50', 'EUR', 123_450],
    ['1,234.50', 'USD', 123_450],
    ['1’234.50', 'CHF', 123_450],
    ['١٬٢٣٤٫٥٠', 'EGP', 123_450],
    ['１２００', 'JPY', 1200],
    ['.99', 'GBP', 99],
    ['-5', 'EUR', -500],
    ['1,200', 'JPY', 1200],
    ['1.250', 'KWD', 1250],
  ];
  for (const [text, currency, amountMinor] of typed)
    assert.deepEqual(parseAmount(text, currency), { amountMinor }, text);
});

test('what is ambiguous or no amount names its cause', () => {
  assert.match(parseAmount('1,234', 'EUR').error, /EUR has 2 decimals/);
  assert.match(parseAmount('12.5', 'JPY').error, /JPY has no decimals/);
  assert.match(parseAmount('9'.repeat(20), 'EUR').error, /too large/);
  for (const text of ['', '.', 'ten', '1e3', '1.2.3'])
    assert.match(parseAmount(text, 'EUR').error, /such as 125.00/);
});

test('every amount reads back from its own text, with a point or a comma', () => {
  const amounts = fc.integer({ min: -MAX_AMOUNT_MINOR, max: MAX_AMOUNT_MINOR });
  check(amounts, fc.constantFrom(...CURRENCIES), fc.constantFrom('.', ','), (amountMinor, currency, mark) => {
    assert.deepEqual(parseAmount(amountText(amountMinor, currency).replace('.', mark), currency), {
      amountMinor,
    });
  });
});

test('whole numbers as people type them, in the digits of every script', () => {
  for (const typed of ['1000', ' 01000 ', '1 000', '1’000', '١٬٠٠٠'])
    assert.deepEqual(parseWholeNumber(typed), { value: 1000 });
  for (const numberingSystem of Intl.supportedValuesOf('numberingSystem').filter(
    (name) => name !== 'hanidec',
  )) {
    const typed = (9876543210).toLocaleString('en', { numberingSystem, useGrouping: false });
    assert.deepEqual(parseWholeNumber(typed), { value: 9876543210 }, numberingSystem);
  }
  for (const typed of ['1.5', '2,5', '', '-1', '1e3', '0x10', '1 5', '5²', '½'])
    assert.deepEqual(parseWholeNumber(typed), { error: 'Whole numbers only' }, typed);
  for (const typed of ['1.000', '1,000']) assert.match(parseWholeNumber(typed).error, /Did you mean 1000\?/);
  assert.deepEqual(parseWholeNumber('11', 10), { error: 'At most 10' });
});
