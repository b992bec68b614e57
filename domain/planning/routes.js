import { withRounding } from './problem.js';

export const NONE = -1;

function transposed({ size, ms }) {
  const flipped = new Float32Array(ms.length);
  for (let from = 0; from < size; from++) {
    for (let to = 0; to < size; to++) flipped[to * size + from] = ms[from * size + to];
  }
  return flipped;
}

/** One stop is worth more than all those of lower priority together. */
function worthOf(stops) {
  const worth = new Float64Array(stops.length);
  let below = 0;
  for (const level of [...new Set(stops.map((stop) => stop.priority))].sort((a, b) => a - b)) {
    const each = below + 1;
    stops.forEach(({ priority }, stop) => {
      if (priority === level) below += worth[stop] = each;
    });
  }
  return worth;
}

/**
 * Every vehicle's stops, as linked lists. The nodes are the stops, and then each vehicle's start and end. Each node
 * knows how early it can be left and how late it may be reached, so a place for a stop is tested in constant time.
 * Changes are a trial until `keep` or `undo`.
 */
export class Routes {
  constructor({ stops, vehicles, drives, mostStops = stops.length }) {
    const nodes = stops.length + 2 * vehicles.length;
    const byNode = (ofStop, ofEnds) => [...stops.map(ofStop), ...vehicles.flatMap(ofEnds)];
    const floats = (ofStop, ofEnds) => Float64Array.from(byNode(ofStop, ofEnds));

    this.stopCount = stops.length;
    this.vehicleCount = vehicles.length;
    this.mostStops = mostStops;
    this.size = drives.size;
    this.outOf = drives.ms;
    // Times into one place lie side by side here, which the processor's cache rewards.
    this.into = drives.sameBothWays ? drives.ms : transposed(drives);
    this.placeOf = Int32Array.from([...stops.keys(), ...vehicles.flatMap(({ start, end }) => [start, end])]);
    this.opensAt = floats(
      (stop) => stop.opensAt,
      ({ startAt }) => [startAt, startAt],
    );
    this.closesAt = floats(
      (stop) => stop.closesAt,
      ({ endAt }) => [endAt, endAt],
    );
    this.serviceMs = floats(
      (stop) => stop.serviceMs,
      () => [0, 0],
    );
    this.load = Float64Array.from(stops, (stop) => stop.load);
    this.worth = worthOf(stops);
    this.capacity = Float64Array.from(vehicles, ({ capacity }) => withRounding(capacity));

    this.next = new Int32Array(nodes);
    this.previous = new Int32Array(nodes);
    this.vehicleOf = new Int32Array(nodes);
    this.earliestLeave = this.opensAt.slice();
    this.latestArrival = this.closesAt.slice();
    this.driveOnMs = new Float64Array(nodes);

    this.length = new Int32Array(vehicles.length);
    this.room = new Float64Array(vehicles.length);
    this.driveMs = new Float64Array(vehicles.length);
    this.doorMs = new Float64Array(vehicles.length);

    const kinds = vehicles.map(
      ({ start, end, startAt, endAt, capacity }) => `${[start, end, startAt, endAt, capacity]}`,
    );
    this.kindOf = Int32Array.from(kinds, (kind) => kinds.indexOf(kind));
    this.isKindListed = new Uint8Array(vehicles.length);
    this.idle = new Int32Array(vehicles.length);
    this.idleCount = NONE;

    this.keptNext = new Int32Array(nodes);
    this.isChanged = new Uint8Array(vehicles.length);
    this.changed = new Int32Array(vehicles.length);
    this.changedCount = 0;
    this.lay([]);
  }

  startOf(vehicle) {
    return this.stopCount + 2 * vehicle;
  }

  endOf(vehicle) {
    return this.stopCount + 2 * vehicle + 1;
  }

  between(from, to) {
    return this.outOf[this.placeOf[from] * this.size + this.placeOf[to]];
  }

  workMs(vehicle) {
    return this.driveMs[vehicle] + this.doorMs[vehicle];
  }

  hasRoom(vehicle, stop) {
    return this.room[vehicle] >= this.load[stop] && this.length[vehicle] < this.mostStops;
  }

  /** Gives each vehicle these stops in order, but for any that would break a rule. */
  lay(lists) {
    this.vehicleOf.fill(NONE);
    for (let vehicle = 0; vehicle < this.vehicleCount; vehicle++) {
      const end = this.endOf(vehicle);
      const nodes = [end - 1, ...(lists[vehicle] ?? []), end];
      this.vehicleOf.fill(vehicle, end - 1, end + 1);
      for (let index = 1; index < nodes.length; index++) this.link(nodes[index - 1], nodes[index]);
      while (!this.retime(vehicle)) this.takeOut(this.firstLateOrLast(vehicle));
    }
    this.keep();
  }

  firstLateOrLast(vehicle) {
    const { next, earliestLeave, driveOnMs, closesAt, stopCount } = this;
    let node = this.startOf(vehicle);
    while (next[next[node]] < stopCount && earliestLeave[node] + driveOnMs[node] <= closesAt[next[node]]) {
      node = next[node];
    }
    return next[node];
  }

  /** Fills `idle` with the vehicles that have no stops, one of each kind, and gives their number. */
  listIdle() {
    if (this.idleCount === NONE) this.findIdle();
    return this.idleCount;
  }

  findIdle() {
    const { kindOf, isKindListed } = this;
    isKindListed.fill(0);
    this.idleCount = 0;
    for (let vehicle = 0; vehicle < this.vehicleCount; vehicle++) {
      if (this.length[vehicle] > 0 || isKindListed[kindOf[vehicle]]) continue;
      isKindListed[kindOf[vehicle]] = 1;
      this.idle[this.idleCount++] = vehicle;
    }
  }

