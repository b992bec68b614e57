export async function readState(db, id) {
  const row = await db.selectFrom('server_state').select('value').where('id', '=', id).executeTakeFirst();
  return row && JSON.parse(row.value);
}

export function saveState(trx, id, state) {
  const value = JSON.stringify(state);
  return trx
    .insertInto('server_state')
    .values({ id, value })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ value }))
    .execute();
}
