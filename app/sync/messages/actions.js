import { shorten } from '../../../domain/text.js';
import { receiveMessage } from './cache';
import { discardFiles, sendWithFiles } from '../core/uploads';

const LABEL_LENGTH = 60;
const filesOf = ({ file }) => (file ? [file] : []);

export const messageActions = {
  /** The payload is `{threadId, text, file?, task?: {id, title}}`. */
  message: {
    lane: ({ threadId }) => `thread:${threadId}`,
    label: ({ text }) => `The message “${shorten(text, LABEL_LENGTH)}”`,
    async send({ id, payload }, account) {
      const { threadId, text, task } = payload;
      const message = await sendWithFiles(account, filesOf(payload), ([photoKey]) =>
        account.api.post('/messages', { threadId, text, photoKey, taskId: task?.id }, { idempotencyKey: id }),
      );
      receiveMessage(account, message);
      return message;
    },
    cleanUp: ({ payload }, account) => discardFiles(account, filesOf(payload)),
  },
};
