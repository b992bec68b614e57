// Every change to a task. A command is `(trx, principal, input)`, where `input` has passed its schema in domain/.
// It checks the principal's role and access itself, and a task that it gives back is the principal's view of it.
// ESLint keeps the rest of the server from saving a task any other way.
export { reviewArrivals } from './commands/arrivals.js';
export * from './commands/bulk.js';
export * from './commands/clockJumps.js';
export * from './commands/costs.js';
export {
  createTask,
  editTask,
  placeInDraft,
  placeInRound,
  reassignTask,
  releaseTask,
  releaseTasks,
  withdrawTask,
} from './commands/dispatcher.js';
export * from './commands/driver.js';
export * from './commands/erasing.js';
export * from './commands/expiry.js';
export * from './commands/lateRecords.js';
export * from './commands/proofs.js';
