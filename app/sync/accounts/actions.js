import { serverNowIso } from '../core/clock';

export const settingsActions = {
  /** The payload is the body of `PATCH /me`. */
  settings: {
    lane: () => 'settings',
    label: () => 'A change to your settings',
    send: ({ id, payload }, { api }) => api.patch('/me', payload, { idempotencyKey: id }),
  },
};

/** A change of sharing that gives no `pausedFor` is the driver's own, and ends any pause of the app's. */
export const changeSettings = ({ queue }, changes) =>
  queue.add('settings', {
    ...('sharingLocation' in changes && { pausedFor: null }),
    ...changes,
    at: serverNowIso(),
  });
