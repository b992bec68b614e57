// Real queues against the real server, over a bad network. SIMULATION_SEEDS sets how many days are played.
// A seed fixes the choices that are drawn; real timing still varies which request meets which fault.
import sharp from 'sharp';
import { describeCost } from '../../domain/tasks/lateRecords';
import { eventually } from '../../e2e/support/eventually';
import { apiClient } from '../../e2e/support/firm';
import { createChance } from '../../server/demo/chance';
import { newFirm, wipePhone } from './phone';
import { radio } from './radio';
import { orderAtTwoDesks } from './simulation/desks';
import { badNetwork } from './simulation/faults';
import { answerUnawares, dispatcherMove, driverMove, unlessRefused, visitInVain } from './simulation/moves';
import { expectRequestsShown, photoRequestMove, timesAnswered } from './simulation/office';
import { SimulatedPhone } from './simulation/phone';
import { expectReadsKept, readingMove } from './simulation/reads';

const SEEDS = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 3) }, (_, index) => index + 1);
const MOVES = 120;
const NEVER_REFUSED = [
  'proof',
  'photoAnswer',
  'message',
  'reject',
  'fail',
  'addCost',
  'correctCost',
  'lateRecord',
];
const EVENT_OF = { accept: 'accepted', reject: 'rejected', start: 'started', fail: 'failed' };

let phones = [];
afterEach(async () => {
  await Promise.all(phones.map((phone) => phone.account.close()));
  await wipePhone();
});

async function playDay(world, drivers, desks) {
  const { chance } = world;
  const mishaps = [
    (phone) => phone.setSignal(!phone.signal),
    (phone) => phone.setSignal(true),
    (phone) => phone.setSignal(true),
    (phone) => phone.restart(),
    (phone) => phone.expireToken(),
  ];
  for (let move = 0; move < MOVES; move += 1) {
    const phone = chance.pick(drivers);
    await phone.signInAgainIfAsked();
    if (move % 50 === 30) await visitInVain(phone, world);
    else if (move % 50 === 45) await answerUnawares(phone, world);
    else if (move < 4 || chance.oneIn(6)) await dispatcherMove(world).catch(unlessRefused);
    else if (chance.oneIn(7)) await chance.pick(mishaps)(chance.pick(phones));
    else await driverMove(phone, phone.tasks(), world).catch(unlessRefused);
    if (chance.oneIn(2)) await readingMove(chance.pick(phones), world);
    if (move % 10 === 7) await photoRequestMove(drivers, world);
    if (move % 20 === 19) await orderAtTwoDesks(desks, world);
    // Stands for the retry timers, which a day this short would never reach.
    chance.pick(phones).wake();
    await new Promise((resolve) => setTimeout(resolve, chance.between(0, 6)));
  }
}

async function settle(phone) {
  phone.signal = true;
  await eventually(async () => {
    await phone.signInAgainIfAsked();
    await phone.wake();
    await phone.account.api.get('/me');
    expect(phone.account.queue.actions().filter((action) => !action.refusal)).toEqual([]);
  });
}

