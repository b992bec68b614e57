// A scope is `{orgId, timeZone, from, to, driverId?}`, with both ends included. Each query walks that stretch of one index.
import { sql } from 'kysely';
import { dayBounds, dayIn, QUARTER_HOUR_MS } from '../../domain/days.js';
import { labelKey } from '../../domain/reports/kinds.js';
import { narrow, unindexed } from '../db/paging.js';
import { linesInSql } from './rows.js';

export const { compare: byName } = new Intl.Collator('en', { numeric: true });

const sumOf = (value) => sql`cast(sum(cast(${value} as bigint)) as bigint)`;
const countOf = (test) => sql`count(*) filter (where ${test})`;

const RESULTS = [
  countOf(sql`status = 'completed'`).as('completed'),
  countOf(sql`status = 'completed' and "lateMs" = 0`).as('onTime'),
  countOf(sql`status = 'completed' and "lateMs" > 0`).as('late'),
  countOf(sql`status = 'failed'`).as('failed'),
];
export const NO_RESULTS = { completed: 0, onTime: 0, late: 0, failed: 0 };

export const attemptsIn = (db, { orgId, from, to, driverId }) =>
  narrow(db.selectFrom('assignments'), [
    ['orgId', '=', orgId],
    ['countedAt', '>=', from],
    ['countedAt', '<=', to],
    driverId && [unindexed('driverId'), '=', driverId],
  ]);

const resultsBy = (db, scope, key) =>
  attemptsIn(db, scope)
    .where(unindexed('status'), 'in', ['completed', 'failed'])
    .select([key, ...RESULTS])
    .groupBy(sql.lit(1));

export async function namesOf(db, orgId) {
  const users = await db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('orgId', '=', orgId)
    .execute();
  return new Map(users.map(({ id, displayName }) => [id, displayName]));
}

export const resultsByDriver = (db, scope) =>
  resultsBy(db, scope, unindexed('driverId').as('driverId'))
    .select([sumOf(sql`"doorMs"`).as('doorMs'), sql`count("doorMs")`.as('arrivals')])
    .execute();

/** The days on which something was completed or failed. The database knows no zones, so it counts by quarter hours. */
export async function resultsByDay(db, scope) {
  const quarters = await resultsBy(db, scope, sql`"countedAt" / ${sql.lit(QUARTER_HOUR_MS)}`.as('quarter'))
    .orderBy('quarter')
    .execute();
  const days = [];
  let dayEnd = -Infinity;
  for (const { quarter, ...results } of quarters) {
    if (quarter * QUARTER_HOUR_MS > dayEnd) {
      days.push({ day: dayIn(scope.timeZone, quarter * QUARTER_HOUR_MS), ...NO_RESULTS });
      dayEnd = dayBounds(scope.timeZone, days.at(-1).day).to;
    }
    for (const name in results) days.at(-1)[name] += results[name];
  }
  return days;
}

/** Labels that differ only in case, accents or spaces are one, in their commonest spelling. */
export async function costTotals(db, scope) {
  const { table, field } = linesInSql(db, 'costs');
  const spellings = await attemptsIn(db, scope)
    .crossJoin(table)
    .select([field('label').as('label'), field('currency').as('currency')])
    .select([sumOf(field('amountMinor')).as('amountMinor'), sql`count(*)`.as('count')])
    .groupBy([sql.lit(1), sql.lit(2)])
    .execute();
  const totals = new Map();
  for (const spelling of spellings.sort((a, b) => b.count - a.count || byName(b.label, a.label))) {
    const key = `${spelling.currency} ${labelKey(spelling.label)}`;
    const total = totals.get(key) ?? { ...spelling, amountMinor: 0, count: 0 };
    total.amountMinor += spelling.amountMinor;
    total.count += spelling.count;
    totals.set(key, total);
  }
  return [...totals.values()].sort((a, b) => byName(a.currency, b.currency) || byName(a.label, b.label));
}

export function stockTotals(db, scope) {
  const { table, field } = linesInSql(db, 'stock');
  return attemptsIn(db, scope)
    .crossJoin(table)
    .select([field('sku').as('sku'), sql`max(${field('description')})`.as('description')])
    .select(['expectedQty', 'deliveredQty'].map((name) => sumOf(field(name)).as(name)))
    .groupBy(sql.lit(1))
    .orderBy('sku')
    .execute();
}
