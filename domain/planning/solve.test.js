import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { straightLeg } from '../places/legs.js';
import { check } from '../rules.fixture.js';
import { bestOrder } from './bestOrder.js';
import { checkSolution, driveRoute } from './check.js';
import { drivesBetween } from './problem.js';
import { Random } from './random.js';
import { solve } from './solve.js';

const upTo = (count) => [...Array(count).keys()];
const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);
const afterSteps = (count) => ({ spent: (steps) => steps / count });
const whole = (min, max) => fc.integer({ min, max });

/** Unlike vehicles, one-way times that need not be shortest, and missing roads. */
function problems({ mostStops, mostVehicles }) {
  const BASES = 3;
  const stop = fc.record({
    opensAt: whole(0, 200),
    openFor: whole(0, 400),
    serviceMs: whole(0, 15),
    load: whole(0, 9),
    priority: whole(0, 2),
  });
  const vehicle = fc.record({
    start: whole(0, BASES - 1),
    end: whole(0, BASES - 1),
    startAt: whole(0, 100),
    hours: whole(0, 600),
    capacity: fc.oneof(whole(0, 40), fc.constant(Infinity)),
  });
  return fc
    .record({
      stops: fc.array(stop, { maxLength: mostStops, size: 'max' }),
      vehicles: fc.array(vehicle, { minLength: 1, maxLength: mostVehicles }),
      balance: fc.boolean(),
      mostStops: fc.constantFrom(3, 500),
      missingRoads: fc.constantFrom(0, 0.1),
      seed: fc.nat(),
    })
    .map(({ stops, vehicles, missingRoads, seed, ...rest }) => {
      const [random, size] = [new Random(seed), stops.length + BASES];
      const ms = new Float32Array(size * size).map(() =>
        random.fraction() < missingRoads ? Infinity : random.below(40),
      );
      return {
        ...rest,
        drives: { size, ms },
        stops: stops.map((each) => ({ ...each, closesAt: each.opensAt + each.openFor })),
        vehicles: vehicles.map((each) => ({
          ...each,
          start: stops.length + each.start,
          end: stops.length + each.end,
          endAt: each.startAt + each.hours,
        })),
      };
    });
}

/** Stops at `x` and `y` around a depot at 0, 0. */
function onAPlain(stops, vehicles, more) {
  const places = [...stops, {}].map(({ x = 0, y = 0 }) => ({ x, y }));
  const ms = Float32Array.from(
    places.flatMap((from) => places.map((to) => Math.round(Math.hypot(from.x - to.x, from.y - to.y)))),
  );
  return {
    stops: stops.map((stop) => ({ opensAt: 0, closesAt: 1e6, serviceMs: 0, load: 0, priority: 1, ...stop })),
    vehicles: vehicles.map((vehicle) => ({
      start: stops.length,
      end: stops.length,
      startAt: 0,
      endAt: 1e6,
      capacity: Infinity,
      ...vehicle,
    })),
    drives: { size: places.length, ms },
    ...more,
  };
}
const solved = (problem) => solve(problem, afterSteps(5000));
const isSound = (problem, vehicle, route) => driveRoute(problem, vehicle, route).faults.length === 0;
const fitsAlone = (problem, stop) => problem.vehicles.some((_, vehicle) => isSound(problem, vehicle, [stop]));

test('the checker names each broken rule', () => {
  const problem = onAPlain([{ x: 10, closesAt: 9 }, { x: 20, load: 3 }, {}], [{ endAt: 39, capacity: 2 }], {
    mostStops: 1,
  });
  assert.deepEqual(checkSolution(problem, { routes: [[0, 1]], unplaced: [{ stop: 1 }] }), {
    driveMs: 40,
    faults: [
      ...['is late at 0', 'ends late', 'is overloaded', 'has too many stops'].map(
        (fault) => `Vehicle 0 ${fault}`,
      ),
      'Stop 1 is listed 2 times',
      'Stop 2 is listed 0 times',
    ],
  });
});

test('a table of straight drives is the rounds’ rule, rounded up', () => {
  const place = fc.record({
    lat: whole(-8e6, 8e6).map((n) => n / 1e5),
    lng: whole(-18e6, 18e6).map((n) => n / 1e5),
  });
  check(place, place, (from, to) => {
    const { ms } = drivesBetween([from, to, null]);
    const exactMs = straightLeg(from, to).minutes * 60_000;
    assert.ok(ms[1] >= Math.round(exactMs) && ms[1] <= exactMs * (1 + 1e-6) + 1);
    assert.deepEqual([ms[3], ms[2], ms[6]], [ms[1], 0, 0]);
  });
});

test('a plan keeps every rule, and leaves out no stop that it has a place for', () => {
  check(problems({ mostStops: 45, mostVehicles: 5 }), whole(1, 300), (problem, steps) => {
    const solution = solve(problem, afterSteps(steps));
    assert.deepEqual(checkSolution(problem, solution).faults, []);
    for (const { stop, reason } of solution.unplaced) {
      assert.match(reason, /^(window|capacity|hours|unreachable)$/);
      if (!fitsAlone(problem, stop)) continue;
      for (const [vehicle, route] of solution.routes.entries()) {
        for (const at of upTo(route.length + 1))
          assert.ok(!isSound(problem, vehicle, route.toSpliced(at, 0, stop)));
      }
    }
  });
});

