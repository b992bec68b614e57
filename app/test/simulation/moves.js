// What the people of the simulation do. Each move picks its own details and does nothing if it has no chance to.
import { disk } from 'expo-file-system';
import { Refusal } from '../../../domain/errors';
import { photoFields, questionsOf } from '../../../domain/forms/answers';
import { recordsInReview } from '../../../domain/tasks/lateRecords';
import { isOpen } from '../../../domain/tasks/statuses';
import { keepFile } from '../../device/files/files';
import { newId } from '../../device/storage/ids';
import { acceptAll, driverActions } from '../../services/taskActions.service';
import { ApiError } from '../../sync/core/api';
import { draftEditor } from '../../sync/proofs/proofDraft';
import { storedDrafts } from '../../sync/proofs/storedDrafts';
import { taskWithPending } from '../../sync/tasks/overlay';

const STEPS = [{ text: 'Unload' }, { text: 'Count' }];
const STOCK = [{ sku: 'FLOUR', description: 'Flour', expectedQty: 4 }];

/** A refusal shown on the spot is an outcome like any other. */
export function unlessRefused(error) {
  if (!(error instanceof Refusal || error instanceof ApiError || error.code)) throw error;
}

const ENTERED = {
  tick: (_field, chance) => chance.oneIn(2),
  text: () => newId(),
  number: (_field, chance) => `${chance.between(0, 9)},5`,
  choice: ({ options }, chance) => chance.pick(options),
  barcode: () => newId(),
};

async function fillInForm(draft, form, { chance, shot }) {
  for (const { id: fieldId } of photoFields(form).filter(({ required }) => required))
    await draft.addPhoto(disk.writeToCache(shot, 'jpg').uri, { fieldId, locating: Promise.resolve(null) });
  for (const field of questionsOf(form))
    await draft.enter(field.id, { entered: ENTERED[field.kind](field, chance) });
}

async function submitProof(account, task, { chance, shot }) {
  await storedDrafts(account).drafts.ready;
  const draft = draftEditor(account, task.id);
  draft.follow(task);
  const begun = storedDrafts(account).drafts.get(task.id);
  await fillInForm(draft, begun?.form, { chance, shot });
  for (let count = chance.between(1, 2); count > 0; count -= 1) {
    await draft.addPhoto(disk.writeToCache(shot, 'jpg').uri, { locating: Promise.resolve(null) });
  }
  await draft.update({ note: newId(), stockSeen: begun?.task.stock });
  if (!account.closed) await draft.submit({ position: null });
}

const failWithPhoto = async (actions, { shot }) =>
  actions.fail({
    reason: 'damaged',
    note: newId(),
    photos: [{ file: await keepFile(disk.writeToCache(shot, 'jpg').uri, 'jpg') }],
  });

const newCost = (task) => ({ label: newId(), amountMinor: 250, currency: task.costs[0]?.currency ?? 'EUR' });

async function setOutWithNoSignal(phone, world, details) {
  const { account, person } = phone;
  const task = await world.firm.addTask({ assigneeId: person.id, steps: STEPS, ...details });
  const actions = () =>
    driverActions(account, taskWithPending(task, account.queue.actions(), account.queue.kinds));
  phone.setSignal(false);
  await actions().accept();
  await actions().start();
  return { task, actions };
}

/** A form filled in with no signal, for a task that has been given another form, or driver, meanwhile. */
export async function answerUnawares(phone, world) {
  const { firm, forms, drivers, chance } = world;
  const { task } = await setOutWithNoSignal(phone, world, { formId: chance.pick(forms).id });
  await submitProof(phone.account, task, world);
  await (chance.oneIn(2)
    ? firm.admin.patch(`/tasks/${task.id}`, { version: task.version, formId: chance.pick(forms).id })
    : firm.admin.act(task, 'reassign', { assigneeId: chance.pick(drivers).id }));
  phone.setSignal(true);
}

/** A whole failed visit with no signal, to a task that has been withdrawn meanwhile. */
export async function visitInVain(phone, world) {
  const { task, actions } = await setOutWithNoSignal(phone, world);
  await actions().addCost(newCost(task));
  await failWithPhoto(actions(), world);
  await world.firm.admin.act(task, 'withdraw');
  phone.setSignal(true);
}

export async function driverMove({ account, person }, tasks, world) {
  const { chance } = world;
  if (chance.oneIn(8)) return account.queue.add('message', { threadId: person.id, text: newId() });
  const open = tasks.filter(isOpen);
  if (open.length === 0) return undefined;
  const task = chance.pick(open);
  const actions = driverActions(account, task);
  const fail = () => failWithPhoto(actions, world);
  const tick = () => actions.tickStep(chance.pick(task.steps).id, chance.oneIn(2));
  const addCost = () => actions.addCost(newCost(task));
  const ownCost = task.costs.find(({ addedBy }) => addedBy === person.id);
  const correctCost = ownCost
    ? () => actions.correctCost({ ...ownCost, amountMinor: chance.between(1, 1e9) })
    : addCost;
  const prove = () => submitProof(account, task, world);
  const choices = {
    offered: [actions.accept],
    assigned: [
      actions.accept,
      actions.accept,
      () =>
        acceptAll(
          account,
          open.filter(({ status }) => status === 'assigned'),
        ),
      () => actions.reject({ reason: 'out_of_area', note: newId() }),
    ],
    accepted: [actions.start, actions.start, tick],
    in_progress: [tick, addCost, correctCost, correctCost, prove, prove, prove, fail, fail],
  };
  return chance.pick(choices[task.status])();
}

export async function dispatcherMove({ firm, forms, group, drivers, chance }) {
  const { admin } = firm;
  const recipient = () => (chance.oneIn(5) ? { groupId: group.id } : { assigneeId: chance.pick(drivers).id });
  const formId = chance.pick([null, ...forms])?.id ?? null;
  const tasks = (await admin.get('/tasks')).items.filter((task) => task.status !== 'completed');
  if (tasks.length < 4) {
    return firm.addTask({ ...recipient(), steps: STEPS, stock: STOCK, formId });
  }
  const task = chance.pick(tasks);
  const [record] = recordsInReview(task);
  if (record) {
    const decision = chance.pick(['accept', 'set_aside']);
    return admin.post(`/tasks/${task.id}/late-records/${record.id}/review`, { decision });
  }
  const edit = (changes) => () => admin.patch(`/tasks/${task.id}`, { version: task.version, ...changes });
  return chance.pick([
    edit({ instructions: newId() }),
    edit({ formId }),
    () =>
      admin.patch(`/forms/${task.formId ?? forms[0].id}`, { name: newId() }).then(edit({ latestForm: true })),
    edit({ stock: [{ ...STOCK[0], expectedQty: chance.between(1, 9) }] }),
    edit({ costs: [{ label: 'Carriage', amountMinor: 900, currency: chance.pick(['EUR', 'GBP']) }] }),
    edit({ requiresSignature: false, priority: 'high' }),
    () => admin.act(task, 'reassign', recipient()),
    () => admin.act(task, isOpen(task) && chance.oneIn(2) ? 'withdraw' : 'reassign', recipient()),
  ])();
}
