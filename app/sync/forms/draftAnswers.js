// A proof draft's `form`, and its `entries` by field id: `{entered, scanned?}`, stored just as they were typed or
// tapped. A named shot is one of the draft's photos that has a `fieldId`.
import { fieldsOf, hasValue, photoFields, questionsOf, readEntry } from '../../../domain/forms/answers.js';
import { answerLines } from '../../../domain/forms/wording.js';
import { PROOF_LIMITS } from '../../../domain/proofs/schemas.js';

export const photoOfShot = (photos, shot) => photos.find(({ fieldId }) => fieldId === shot.id);

export const shotsNeeded = (shots, photos) =>
  shots.filter((shot) => shot.required && !photoOfShot(photos, shot));

const isEntered = (entry) => hasValue({ value: entry?.entered });

export const hasAnswers = ({ form, entries, photos }) =>
  fieldsOf(form).some((field) => isEntered(entries?.[field.id]) || photoOfShot(photos, field));

/** A form that has been begun stays, whatever the task has now. */
export const formToAnswer = (draft, task) => (draft && hasAnswers(draft) ? draft : task).form ?? null;

/** As the API takes them, but with a photo's file where its key will be. */
export const answersOf = ({ form, entries, photos }) =>
  fieldsOf(form)
    .map((field) => ({
      fieldId: field.id,
      value: photoOfShot(photos, field)?.file ?? readEntry(field, entries?.[field.id]).value,
      scanned: entries?.[field.id]?.scanned,
    }))
    .filter(hasValue);

/** What `POST /pods` is told. `keyOf(file)` is null for a photo that can no longer be read. */
export function answersBody({ form, answers }, keyOf) {
  if (!form) return {};
  const isShot = ({ fieldId }) => photoFields(form).some(({ id }) => id === fieldId);
  const uploaded = ({ fieldId, value }) => ({ fieldId, value: keyOf(value), lost: !keyOf(value) });
  return {
    formId: form.id,
    formVersion: form.version,
    answers: answers.map((answer) => (isShot(answer) ? uploaded(answer) : answer)),
  };
}

/** One sentence for the shots that are lacking, as `photoKeys`, and one under the id of each question that is. */
export function missingAnswers({ form, entries, photos }) {
  const shots = shotsNeeded(photoFields(form), photos).length;
  const open = questionsOf(form).filter((field) => readEntry(field, entries?.[field.id]).error);
  const more = (count, noun) => `${count} more ${noun}${count === 1 ? '' : 's'}`;
  return {
    ...(shots > 0 && { photoKeys: `Take ${more(shots, 'photo')}` }),
    ...Object.fromEntries(open.map(({ id }) => [id, `Answer ${more(open.length, 'question')}`])),
  };
}

/**
 * The draft's changes for going on with another `form`, or none. An answer moves to the same question there.
 * Where there is none it goes into the note, and a photo keeps its name as a caption.
 */
export function withOtherForm(draft, form) {
  const free = new Set(fieldsOf(form));
  function placeFor(old) {
    const entry = draft.entries?.[old.id];
    const suited = [...free].filter(
      (field) =>
        field.kind === old.kind && field.unit === old.unit && !(entry && readEntry(field, entry).error),
    );
    const place = suited.find(({ label }) => label === old.label);
    free.delete(place);
    return place?.id;
  }

  const [entries, notes, photos] = [{}, [draft.note], [...draft.photos]];
  const lines = answerLines({ form: draft.form, answers: answersOf(draft), photoKeys: [] });
  for (const [index, old] of fieldsOf(draft.form).entries()) {
    const [photo, entry] = [photoOfShot(draft.photos, old), draft.entries?.[old.id]];
    if (!photo && !isEntered(entry)) continue;
    const fieldId = placeFor(old);
    if (photo) {
      const caption = [!fieldId && old.label, photo.caption].filter(Boolean).join(': ');
      photos[photos.indexOf(photo)] = { ...photo, fieldId, caption: caption.slice(-PROOF_LIMITS.caption) };
    } else if (fieldId) entries[fieldId] = entry;
    else notes.push(`${old.label}: ${lines[index].answered ? lines[index].text : entry.entered}`);
  }
  return { form, entries, photos, note: notes.filter(Boolean).join('\n') };
}

/** False if the answers that `form` has no place for are too long for the note. */
export const canMoveTo = (draft, form) => withOtherForm(draft, form).note.length <= PROOF_LIMITS.note;
