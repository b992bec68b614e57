import { MutationObserver } from '@tanstack/react-query';
import { FILE_EXTENSIONS, FILE_TOO_LARGE, MAX_FILE_BYTES } from '../../domain/imports/fields.js';
import { withFormPart } from '../device/files/formPart';
import { newId } from '../device/storage/ids';
import { showToast } from '../stores/toasts';
import { useOrdersUpload } from '../stores/uploads';
import { importKeys } from './imports.service';
import { goTo, navigator } from './navigation.service';

const TIMEOUT_MS = 5 * 60_000;
const RETRIES = 2;
const UNREADABLE = 'It could not be opened. Choose a file that is saved on this device.';

function nameOf(file) {
  if (!file) return 'Pasted cells';
  // Android's picker often gives an id, such as `msf:42`, in place of the name.
  const name = file.name.split(':').at(-1);
  return name === file.name || FILE_EXTENSIONS.some((end) => name.endsWith(end)) ? name : 'Chosen file';
}

async function post(api, { file, text }, options) {
  if ((file?.size ?? text.length) > MAX_FILE_BYTES) throw new Error(FILE_TOO_LARGE);
  if (!file) return api.post('/imports', { text }, options);
  const bytes = await file
    .read(0, file.size)
    .catch((cause) => Promise.reject(new Error(UNREADABLE, { cause })));
  return withFormPart(bytes, nameOf(file), (part) => {
    const form = new FormData();
    form.append('file', part);
    return api.post('/imports', form, options);
  });
}

function show({ id: importId, name }) {
  const open = () => goTo('Import', { importId });
  const route = navigator.getCurrentRoute();
  if (route.name === 'Import' && !route.params?.importId) open();
  else showToast(`${name} is ready to look over.`, { onPress: open });
}

/**
 * Sends a `{file}` or pasted `{text}` and opens its preview. Orders with no date go on `day`.
 * `useOrdersUpload` tells how it goes. Every try has the same key, so a lost reply makes no second import.
 */
export async function startImport(account, source, day, idempotencyKey = newId()) {
  const { api, queryClient } = account;
  goTo('Import', {});
  if (useOrdersUpload.getState().sending) return showToast('Another file is on its way. Wait for it first.');
  const name = nameOf(source.file);
  const report = (progress) => useOrdersUpload.setState({ sending: { name, progress }, failure: null });
  // axios throttles its reports, so the last can come after the reply.
  const onUploadProgress = ({ progress = 0 }) => useOrdersUpload.getState().sending && report(progress);
  report(0);
  try {
    const file = await new MutationObserver(queryClient, {
      mutationFn: () =>
        post(api, source, { params: { date: day }, timeout: TIMEOUT_MS, idempotencyKey, onUploadProgress }),
      gcTime: 0,
      retry: (failures, error) => Boolean(error.transient) && failures < RETRIES,
    }).mutate();
    if (account.closed) return;
    queryClient.setQueryData(importKeys.one(file.id), file);
    show(file);
    useOrdersUpload.setState({ sending: null });
  } catch ({ message, transient }) {
    const retry = transient && (() => startImport(account, source, day, idempotencyKey));
    if (!account.closed)
      useOrdersUpload.setState({ sending: null, failure: { name, problem: message, retry } });
  }
}
