import { randomBytes } from 'node:crypto';
import { index, required, tableWithId, zero } from '../columns.js';
import { keyText } from '../queries.js';

export async function up(db) {
  const key = keyText(db);
  const ofOrg = (column) => column.notNull().references('orgs.id');
  const ofUser = (column) => column.notNull().references('users.id');

  await tableWithId(db, 'secrets').addColumn('value', 'text', required).execute();
  await db
    .insertInto('secrets')
    .values({ id: 'signing', value: randomBytes(32).toString('base64url') })
    .execute();

  await tableWithId(db, 'orgs')
    .addColumn('name', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('positionRetentionDays', 'integer')
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await tableWithId(db, 'users')
    .addColumn('orgId', key, ofOrg)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('groupIds', 'text', required)
    .addColumn('vehicleId', key)
    .addColumn('pushEnabled', 'integer', required)
    .addColumn('sharingLocation', 'integer', zero)
    .addColumn('active', 'integer', required)
    .addColumn('passwordHash', 'text')
    .addColumn('inviteHash', 'text', (column) => column.unique())
    .addColumn('inviteExpiresAt', 'bigint')
    .addColumn('lastContactAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await index(db, 'users', ['orgId', 'id']).execute();

  await tableWithId(db, 'sign_ins')
    .addColumn('userId', key, ofUser)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(db, 'sign_ins', ['userId']).execute();

  await tableWithId(db, 'sharing_periods')
    .addColumn('userId', key, ofUser)
    .addColumn('startedAt', 'bigint', required)
    .addColumn('endedAt', 'bigint')
    .execute();
  await index(db, 'sharing_periods', ['userId', 'startedAt']).execute();

  await tableWithId(db, 'groups')
    .addColumn('orgId', key, ofOrg)
    .addColumn('name', 'text', required)
    .addColumn('uniqueKey', key, required)
    .execute();
  await index(db, 'groups', ['orgId', 'uniqueKey']).unique().execute();

  await tableWithId(db, 'vehicles')
    .addColumn('orgId', key, ofOrg)
    .addColumn('registration', 'text', required)
    .addColumn('uniqueKey', key, required)
    .addColumn('label', 'text', required)
    .addColumn('active', 'integer', required)
    .execute();
  await index(db, 'vehicles', ['orgId', 'uniqueKey']).unique().execute();

  await tableWithId(db, 'demo_requests')
    .addColumn('name', 'text', required)
    .addColumn('company', 'text', required)
    .addColumn('fleetSize', 'integer', required)
    .addColumn('email', 'text', required)
    .addColumn('country', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await tableWithId(db, 'idempotency_keys')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('status', 'integer')
    .addColumn('reply', 'text')
    .execute();
  await index(db, 'idempotency_keys', ['createdAt']).execute();
}
