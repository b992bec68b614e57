// The office asks for photos, and drivers answer from whatever their phones last heard.
import { disk } from 'expo-file-system';
import { eventually } from '../../../e2e/support/eventually';
import { newId } from '../../device/storage/ids';
import { queueAddition } from '../../sync/proofs/actions';
import { formEditor } from '../../sync/proofs/formDraft';
import { storedDrafts } from '../../sync/proofs/storedDrafts';

async function askOrWithdraw({ firm: { admin }, chance }) {
  const pod = chance.pick((await admin.get('/pods')).items);
  if (!pod) return;
  const path = `/pods/${pod.id}/photo-requests`;
  if (!pod.photoRequest) await admin.post(path);
  else if (chance.oneIn(3)) await admin.delete(`${path}/${pod.photoRequest.id}`);
}

async function answer({ account, photoRequests }, { shot }) {
  const queued = account.queue.actions().map(({ payload }) => payload.requestId);
  const request = photoRequests.getCurrentResult().data?.find(({ id }) => !queued.includes(id));
  if (!request || account.closed) return;
  const { id: requestId, podId, taskId, taskTitle } = request;
  const subject = { podId, taskId, taskTitle };
  await storedDrafts(account).forms.ready;
  const form = formEditor(account, subject);
  await form.photos.add(disk.writeToCache(shot, 'jpg').uri);
  await form.photos.settled();
  if (!account.closed)
    await form.submit((kept) => queueAddition(account, { ...subject, ...kept, requestId, note: newId() }));
}

export async function photoRequestMove(phones, world) {
  for (const phone of phones) await answer(phone, world);
  await askOrWithdraw(world);
}

export async function timesAnswered({ podId, requestId, note }, admin) {
  const { additions, photoRequest } = await admin.get(`/pods/${podId}`);
  expect(photoRequest?.id).not.toBe(requestId);
  return additions.filter((addition) => addition.note === note && addition.photoKey).length;
}

export async function expectRequestsShown({ person, photoRequests }, admin) {
  const { items } = await admin.get(`/pods?driverId=${person.id}`);
  const open = items.flatMap(({ photoRequest }) => photoRequest?.id ?? []).sort();
  await eventually(() =>
    expect(
      photoRequests
        .getCurrentResult()
        .data.map(({ id }) => id)
        .sort(),
    ).toEqual(open),
  );
}
