/** Dates `to` each last contact and last message past `after`. Both only rise, so they would hide the next. */
export async function redateUsers(trx, { after, to }) {
  for (const column of ['lastContactAt', 'lastMessageAt'])
    await trx.updateTable('users').set(column, to).where(column, '>', after).execute();
}
