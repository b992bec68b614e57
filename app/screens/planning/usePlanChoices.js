import { useMemo, useState } from 'react';
import { useUsers, useVehicles } from '../../services/directory.service';
import { describeDrivers } from '../tracking/board/boardModel';

/** Each driver, by name, with their usual shift and what has been changed of it. */
function shiftsOf(setup, drivers, changes) {
  const usual = new Map(setup.drivers.map((shift) => [shift.driverId, shift]));
  return drivers
    .filter(({ id }) => usual.has(id))
    .map((driver) => ({ ...driver, ...usual.get(driver.id), ...changes[driver.id] }));
}

/** What the dispatcher chooses for a plan. It is `unsaved` until a plan is begun, which the server remembers it from. */
export default function usePlanChoices(setup) {
  const [users, vehicles] = [useUsers().data, useVehicles().data];
  const drivers = useMemo(() => describeDrivers(users ?? [], vehicles ?? [], new Map()), [users, vehicles]);
  const [changes, setChanges] = useState({});
  const [saved, setSaved] = useState(changes);
  const [balance, setBalance] = useState(true);

  return {
    shifts: useMemo(() => shiftsOf(setup, drivers, changes), [setup, drivers, changes]),
    change: (driverIds, fields) =>
      setChanges((before) => ({
        ...before,
        ...Object.fromEntries(driverIds.map((id) => [id, { ...before[id], ...fields }])),
      })),
    balance,
    setBalance,
    unsaved: changes !== saved,
    markSaved: () => setSaved(changes),
    requestFor: (latest) => ({
      taskIds: latest.taskIds,
      drivers: shiftsOf(latest, drivers, changes)
        .filter(({ works }) => works)
        .map(({ driverId, startAt, endAt, freeAt, capacity }) => ({
          driverId,
          startAt,
          endAt,
          freeAt,
          capacity,
        })),
      balance,
      spare: true,
    }),
  };
}
