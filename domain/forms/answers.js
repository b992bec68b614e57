// A proof's `answers` against the `form` that asked for them. Either may be missing.
import { ANSWER_KINDS } from './kinds.js';

export const fieldsOf = (form) => form?.fields ?? [];
export const photoFields = (form) => fieldsOf(form).filter(({ kind }) => kind === 'photo');
/** The fields that are answered on the page, and not with the camera. */
export const questionsOf = (form) => fieldsOf(form).filter(({ kind }) => ANSWER_KINDS[kind].input);

export const isSameForm = (one, other) => one?.id === other?.id && one?.version === other?.version;

/** `false` and `0` are answers; blank text is none. */
export const hasValue = (answer) => answer?.value != null && String(answer.value).trim() !== '';

export const answerTo = (field, answers) => answers?.find(({ fieldId }) => fieldId === field.id);

/** What the driver has `entered` for a question: its `value` and any `doubt` about it, or an `error`. */
export function readEntry(field, { entered } = {}) {
  if (!hasValue({ value: entered })) return field.required ? { error: 'This needs an answer.' } : {};
  const { read, schema, doubt } = ANSWER_KINDS[field.kind];
  const reading = read?.(entered, field) ?? { value: entered };
  if (reading.error) return reading;
  const { data: value, error } = schema(field).safeParse(reading.value);
  return error ? { error: error.issues[0].message } : { value, doubt: doubt?.(entered, value, field) };
}

/** The required fields that have no answer. A photo that was taken and then lost counts as one. */
export const unanswered = (form, answers) =>
  fieldsOf(form).filter((field) => {
    const answer = answerTo(field, answers);
    return field.required && !hasValue(answer) && !(answer?.lost && field.kind === 'photo');
  });

/** A proof's answers as they are stored, and `problems`: sentences by field, empty if they fit the form. */
export function readAnswers(form, proof) {
  const [answers, problems] = [[], {}];
  if (!proof.answers) return { answers, problems };
  for (const [index, answer] of proof.answers.entries()) {
    const { fieldId, value, scanned, lost } = answer;
    const field = fieldsOf(form).find(({ id }) => id === fieldId);
    if (!field) {
      problems[`answers.${index}.fieldId`] = 'An answer is for a question that this task does not have.';
    } else if (hasValue(answer)) {
      const { data, error } = ANSWER_KINDS[field.kind].schema(field, proof).safeParse(value);
      if (error) problems[`answers.${index}.value`] = error.issues[0].message;
      answers.push({ fieldId, value: data, ...(field.kind === 'barcode' && scanned != null && { scanned }) });
    } else if (lost && field.kind === 'photo') {
      answers.push({ fieldId, value: null, lost });
    }
  }
  const [lacking] = unanswered(form, proof.answers);
  if (lacking) problems.answers = `“${lacking.label}” is required.`;
  return { answers, problems };
}

/** The proof's flag that this answer raises, if any. */
export function flagOf(field, answer) {
  if (answer?.lost) return 'photo_missing';
  return (hasValue(answer) && ANSWER_KINDS[field.kind].flag?.(answer, field)) || null;
}

export const answerFlags = ({ form, answers }) =>
  fieldsOf(form).flatMap((field) => flagOf(field, answerTo(field, answers)) ?? []);

/** Why answers to `form` cannot complete a task that now has `currentForm` by themselves, or null when they can. */
export function answersReviewReason(currentForm, { form, answers }) {
  if (unanswered(form, answers).length > 0) return 'answers_missing';
  if (fieldsOf(form).some(({ required }) => required) && answers.some(({ lost }) => lost))
    return 'photo_lost';
  return unanswered(currentForm, answers).length > 0 ? 'form_edited' : null;
}
