import { insertForms, starterForms } from '../../forms/rows.js';
import { index, required, tableWithId } from '../columns.js';
import { keyText } from '../queries.js';

export async function up(db) {
  await tableWithId(db, 'forms')
    .addColumn('orgId', keyText(db), required)
    .addColumn('name', 'text', required)
    .addColumn('fields', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('active', 'integer', required)
    .execute();
  await index(db, 'forms', ['orgId', 'id']).execute();
  await db.schema.alterTable('orgs').addColumn('defaultFormId', keyText(db)).execute();
  await db.schema.alterTable('orgs').addColumn('failPhotoRules', 'text').execute();

  for (const org of await db.selectFrom('orgs').select('id').execute())
    await insertForms(db, starterForms(org.id));
}
