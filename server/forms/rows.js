import { STARTER_FORMS } from '../../domain/forms/starters.js';
import { newId } from '../db/ids.js';
import { earlierLines } from '../db/lines.js';

export const toRow = (form) => ({
  ...form,
  fields: JSON.stringify(form.fields),
  active: Number(form.active),
});

export const toForm = (row) => ({ ...row, fields: JSON.parse(row.fields), active: Boolean(row.active) });

/** A question keeps its id through an edit. One that changes its kind is a new question. */
export const withIds = (fields, before = []) =>
  earlierLines(before, fields, ['kind', 'label']).map((earlier, index) => {
    const { id: _given, ...field } = fields[index];
    return { id: earlier?.kind === field.kind ? earlier.id : newId(), ...field };
  });

export const newForm = (orgId, { name, fields }) => ({
  id: newId(),
  orgId,
  name,
  fields: withIds(fields),
  version: 1,
  active: true,
});

export const insertForms = (db, forms) => db.insertInto('forms').values(forms.map(toRow)).execute();

export const starterForms = (orgId) => STARTER_FORMS.map((form) => newForm(orgId, form));
