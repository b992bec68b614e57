import { useEffect } from 'react';
import { useAccount } from '../stores/session';
import { directoryKey } from '../sync/liveUpdates';
import { useUsers } from './directory.service';

/** An admin's changes. Each needs a connection, and resolves to the server's reply. */
export function useAdmin() {
  const { api, queryClient } = useAccount();

  async function change(kind, request) {
    const reply = await request;
    await queryClient.invalidateQueries({ queryKey: directoryKey(kind) });
    return reply;
  }

  const saveIn = (kind) => (id, values) =>
    change(kind, id ? api.patch(`/${kind}/${id}`, values) : api.post(`/${kind}`, values));

  return {
    invite: (person) => change('users', api.post('/users', person)),
    reinvite: (id) => api.post(`/users/${id}/invite`),
    changeUser: saveIn('users'),
    saveGroup: saveIn('groups'),
    deleteGroup: (id) => change('groups', api.delete(`/groups/${id}`)),
    saveVehicle: saveIn('vehicles'),
    changeOrg: (values) => change('org', api.patch('/org', values)),
  };
}

/** One user, read again now: no event announces a change of `lastContactAt`. */
export function useFreshUser(id) {
  const { data, refetch } = useUsers();
  useEffect(() => void refetch(), [refetch]);
  return data.find((user) => user.id === id);
}
