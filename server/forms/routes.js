import { pageQuery } from '../../domain/fields.js';
import { formChangeSchema, formSchema } from '../../domain/forms/schemas.js';
import { ADMINS, DISPATCHERS } from '../http/access.js';
import { commandRoutes } from '../http/commandRoutes.js';
import { pageOf } from '../http/replies.js';
import { addForm, changeForm } from './commands.js';
import { listForms } from './queries.js';
import { form } from './replies.js';

export default async function formRoutes(app) {
  app.get(
    '/forms',
    {
      config: DISPATCHERS,
      schema: { summary: 'The organisation’s forms', querystring: pageQuery, response: pageOf(form) },
    },
    ({ user, query }) => listForms(app.db, user.orgId, query),
  );

  const admin = commandRoutes(app, { config: ADMINS, result: form });
  admin('POST /forms', addForm, { summary: 'Add a form', body: formSchema, status: 201 });
  admin('PATCH /forms/:id', changeForm, { summary: 'Change or retire a form', body: formChangeSchema });
}
