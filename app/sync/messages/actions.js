import { shorten } from '../../../domain/text.js';
import { receiveMessage, refetchThread, threadPath, THREADS_KEY } from './cache';
import { threadsAfterRead } from './reads';
import { discardFiles, sendWithFiles } from '../core/uploads';

const LABEL_LENGTH = 60;
const filesOf = ({ file }) => (file ? [file] : []);

export const messageActions = {
  /** The payload is `{threadId, text, file?, task?: {id, title}}`. */
  message: {
    lane: ({ threadId }) => `thread:${threadId}`,
    label: ({ text }) => `The message “${shorten(text, LABEL_LENGTH)}”`,
    async send({ id, payload, createdAt: at }, account) {
      const { threadId, text, task } = payload;
      const message = await sendWithFiles(account, filesOf(payload), ([photoKey]) =>
        account.api.post(
          '/messages',
          { threadId, text, photoKey, taskId: task?.id, at },
          { idempotencyKey: id },
        ),
      );
      receiveMessage(account, message);
      return message;
    },
    cleanUp: ({ payload }, account) => discardFiles(account, filesOf(payload)),
  },

  /** The payload is `{threadId, upTo}`. A repeat changes nothing, so it needs no idempotency key. */
  read: {
    lane: ({ threadId }) => `read:${threadId}`,
    label: () => 'A read tick',
    async send({ payload }, account) {
      const { threadId, upTo } = payload;
      // A thread that is no longer the user's leaves them nothing to mend or dismiss.
      await account.api.post(`${threadPath(threadId)}/read`, { upTo }).catch((error) => {
        if (error.code !== 'not_found') throw error;
      });
      account.live.patch(THREADS_KEY, (threads) => threadsAfterRead(threads, payload));
      refetchThread(account, threadId);
    },
  },
};
