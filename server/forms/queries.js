import { fieldRefusal } from '../../domain/errors.js';
import { BY_ID, page } from '../db/paging.js';
import { locked, prepared } from '../db/queries.js';
import { toForm } from './rows.js';

const formsOf = (db, orgId) => db.selectFrom('forms').selectAll().where('orgId', '=', orgId);

const byId = (db, $) => formsOf(db, $.orgId).where('id', '=', $.id);
const firstOf = (select) => async (db, orgId, id) => (await select(db, { orgId, id })).rows.map(toForm)[0];

const findForm = firstOf(prepared(byId));
export const lockForm = firstOf(prepared((db, $) => locked(db, byId(db, $))));
const findDefaultForm = firstOf(
  prepared((db, $) =>
    byId(db, { orgId: $.orgId, id: db.selectFrom('orgs').select('defaultFormId').where('id', '=', $.orgId) }),
  ),
);

export const listForms = (db, orgId, query) => page(formsOf(db, orgId), query, BY_ID, toForm);

export function assertInUse(form, field) {
  if (!form) throw fieldRefusal(field, 'Choose one of your organisation’s forms.');
  if (!form.active) throw fieldRefusal(field, `“${form.name}” is retired. Choose another form.`);
  return form;
}

const copyFor = (form) => ({
  formId: form?.id ?? null,
  form: form ? { id: form.id, name: form.name, version: form.version, fields: form.fields } : null,
});

/** `{formId, form}` for a task: a copy of this form as it is now. Null is no form, and undefined the default. */
export async function chosenForm(db, orgId, formId) {
  if (formId === undefined) return copyFor(await findDefaultForm(db, orgId));
  return copyFor(formId && assertInUse(await findForm(db, orgId, formId), 'formId'));
}

/** What an edit does to a task's form. Naming the one that it has keeps its copy, unless `latestForm` is set. */
export async function formChange(db, task, { formId = task.formId, latestForm }) {
  return formId === task.formId && !latestForm ? {} : chosenForm(db, task.orgId, formId);
}
