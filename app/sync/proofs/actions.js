import { complete } from '../../../domain/tasks/transitions.js';
import { REVIEW_REASON_LABELS } from '../../../domain/proofs/review.js';
import { PROOF_LIMITS } from '../../../domain/proofs/schemas.js';
import { ApiError } from '../core/api';
import { serverNowIso } from '../core/clock';
import { withItem } from '../core/liveQueries';
import { answersBody } from '../forms/draftAnswers';
import { forgetPhotoRequest } from './photoRequests';
import { storedDrafts, releaseDraft } from './storedDrafts';
import { taskLane } from '../tasks/actions';
import { discardFiles, sendWithFiles, uploadIfUsable } from '../core/uploads';

export const proofsKey = (taskId) => ['proofs', taskId];

/** Puts a Pod that the server has just sent into every cached list of its task's proofs. */
export const receivePod = ({ live }, pod) => live.patch(proofsKey(pod.taskId), (pods) => withItem(pods, pod));

const filesOfProof = ({ photos, signatureFile }) =>
  [...photos.map((photo) => photo.file), signatureFile].filter(Boolean);

const fileLost = (message) => new ApiError({ code: 'file_lost', message }, 410);

function podBody({ photos, signatureFile, draftId, taskTitle, note, form, answers, ...fields }, keys) {
  const photoDetails = photos
    .map(({ file, ...details }, index) => ({ ...details, key: keys[index] }))
    .filter(({ key }) => key);
  if (photoDetails.length === 0) throw fileLost('None of its photos can be read. Take them again.');
  const signatureKey = keys[photos.length];
  const signatureLost = Boolean(signatureFile) && !signatureKey;
  const spoilt = photos.length - photoDetails.length;
  const remarks = [
    spoilt > 0 && `${spoilt} of this proof’s photos could not be read on the driver’s device.`,
    signatureLost && `${REVIEW_REASON_LABELS.signature_lost}.`,
  ];
  return {
    ...fields,
    ...answersBody({ form, answers }, (file) => keys[photos.findIndex((photo) => photo.file === file)]),
    photoDetails,
    photoKeys: photoDetails.map(({ key }) => key),
    signatureKey,
    ...(signatureLost && { signatureLost }),
    note: [note, ...remarks].filter(Boolean).join('\n').slice(0, PROOF_LIMITS.note),
  };
}

async function sendProof({ id, payload }, account) {
  const { reviews } = storedDrafts(account);
  await Promise.all([reviews.ready, releaseDraft(account, payload.draftId)]);
  const post = (keys) => account.api.post('/pods', podBody(payload, keys), { idempotencyKey: id });
  const pod = await sendWithFiles(account, filesOfProof(payload), post, uploadIfUsable);
  if (pod.state === 'review') await reviews.put(pod.taskId, { taskTitle: payload.taskTitle });
  receivePod(account, pod);
  return pod;
}

const filesOfAddition = ({ file }) => (file ? [file] : []);

async function sendAddition({ id, payload }, account) {
  const { podId, draftId, requestId, file, note, at } = payload;
  await releaseDraft(account, draftId);
  function post([photoKey]) {
    if (file && !photoKey) throw fileLost('Its photo cannot be read. Take it again.');
    return account.api.post(
      `/pods/${podId}/additions`,
      { note, photoKey, requestId, at },
      { idempotencyKey: id },
    );
  }
  const pod = await sendWithFiles(account, filesOfAddition(payload), post, uploadIfUsable);
  receivePod(account, pod);
  if (requestId) forgetPhotoRequest(account, requestId);
  return pod;
}

const proofAddition = {
  lane: ({ podId }) => `proof:${podId}`,
  label: ({ taskTitle }) => `An addition to the proof for “${taskTitle}”`,
  send: sendAddition,
  cleanUp: ({ payload }, account) => discardFiles(account, filesOfAddition(payload)),
};

export const proofActions = {
  proof: {
    keptUntilDelivered: true,
    lane: taskLane,
    label: ({ taskTitle }) => `The proof for “${taskTitle}”`,
    apply: (task, { delivered, capturedAt }) => complete(task, { delivered, at: capturedAt }),
    send: sendProof,
    cleanUp: ({ payload }, account) => discardFiles(account, filesOfProof(payload)),
  },
  proofAddition,
  photoAnswer: { ...proofAddition, keptUntilDelivered: true },
};

/** `addition` is a form's `subject` and what its draft holds. With a `requestId` it answers the office. */
export const queueAddition = ({ queue }, { photos, ...addition }) =>
  queue.add(addition.requestId ? 'photoAnswer' : 'proofAddition', {
    ...addition,
    file: photos[0]?.file,
    at: serverNowIso(),
  });
