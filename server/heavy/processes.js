import { fork } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';

/** `fork`, for work that must not take the processor from requests. */
export function forkAtLowPriority(module, args, options) {
  const child = fork(module, args, options);
  // The server may run lower still, and only root may raise a priority.
  if (child.pid) setPriority(child.pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  return child;
}
