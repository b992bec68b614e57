import { useEffect, useRef, useState } from 'react';
import { messageSchema } from '../../domain/messages/schemas.js';
import { pickImage, recoverPickedImage } from '../device/camera/imagePicker';
import { storePhoto } from '../device/camera/photos';
import { useAccount } from '../stores/session';
import { discardFiles } from '../sync/core/uploads';

const EMPTY = { text: '', file: null, task: null };
export const NOT_A_PHOTO = 'That file could not be read as a photo. Pick another.';

/** What is being written in a thread: `{text, file, task}`. It stays on the device until it is sent. */
export function useMessageDraft(threadId) {
  const account = useAccount();
  const name = `message-draft:${threadId}`;
  const [draft, setDraft] = useState(EMPTY);
  const [problem, setProblem] = useState(null);
  const latest = useRef(EMPTY);

  function change(changes) {
    latest.current = { ...latest.current, ...changes };
    setDraft(latest.current);
    setProblem(null);
    // A draft that cannot be stored is still on the screen.
    account.storage.set(name, latest.current).catch(() => {});
  }

  function setPhoto(file) {
    const replaced = latest.current.file;
    change({ file });
    if (replaced) discardFiles(account, [replaced]);
  }

  async function attach(choose) {
    try {
      const uri = await choose();
      if (uri) setPhoto((await storePhoto(uri)).file);
    } catch {
      setProblem(NOT_A_PHOTO);
    }
  }

  useEffect(() => {
    account.storage.get(name).then((saved) => {
      const { text, file, task } = latest.current;
      if (saved) change({ text: text || saved.text, file: file ?? saved.file, task: task ?? saved.task });
      attach(recoverPickedImage);
    });
    // eslint-disable-next-line react-hooks/exhaustive-deps -- once for each thread; the functions read only `latest`
  }, [account, name]);

  async function send() {
    const sending = latest.current;
    const words = sending.text.trim() || (sending.file ? 'Photo' : '');
    if (!words) return;
    const { data: text, error } = messageSchema.shape.text.safeParse(words);
    if (error) return setProblem(error.issues[0].message);
    change(EMPTY);
    try {
      await account.queue.add('message', { ...sending, threadId, text });
    } catch ({ message }) {
      change(sending);
      setProblem(message);
    }
  }

  return {
    draft,
    problem,
    change,
    send,
    pickPhoto: () => attach(pickImage),
    removePhoto: () => setPhoto(null),
  };
}
