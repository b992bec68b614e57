import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { pickImagePart } from '../device/camera/imagePicker';
import { useAccount } from '../stores/session';
import { showToast } from '../stores/toasts';
import { directoryKey } from '../sync/accounts/cache';
import { withItem } from '../sync/core/liveQueries';
import { useOrg, useUsers } from './directory.service';
import { DOWNLOAD } from './media.service';
import { useRepeatableApi, writerOfOne } from './repeatable.service';

/** An admin's changes from one sheet. Each needs a connection, and resolves to the server's reply. */
export function useAdmin() {
  const { api, live } = useAccount();
  const repeatable = useRepeatableApi();
  const [create] = useState(() =>
    writerOfOne(({ kind, values }, options) => api.post(`/${kind}`, values, options)),
  );

  // The reply shows at once: refetching a large firm's list takes several requests.
  async function change(kind, request, apply) {
    const reply = await request;
    live.patch(directoryKey(kind), (before) => apply(before, reply));
    live.refetch(directoryKey(kind));
    return reply;
  }

  const update = (kind, id, values) => change(kind, api.patch(`/${kind}/${id}`, values), withItem);
  const reinvite = (id) => api.post(`/users/${id}/invite`);

  const saveIn = (kind) => async (id, values) => {
    if (id) return update(kind, id, values);
    const { reply, wasEarlier } = await create({ kind, values });
    return wasEarlier ? update(kind, reply.id, values) : change(kind, reply, withItem);
  };

  async function invite(values) {
    const { reply, wasEarlier } = await create({ kind: 'users', values });
    if (wasEarlier) return reinvite((await update('users', reply.user.id, values)).id);
    return change('users', reply, (users) => withItem(users, reply.user));
  }

  return {
    invite,
    reinvite,
    changeUser: saveIn('users'),
    saveGroup: saveIn('groups'),
    deleteGroup: (id) =>
      change('groups', repeatable.delete(`/groups/${id}`), (groups) =>
        groups.filter((group) => group.id !== id),
      ),
    saveVehicle: saveIn('vehicles'),
    // An edit names its `version`, so a plain repeat after a lost reply would look like a conflict.
    saveForm: (id, values) =>
      id ? change('forms', repeatable.patch(`/forms/${id}`, values), withItem) : saveIn('forms')(id, values),
    changeOrg: (values) => change('org', api.patch('/org', values), (_before, org) => org),
  };
}

/** For a setting of the `org` that is saved as soon as it is chosen. `saving` holds the change that is on its way. */
export function useOrgSetting() {
  const { changeOrg } = useAdmin();
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: changeOrg,
    scope: { id: 'org' },
  });
  return { org: useOrg(), save: mutate, saving: isPending ? variables : null, error: error?.message };
}

/** The logo on receipts. `choose` opens the system's picker. */
export function useLogo() {
  const { api } = useAccount();
  const { changeOrg } = useAdmin();
  async function upload(part) {
    const form = new FormData();
    form.append('file', part);
    return (await api.post('/media', form, { timeout: DOWNLOAD.timeout })).key;
  }
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (part) => changeOrg({ logoKey: part && (await upload(part)) }),
    scope: { id: 'org' },
  });
  return {
    choose: () =>
      pickImagePart().then(
        (part) => part && mutate(part),
        () => showToast('That file cannot be opened as a picture.', { tone: 'danger' }),
      ),
    remove: () => mutate(null),
    isSaving: isPending,
    error,
  };
}

/** One user, read again now: no event announces a change of `lastContactAt`. */
export function useFreshUser(id) {
  const { data, refetch } = useUsers();
  useEffect(() => void (id && refetch()), [id, refetch]);
  return data?.find((user) => user.id === id);
}
