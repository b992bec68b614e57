import { dayIn } from '../days.js';
import { isFailure } from './outcomes.js';

// What a file system, a shell or a URL would act on, what disguises a name, and halves of characters.
const UNSAFE =
  /(?:[^a-zA-Z\d\u00a1-\u{10ffff}]|[\s\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff])+/u;

/** Short enough for a name of 255 bytes, and for a Windows path of 260 characters. */
function safeWords(text, between) {
  const kept = [...text.replaceAll("'", '').split(UNSAFE).join(' ').trim()].slice(0, 60);
  while (new TextEncoder().encode(kept.join('')).length > 90) kept.pop();
  return kept.join('').trim().replaceAll(' ', between);
}

/** "2030-01-31 SO-1042 Corner Bakery", for the files of a proof or a failed attempt. Safe on every system. */
export function outcomeFileName(outcome, timeZone) {
  // A whole record has its customer under `task`.
  const { reference, customerName } = outcome.task ?? outcome;
  const parts = [
    dayIn(timeZone, outcome.capturedAt),
    safeWords(reference ?? '', '-'),
    safeWords(customerName, ' '),
    isFailure(outcome) && '(failed)',
  ];
  return parts.filter(Boolean).join(' ');
}

/** "Proofs 2030-01-01 to 2030-01-31.zip", from the times of the `first` and the `last` in it. */
export function zipFileName({ first, last }, timeZone) {
  const days = new Set([first, last].filter(Boolean).map((time) => dayIn(timeZone, time)));
  return `${`Proofs ${[...days].join(' to ')}`.trim()}.zip`;
}
