import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onBothDatabases } from '../test/harness.js';
import { rebuildSearchIndex } from './migrations/009-trigram-search.js';
import { up as refold } from './migrations/013-refold-text.js';

const STREET = 'شَارِع النِّيل';

/** A place as it was stored while its marks counted. */
async function storeWithMarks(trx, place) {
  const { id: placeId, scope, name } = place;
  const row = { postcode: '', city: '', lat: 30, lng: 31, approximate: 0, ...place };
  await trx.insertInto('places').values(row).execute();
  const words = name.split(' ').map((word) => ({ scope, word, placeId, words: ` ${name} ` }));
  await trx.insertInto('place_words').values(words).execute();
}

onBothDatabases('text that was folded the earlier way', (server) => {
  test('tasks and History are found once it is folded again', async () => {
    const org = await server.createOrg();
    const driver = await org.addDriver();
    const { id, version } = await org.taskFor(driver, 'assigned', { customerName: 'O’Brien' });
    await driver.post(`/tasks/${id}/reject`, { version, reason: 'out_of_area' });
    await server.app.write(async (trx) => {
      for (const table of ['tasks', 'assignments'])
        await trx.updateTable(table).set({ searchText: 'deliver flour o’brien 12 mill lane' }).execute();
      await rebuildSearchIndex(trx);
    });
    const found = async (list) => (await org.admin.get(`/${list}?q=O'Brien`)).items.length;
    assert.equal(await found('tasks'), 0);
    await server.app.write(refold);
    assert.deepEqual([await found('tasks'), await found('history')], [1, 1]);
  });

  test('addresses are found too, with every house, and two spellings become one', async () => {
    const org = await server.createOrg();
    await server.app.write(async (trx) => {
      await storeWithMarks(trx, { id: 'street', scope: '', name: STREET, approximate: 1 });
      await storeWithMarks(trx, { id: 'twin', scope: '', name: 'شَارع النيل', approximate: 1 });
      const door = { cell: 1, lat: 30, lng: 31 };
      const houses = [
        { placeId: 'street', numberKey: '', number: '٧', ...door },
        { placeId: 'twin', numberKey: '9', number: '9', ...door },
      ];
      await trx.insertInto('houses').values(houses).execute();
      await storeWithMarks(trx, { id: 'earlier', scope: org.id, name: 'הַמאפייה', usedAt: 1 });
      await storeWithMarks(trx, { id: 'later', scope: org.id, name: 'הַמַאפייה', usedAt: 2, lat: 32 });
      await refold(trx);
    });
    const best = async (q) => (await org.admin.get(`/geocode?${new URLSearchParams({ q })}`)).items[0];
    assert.equal((await best('شارع النيل 7')).address.split(',')[0], `${STREET} ٧`);
    assert.equal((await best('شارع النيل ٩')).address.split(',')[0], `${STREET} 9`);
    assert.equal((await best('המאפייה')).lat, 32);
  });
});