test('routes that break rules are mended', () => {
  check(problems({ mostStops: 20, mostVehicles: 3 }), (problem) => {
    const { stops, vehicles } = problem;
    const from = vehicles.map((_, vehicle) =>
      upTo(stops.length).filter((stop) => stop % vehicles.length === vehicle),
    );
    assert.deepEqual(checkSolution(problem, solve(problem, { ...afterSteps(30), from })).faults, []);
  });
});

test('a small problem gets the best plan that there is', () => {
  const stop = fc.record({
    x: whole(-99, 99),
    y: whole(-99, 99),
    closesAt: whole(100, 500),
    load: whole(1, 6),
    priority: whole(0, 2),
  });
  const vehicle = fc.record({ endAt: whole(300, 600), capacity: whole(4, 14) });
  const lists = [
    fc.array(stop, { minLength: 3, maxLength: 5 }),
    fc.array(vehicle, { minLength: 1, maxLength: 2 }),
  ];
  check(...lists, (stops, vehicles) => {
    const problem = onAPlain(stops, vehicles);
    const scoreOf = (routes) =>
      sum(routes.flat().map((each) => 1e4 * 10 ** stops[each].priority)) -
      sum(routes.map((route, each) => driveRoute(problem, each, route).driveMs));
    function bestScore(routes, next) {
      if (next === stops.length) return scoreOf(routes);
      const ways = routes.flatMap((route, each) =>
        upTo(route.length + 1)
          .map((at) => route.toSpliced(at, 0, next))
          .filter((longer) => isSound(problem, each, longer))
          .map((longer) => routes.with(each, longer)),
      );
      return Math.max(...[routes, ...ways].map((way) => bestScore(way, next + 1)));
    }
    assert.equal(
      scoreOf(solve(problem, afterSteps(2000)).routes),
      bestScore(
        vehicles.map(() => []),
        0,
      ),
    );
  });
});

test('a stop that is left out has the reason', () => {
  const reasons = (...parts) =>
    solved(onAPlain(...parts)).unplaced.map(({ stop, reason }) => `${stop} ${reason}`);
  const van = { endAt: 100, capacity: 0.3 };
  assert.deepEqual(
    reasons([{ x: 10, closesAt: 9 }, { load: 1 }, { x: 51 }, { x: Infinity }, { opensAt: 101 }], [van]),
    ['0 window', '1 capacity', '2 hours', '3 unreachable', '4 window'],
  );
  assert.deepEqual(reasons([{ load: 0.3 }, { x: 9, load: 0.1 }, { x: -9, load: 0.2 }], [van]), [
    '0 capacity',
  ]);
  assert.deepEqual(reasons([{ load: 0.3, priority: 2 }, { load: 0.1 }, { load: 0.2 }], [van]), [
    '1 capacity',
    '2 capacity',
  ]);
  assert.deepEqual(
    reasons(
      [
        { x: 10, closesAt: 20 },
        { x: -11, closesAt: 20 },
      ],
      [van],
    ),
    ['1 window'],
  );
  assert.deepEqual(reasons([{ x: 30 }, { x: -31 }], [van]), ['1 hours']);
});

test('the work is shared by the drivers’ hours only when that is asked for, and a seed repeats its plan', () => {
  const random = new Random(7);
  const stops = upTo(90).map(() => ({ x: 500 + random.below(900), y: random.below(900), serviceMs: 300 }));
  const vehicles = [{}, {}, {}, {}, { endAt: 5e5 }];
  assert.equal(solved(onAPlain(stops, vehicles)).routes.filter((route) => route.length > 0).length, 1);

  const problem = onAPlain(stops, vehicles, { balance: true });
  const { routes } = solved(problem);
  const work = routes
    .map((route, vehicle) => driveRoute(problem, vehicle, route))
    .map(({ driveMs, doorMs }) => driveMs + doorMs);
  [2, 2, 2, 2, 1].forEach((ninths, vehicle) =>
    assert.ok(Math.abs(work[vehicle] / ((sum(work) * ninths) / 9) - 1) < 0.15, `${work}`),
  );
  assert.deepEqual(solved(problem).routes, routes);

  const farTown = onAPlain(
    upTo(4).map((y) => ({ x: 3000, y, serviceMs: 300 })),
    [{}, {}],
    { balance: true },
  );
  assert.deepEqual(
    solved(farTown).routes.map((route) => route.length),
    [2, 2],
  );
});

test('the best order keeps every stop, and puts one that is late anyway where it makes no other late', () => {
  const stops = [
    { x: 10, closesAt: 5, serviceMs: 5 },
    { x: 30, closesAt: 30 },
    { x: -10, closesAt: 80 },
    { x: 20, closesAt: 20 },
  ];
  assert.deepEqual(bestOrder(onAPlain(stops, [{}]), afterSteps(2000)), [3, 1, 0, 2]);
});
