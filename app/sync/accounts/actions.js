export const settingsActions = {
  /** The payload is the body of `PATCH /me`. */
  settings: {
    lane: () => 'settings',
    label: () => 'A change to your settings',
    send: ({ id, payload }, { api }) => api.patch('/me', payload, { idempotencyKey: id }),
  },
};
