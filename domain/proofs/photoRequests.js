// The office may ask a proof's driver for another photo. The request is the Pod's `photoRequest` until an addition answers it.
import { NOTICE_TITLES } from '../tasks/notices.js';

/** A Pod's open request, with what its driver needs to find the door again. */
export const requestForDriver = ({ id, taskId, task, photoRequest }) => ({
  ...photoRequest,
  podId: id,
  taskId,
  taskTitle: task.title,
  customerName: task.customerName,
  address: task.address,
});

export const photoRequestNotice = ({ podId, taskId, customerName, address, note }) => ({
  kind: 'photo_request',
  podId,
  taskId,
  title: NOTICE_TITLES.photo_request,
  body: [note, `${customerName}, ${address}`].filter(Boolean).join(' · '),
});
