import fc from 'fast-check';
import { freshAttempt } from './tasks/transitions.js';

export const check = (...parts) => fc.assert(fc.property(...parts), { seed: 20_270_106, numRuns: 300 });

export const anyPoint = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

export const DETAILS = {
  title: 'Deliver flour',
  customerName: 'Café Müller',
  address: '12 Quay Street',
  lat: 0,
  lng: 0,
  windowStart: '2030-01-07T09:00:00.000Z',
  windowEnd: '2030-01-07T11:00:00.000Z',
};

export function draftTask(fields) {
  const task = {
    ...DETAILS,
    id: 'task',
    orgId: 'org',
    priority: 'normal',
    version: 1,
    attempt: 0,
    proofsInReview: 0,
    steps: [{ id: 'step', text: 'Unload' }],
    stock: [{ id: 'line', expectedQty: 4 }],
    costs: [],
  };
  return { ...task, ...freshAttempt(task), ...fields };
}
