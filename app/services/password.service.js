import { useAccount } from '../stores/session';

/** Gives `change({currentPassword, password})`. It is never queued: a password must not be stored on the device. */
export function useChangePassword() {
  const { api } = useAccount();
  return (passwords) => api.post('/me/password', passwords);
}
