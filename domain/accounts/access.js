export const ROLES = ['driver', 'dispatcher', 'admin'];
export const DISPATCH_ROLES = ['dispatcher', 'admin'];

export const isDispatcher = (user) => DISPATCH_ROLES.includes(user.role);
export const isAdmin = (user) => user.role === 'admin';

export const holdsTask = (user, task) => task.assigneeId === user.id;

const inTaskGroup = (user, task) => task.groupId != null && user.groupIds.includes(task.groupId);

const isOfferedTo = (user, task) => task.status === 'offered' && inTaskGroup(user, task);

/** The task was offered to one of this driver's groups, and another member accepted it first. */
export const lostOffer = (user, task) =>
  inTaskGroup(user, task) && task.assigneeId != null && !holdsTask(user, task);

/** A task that is `takenBack` still names its last driver, who keeps only their History entry. */
export const canReadTask = (user, task) =>
  user.orgId === task.orgId &&
  (isDispatcher(user) || (holdsTask(user, task) && !task.takenBack) || isOfferedTo(user, task));

/** Proofs, photos and what earlier drivers did are not part of an offer. */
export const canReadEvidence = (user, task) =>
  canReadTask(user, task) && (isDispatcher(user) || holdsTask(user, task));

export const canReadRound = (user, round) =>
  user.orgId === round.orgId &&
  (isDispatcher(user) || (round.state === 'sent' && round.driverId === user.id));

export const canReadThread = (user, driver) =>
  user.orgId === driver.orgId && (isDispatcher(user) || user.id === driver.id);
