import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sentencesByField } from './errors.js';
import { check, DETAILS } from './rules.fixture.js';
import { demoRequestSchema, signInSchema } from './accounts/schemas.js';
import { groupSchema, vehicleSchema } from './fleet/schemas.js';
import { messageSchema } from './messages/schemas.js';
import { newTaskSchema, rejectSchema } from './tasks/schemas.js';

const problems = (schema, input) => sentencesByField(schema.safeParse(input).error?.issues ?? []);

const LENGTHS = [
  [newTaskSchema, DETAILS, 'title', 3, 80],
  [newTaskSchema, DETAILS, 'instructions', 0, 2000],
  [groupSchema, {}, 'name', 2, 40],
  [vehicleSchema, { label: 'Van' }, 'registration', 2, 12],
  [messageSchema, { threadId: 'ann' }, 'text', 1, 2000],
  [rejectSchema, { version: 1, reason: 'other' }, 'note', 5, 200],
];

for (const [schema, rest, field, least, most] of LENGTHS) {
  test(`${field} is ${least}–${most} characters, not counting the spaces around it`, () => {
    for (const length of [Math.max(0, least - 1), least, most, most + 1]) {
      const found = problems(schema, { ...rest, [field]: ` ${'x'.repeat(length)} ` });
      assert.deepEqual(Object.keys(found), length < least || length > most ? [field] : []);
    }
  });
}

test('a fleet has 1 to 10000 vehicles', () => {
  const request = { name: 'Ann', company: 'Vans', email: 'ann@example.com', country: 'Ireland' };
  const valid = (fleetSize) => demoRequestSchema.safeParse({ ...request, fleetSize }).success;
  assert.deepEqual([0, 1, 2.5, 10000, 10001].map(valid), [false, true, false, true, false]);
});

test('an e-mail address is the same whatever its case or surrounding spaces', () => {
  assert.equal(signInSchema.parse({ email: ' Ann@Example.COM ', password: 'x' }).email, 'ann@example.com');
});

test('a window is compared in UTC, and may be an instant', () => {
  const window = (windowEnd) => problems(newTaskSchema, { ...DETAILS, windowEnd });
  assert.deepEqual(window('2030-01-07T10:00:00+01:00'), {});
  assert.deepEqual(Object.keys(window('2030-01-07T10:00:00+02:00')), ['windowEnd']);
});

test('mixed currencies, and a driver together with a group, are refused', () => {
  const costs = ['eur', 'USD'].map((currency) => ({ label: 'Toll', amountMinor: 1, currency }));
  assert.match(problems(newTaskSchema, { ...DETAILS, costs }).costs, /one currency/);
  assert.match(problems(newTaskSchema, { ...DETAILS, assigneeId: 'a', groupId: 'b' }).assigneeId, /not both/);
});

test('any value in any field is taken or gets a sentence under that field', () => {
  check(fc.constantFrom(...Object.keys(DETAILS)), fc.jsonValue(), (field, value) => {
    for (const [name, sentence] of Object.entries(problems(newTaskSchema, { ...DETAILS, [field]: value }))) {
      assert.equal(name, field);
      assert.match(sentence, /^[A-Z].*\.$/);
    }
  });
});
