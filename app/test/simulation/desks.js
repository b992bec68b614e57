// Two dispatchers in the task editor, without its screen. Neither knows whether a failed save arrived.
import { eventually } from '../../../e2e/support/eventually';
import { newId } from '../../device/storage/ids';
import { blankValues, readValues, valuesOf } from '../../screens/tasks/editor/taskForm';
import { createTaskSaver } from '../../screens/tasks/editor/taskSaver';

const NEW_LINES = {
  steps: (name) => ({ text: name }),
  stock: (name) => ({ sku: name, description: '', expectedQty: '2' }),
  costs: (name) => ({ label: name, amount: '4.50', currency: 'EUR' }),
};
const LISTS = Object.keys(NEW_LINES);

const namesOfLines = (task) =>
  LISTS.flatMap((list) => task[list].map(({ text, sku, label }) => text ?? sku ?? label));

async function sitDown(desk) {
  desk.setSignal(true);
  await eventually(async () => {
    await desk.signInAgainIfAsked();
    await desk.account.api.get('/me');
  });
}

/** Presses Save until it works. Adds a line before the first try and most later ones, and notes it in `typed`. */
async function saveWithNewLines({ account }, task, opening, { chance, typed }) {
  const saver = createTaskSaver(account, task);
  let values = opening;
  for (let tries = 0; ; tries += 1) {
    if (tries === 0 || !chance.oneIn(3)) {
      const [list, name] = [chance.pick(LISTS), newId()];
      values = { ...values, [list]: [...values[list], NEW_LINES[list](name)] };
      typed.push(name);
    }
    try {
      return await saver.save(readValues(values).data, !task && values.recipient);
    } catch (error) {
      if (error.code === 'stale_version') values = saver.rebase(values, error.task);
      else if (!error.transient) throw error;
    }
  }
}

/** One dispatcher enters an order, and then both edit it at once. It must end as one task with every line once. */
export async function orderAtTwoDesks(desks, { chance, firm, drivers }) {
  await Promise.all(desks.map(sitDown));
  const title = newId();
  const work = { chance, typed: ['Unload'] };
  const order = {
    ...blankValues(Date.now()),
    title,
    customerName: 'Harbour Bakery',
    address: '12 Quay Street',
    coordinates: '43.7384, 7.4246',
    steps: work.typed.map(NEW_LINES.steps),
    recipient: { field: 'assigneeId', id: chance.pick(drivers).id },
  };
  const task = await saveWithNewLines(chance.pick(desks), undefined, order, work);
  await Promise.all(desks.map((desk) => saveWithNewLines(desk, task, valuesOf(task), work)));
  const { items } = await firm.admin.get(`/tasks?q=${title}`);
  expect(items.map((saved) => namesOfLines(saved).sort())).toEqual([work.typed.sort()]);
}
