export const ROLE_LABELS = { driver: 'Driver', dispatcher: 'Dispatcher', admin: 'Admin' };
