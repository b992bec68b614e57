import { useRepeatableApi } from './repeatable.service';

/** Gives `change({currentPassword, password})`. It is never queued: a password must not be stored on the device. */
export function useChangePassword() {
  const api = useRepeatableApi();
  return (passwords) => api.post('/me/password', passwords);
}
