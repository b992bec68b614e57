import { useEffect } from 'react';
import { useAccount } from '../stores/session';
import { directoryKey } from '../sync/accounts/cache';
import { withItem } from '../sync/core/liveQueries';
import { useUsers } from './directory.service';
import { useRepeatableApi } from './repeatable.service';

/** An admin's changes. Each needs a connection, and resolves to the server's reply. */
export function useAdmin() {
  const { api, live } = useAccount();
  const repeatable = useRepeatableApi();

  // The reply shows at once: refetching a large firm's list takes several requests.
  async function change(kind, request, apply) {
    const reply = await request;
    live.patch(directoryKey(kind), (before) => apply(before, reply));
    live.refetch(directoryKey(kind));
    return reply;
  }

  const saveIn = (kind) => (id, values) =>
    change(kind, id ? api.patch(`/${kind}/${id}`, values) : repeatable.post(`/${kind}`, values), withItem);

  return {
    invite: (person) =>
      change('users', repeatable.post('/users', person), (users, { user }) => withItem(users, user)),
    reinvite: (id) => api.post(`/users/${id}/invite`),
    changeUser: saveIn('users'),
    saveGroup: saveIn('groups'),
    deleteGroup: (id) =>
      change('groups', repeatable.delete(`/groups/${id}`), (groups) =>
        groups.filter((group) => group.id !== id),
      ),
    saveVehicle: saveIn('vehicles'),
    changeOrg: (values) => change('org', api.patch('/org', values), (_before, org) => org),
  };
}

/** One user, read again now: no event announces a change of `lastContactAt`. */
export function useFreshUser(id) {
  const { data, refetch } = useUsers();
  useEffect(() => void (id && refetch()), [id, refetch]);
  return data?.find((user) => user.id === id);
}
