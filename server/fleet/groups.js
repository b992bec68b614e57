import { locked } from '../db/queries.js';

export const toGroup = ({ id, orgId, name }) => ({ id, orgId, name });

/** The row of one of the organisation's groups, locked until the commit, or undefined. */
export const lockGroup = (trx, orgId, id) =>
  locked(
    trx,
    trx.selectFrom('groups').selectAll().where('id', '=', id).where('orgId', '=', orgId),
  ).executeTakeFirst();
