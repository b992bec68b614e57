import { definedTasks } from 'expo-task-manager';

/** The system's scheduler of occasional work. Its `tasks` outlive the app. */
export const scheduler = {
  wake: () => Promise.all([...scheduler.tasks.keys()].map((name) => definedTasks.get(name)({}))),
};

export const resetDouble = () => Object.assign(scheduler, { tasks: new Map() });
resetDouble();

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export async function registerTaskAsync(name, options) {
  if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
  scheduler.tasks.set(name, options);
}

export const unregisterTaskAsync = async (name) => void scheduler.tasks.delete(name);