  /** Follow it with `retime`. */
  link(from, to) {
    this.next[from] = to;
    this.previous[to] = from;
  }

  /** Follow it with `retime`. */
  takeOut(stop) {
    this.link(this.previous[stop], this.next[stop]);
    if (--this.length[this.vehicleOf[stop]] === 0) this.idleCount = NONE;
    this.vehicleOf[stop] = NONE;
  }

  markChanged(vehicle) {
    if (this.isChanged[vehicle]) return;
    this.isChanged[vehicle] = 1;
    this.changed[this.changedCount++] = vehicle;
  }

  /** Works out a route afresh from its `next` links, and says whether it keeps every rule. */
  retime(vehicle) {
    const { next, previous, vehicleOf, earliestLeave, latestArrival, driveOnMs } = this;
    const { opensAt, closesAt, serviceMs, load, outOf, size } = this;
    const start = this.startOf(vehicle);
    const end = start + 1;
    let last = start;
    let row = this.placeOf[start] * size;
    let time = opensAt[start];
    let room = this.capacity[vehicle];
    let driveMs = 0;
    let doorMs = 0;
    let length = 0;
    let inTime = true;
    for (let stop = next[start]; stop !== end; stop = next[stop]) {
      const leg = outOf[row + stop];
      driveOnMs[last] = leg;
      driveMs += leg;
      time += leg;
      if (time > closesAt[stop]) inTime = false;
      if (time < opensAt[stop]) time = opensAt[stop];
      time += serviceMs[stop];
      earliestLeave[stop] = time;
      doorMs += serviceMs[stop];
      room -= load[stop];
      length += 1;
      vehicleOf[stop] = vehicle;
      previous[stop] = last;
      last = stop;
      row = stop * size;
    }
    // A vehicle with no stops stays at home.
    const homeMs = length > 0 ? outOf[row + this.placeOf[end]] : 0;
    driveOnMs[last] = homeMs;
    previous[end] = last;

    let latest = closesAt[end];
    for (let stop = last; stop !== start; stop = previous[stop]) {
      latest -= driveOnMs[stop] + serviceMs[stop];
      if (latest > closesAt[stop]) latest = closesAt[stop];
      latestArrival[stop] = latest;
    }

    if ((length === 0) !== (this.length[vehicle] === 0)) this.idleCount = NONE;
    this.length[vehicle] = length;
    this.room[vehicle] = room;
    this.driveMs[vehicle] = driveMs + homeMs;
    this.doorMs[vehicle] = doorMs;
    this.markChanged(vehicle);
    return (
      length === 0 || (inTime && time + homeMs <= closesAt[end] && room >= 0 && length <= this.mostStops)
    );
  }

  retimeChanged() {
    for (let index = 0; index < this.changedCount; index++)
      if (!this.retime(this.changed[index])) return false;
    return true;
  }

  /** Puts a stop at a place where it is known to fit. Times are passed along only as far as they change. */
  insert(stop, after) {
    const { next, previous, earliestLeave, latestArrival, driveOnMs } = this;
    const { opensAt, closesAt, serviceMs, stopCount } = this;
    const vehicle = this.vehicleOf[after];
    const before = next[after];
    const replacedMs = driveOnMs[after];
    this.link(after, stop);
    this.link(stop, before);
    this.vehicleOf[stop] = vehicle;
    driveOnMs[after] = this.between(after, stop);
    driveOnMs[stop] = this.between(stop, before);
    this.driveMs[vehicle] += driveOnMs[after] + driveOnMs[stop] - replacedMs;
    this.doorMs[vehicle] += serviceMs[stop];
    this.room[vehicle] -= this.load[stop];
    if (this.length[vehicle]++ === 0) this.idleCount = NONE;
    this.markChanged(vehicle);

    let time = earliestLeave[after] + driveOnMs[after];
    for (let node = stop; node < stopCount; node = next[node]) {
      if (time < opensAt[node]) time = opensAt[node];
      time += serviceMs[node];
      if (time === earliestLeave[node] && node !== stop) break;
      earliestLeave[node] = time;
      time += driveOnMs[node];
    }
    let latest = latestArrival[before];
    for (let node = stop; node < stopCount; node = previous[node]) {
      latest -= driveOnMs[node] + serviceMs[node];
      if (latest > closesAt[node]) latest = closesAt[node];
      if (latest === latestArrival[node] && node !== stop) break;
      latestArrival[node] = latest;
    }
  }

  keep() {
    const { next, keptNext } = this;
    while (this.changedCount > 0) {
      const vehicle = this.changed[--this.changedCount];
      const end = this.endOf(vehicle);
      for (let node = end - 1; node !== end; node = next[node]) keptNext[node] = next[node];
      this.isChanged[vehicle] = 0;
    }
  }

  /** Stops that were on no route when last kept must be taken out first. */
  undo() {
    const { next, keptNext } = this;
    while (this.changedCount > 0) {
      const vehicle = this.changed[--this.changedCount];
      const end = this.endOf(vehicle);
      for (let node = end - 1; node !== end; node = keptNext[node]) next[node] = keptNext[node];
      this.retime(vehicle);
      this.isChanged[vehicle] = 0;
    }
  }

  /** Each vehicle's stops in order, from a copy of `next`. */
  listed(next = this.next) {
    return Array.from({ length: this.vehicleCount }, (_, vehicle) => {
      const stops = [];
      for (let stop = next[this.startOf(vehicle)]; stop < this.stopCount; stop = next[stop]) stops.push(stop);
      return stops;
    });
  }
}
