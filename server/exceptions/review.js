import { exceptionsNeedLog, exceptionsOf } from '../../domain/exceptions/rules.js';
import { settleExceptions } from './commands.js';
import { openFailures, standingAbout } from './queries.js';

const CHANGES_IN_A_WRITE = 100;

/** Brings these drivers' exceptions up to date, and resolves to the estimates that it judged them by. */
export async function reviewDrivers(app, caller, orgId, driverIds) {
  // Read before the facts, so that what another server ends meanwhile is not raised again from older ones.
  const [standing, failed] = await app.readInTurn(caller, async (db) => [
    await standingAbout(db, orgId, driverIds),
    await openFailures(db, orgId, driverIds, app.clock.now()),
  ]);
  const holders = new Map(standing.map(({ key, driverId }) => [key, driverId]));
  const stands = (key) => holders.has(key);
  const estimates = await app.estimates.ofDrivers(caller, orgId, driverIds, (day) =>
    exceptionsNeedLog(day, stands),
  );

  const findings = estimates.flatMap(({ day, items, isGuess }) => {
    const { driverId } = day;
    const failures = failed.filter(({ assigneeId }) => assigneeId === driverId);
    return exceptionsOf(day, { items, isGuess, failures, stands }).map((finding) => ({
      ...finding,
      driverId,
    }));
  });
  const holding = new Set(findings.map(({ key }) => key));
  const over = standing.filter(({ key }) => !holding.has(key));
  const found = findings.filter(({ key, driverId }) => holders.get(key) !== driverId);
  while (over.length + found.length > 0) {
    const changes = { over: over.splice(0, CHANGES_IN_A_WRITE), found: found.splice(0, CHANGES_IN_A_WRITE) };
    await app.tryWrite((trx) => settleExceptions(trx, orgId, changes));
  }
  return estimates;
}
