/** What `defineTask` has named. The system calls these; see `receiver` in expo-location.js. */
export const definedTasks = new Map();

export const defineTask = (name, run) => void definedTasks.set(name, run);
