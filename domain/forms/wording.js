// The screen and the receipt say these alike.
import { answerTo, fieldsOf, flagOf, hasValue, photoFields } from './answers.js';
import { ANSWER_KINDS } from './kinds.js';

const NOT_ANSWERED = { answered: false, text: 'Not answered', remark: null, flagged: false, photoKey: null };
const LOST = { ...NOT_ANSWERED, text: 'No photo', remark: 'Lost on the driver’s device', flagged: true };

function wordsFor(field, pod) {
  const answer = answerTo(field, pod.answers);
  if (!hasValue(answer)) return answer?.lost ? LOST : NOT_ANSWERED;
  const { words, remark } = ANSWER_KINDS[field.kind];
  return {
    answered: true,
    text: words(answer, field, pod),
    remark: remark?.(answer, field) || null,
    flagged: Boolean(flagOf(field, answer)),
    photoKey: field.kind === 'photo' ? answer.value : null,
  };
}

/** A line for each question of a Pod's form, in its order. A `flagged` line's `remark` is a warning. */
export const answerLines = (pod) =>
  fieldsOf(pod.form).map((field) => ({
    fieldId: field.id,
    kind: field.kind,
    label: field.label,
    ...wordsFor(field, pod),
  }));

/** What the form calls one of a Pod's photos, or null. */
export const photoName = (pod, key) =>
  photoFields(pod.form)
    .filter((field) => answerTo(field, pod.answers)?.value === key)
    .map(({ label }) => label)
    .join(', ') || null;

/** "Front door: behind the bin", or null for a photo with neither name nor caption. */
export const photoTitle = (pod, { key, caption }) =>
  [photoName(pod, key), caption].filter(Boolean).join(': ') || null;