/** How many times the server shows an action's effect. */
async function timesApplied({ kind, payload }, driver, { admin }) {
  const count = (items, matches) => items.filter(matches).length;
  if (kind === 'message') {
    return count(
      (await admin.get(`/threads/${driver.id}/messages`)).items,
      ({ text }) => text === payload.text,
    );
  }
  if (kind === 'photoAnswer') return timesAnswered(payload, admin);
  const path = `/tasks/${payload.taskId}`;
  if (kind === 'addCost')
    return count((await admin.get(path)).costs, ({ label }) => label === payload.cost.label);
  if (kind === 'proof' || kind === 'lateRecord') {
    const contentOf = ({ cost, note }) => (cost ? describeCost(cost) : note);
    const kept = (await admin.get(`${path}/${kind === 'proof' ? 'pods' : 'late-records'}`)).items.filter(
      (item) => contentOf(item) === contentOf(payload),
    );
    for (const { photoKeys, form, answers } of kept) {
      expect(photoKeys).toHaveLength(payload.photos.length);
      const asEntered = (answer) => ({
        ...answer,
        value: payload.photos[photoKeys.indexOf(answer.value)]?.file ?? answer.value,
      });
      expect([form, answers?.map(asEntered)]).toEqual([payload.form, payload.answers]);
      const headers = { authorization: `Bearer ${admin.token}` };
      for (const key of photoKeys) {
        expect((await globalThis.host.fetch(`${admin.serverUrl}/media/${key}`, { headers })).status).toBe(
          200,
        );
      }
    }
    return kept.length;
  }
  const { items } = await admin.get(`${path}/events`);
  if (kind === 'correctCost')
    return count(
      items,
      ({ type, note }) => type === 'cost_corrected' && note.startsWith(describeCost(payload.cost)),
    );
  return count(
    items,
    (event) =>
      event.type === EVENT_OF[kind] && event.attempt === payload.attempt && event.actorId === driver.id,
  );
}

async function expectEachActionAccountedFor({ ledger, account, person }, firm) {
  const entries = [...ledger.values()];
  // A driver who is refused, or who lost sight of a tap, may tap again: twins share one effect.
  const twinsOf = ({ kind, payload }) =>
    entries.filter(
      (other) =>
        other.kind === kind &&
        other.payload.taskId === payload.taskId &&
        other.payload.attempt === payload.attempt,
    );
  for (const entry of entries) {
    const { id, kind, outcome } = entry;
    expect(outcome).not.toBe('waiting');
    const shown = account.queue.actions().find((action) => action.id === id);
    if (NEVER_REFUSED.includes(kind)) expect(shown?.refusal).toBeUndefined();
    expect(Boolean(shown?.refusal.message)).toBe(outcome === 'refused');
    if (kind === 'tickStep' || kind === 'read') continue;
    const delivered = (kind in EVENT_OF ? twinsOf(entry) : [entry]).filter(
      (twin) => twin.outcome === 'delivered',
    );
    expect({ entry, applied: await timesApplied(entry, person, firm) }).toEqual({
      entry,
      applied: delivered.length,
    });
  }
}

test.each(SEEDS)(
  'seed %i: every action lands once or is visibly refused, and every client equals the server',
  async (seed) => {
    const chance = createChance(seed);
    const firm = await newFirm();
    const group = await firm.addGroup();
    const forms = (await firm.admin.get('/forms')).items;
    const people = [];
    for (const name of ['Ann', 'Bob', 'Cy'])
      people.push(await firm.addDriver(name, { groupIds: [group.id] }));
    const shot = await sharp({ create: { width: 64, height: 48, channels: 3, background: '#888' } })
      .jpeg()
      .toBuffer();
    const drivers = people.map((person) => new SimulatedPhone(person));
    const desks = [await firm.addDispatcher(), await firm.addDispatcher()].map(
      (person) => new SimulatedPhone(person),
    );
    phones = [...drivers, ...desks];
    for (const phone of phones) await phone.start();

    radio.intercept = badNetwork(
      chance,
      (header) => phones.find(({ token }) => header === `Bearer ${token}`)?.signal,
    );
    await playDay({ chance, firm, forms, group, drivers: people, shot }, drivers, desks);
    radio.intercept = null;
    for (const phone of phones) await settle(phone);

    expect(drivers.flatMap(({ ledger }) => [...ledger.keys()]).length).toBeGreaterThan(0);
    for (const phone of drivers) await expectEachActionAccountedFor(phone, firm);
    await expectReadsKept(phones);
    for (const phone of drivers) await expectRequestsShown(phone, firm.admin);
    for (const phone of phones) {
      const { items } = await apiClient(firm.admin.serverUrl, phone, globalThis.host.fetch).get('/tasks');
      await eventually(() =>
        expect(phone.list.getCurrentResult().data).toEqual(JSON.parse(JSON.stringify(items))),
      );
    }
  },
);
