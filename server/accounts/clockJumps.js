/** Dates `to` what lies past `after`. Resolves to the ids of the users whose open period of sharing moved. */
export async function redateUsers(trx, { after, to }) {
  for (const column of ['lastContactAt', 'lastMessageAt'])
    await trx.updateTable('users').set(column, to).where(column, '>', after).execute();
  const periods = await trx
    .updateTable('sharing_periods')
    .set({ startedAt: to })
    .where('userId', 'in', trx.selectFrom('users').select('id'))
    .where('startedAt', '>', after)
    .where('endedAt', 'is', null)
    .returning('userId')
    .execute();
  return periods.map(({ userId }) => userId);
}
