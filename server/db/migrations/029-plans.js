import { required, tableWithId, zero } from '../columns.js';
import { keyText } from '../queries.js';

export async function up(db) {
  // What was asked and what is proposed are in the job of the same id.
  await tableWithId(db, 'plans')
    .addColumn('orgId', keyText(db), required)
    .addColumn('stopped', 'integer', zero)
    .addColumn('applied', 'text')
    .execute();

  // One row for an organisation, under its id: its drivers' hours as they were last planned.
  await tableWithId(db, 'rosters').addColumn('roster', 'text', required).execute();
}
