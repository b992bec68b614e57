import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { roundMatcher } from '../../domain/rounds/filters.js';
import { useAccount } from '../stores/session';
import { KEPT_OFFLINE } from '../sync/core/cache';
import { driverRoundsQuery, roundKeys } from '../sync/rounds/cache';
import { startOfToday } from '../sync/tasks/cache';
import { useUsers, useVehicles } from './directory.service';

/** Every round that matches a query (see `roundMatcher`), by its start, kept live. */
export function useRounds({ from, to, driverId, outstanding }, { enabled = true } = {}) {
  const { rounds } = useAccount();
  const query = { from, to, driverId, outstanding };
  return useQuery({
    queryKey: roundKeys.list(query),
    queryFn: ({ signal }) => rounds.fetchList(query, signal),
    ...KEPT_OFFLINE,
    gcTime: 60_000,
    enabled,
  });
}

/** A driver's sent rounds: today's, later ones, and any that is still under way. */
export function useDriverRounds() {
  const account = useAccount();
  const from = startOfToday();
  return useQuery({
    ...driverRoundsQuery(account),
    select: useCallback((rounds) => rounds.filter(roundMatcher({ from, outstanding: true })), [from]),
    enabled: account.role === 'driver',
  });
}

/** One round, kept live; `data` is null once it is deleted or no longer this user's. */
export function useRound(id) {
  const { rounds } = useAccount();
  return useQuery({
    queryKey: roundKeys.one(id),
    queryFn: ({ signal }) => rounds.fetchOne(id, signal),
    initialData: () => rounds.find(id),
    initialDataUpdatedAt: 0,
    enabled: Boolean(id),
  });
}

/** What the vehicle that a driver has picked can carry, or null. For dispatchers. */
export function useCapacity(driverId) {
  const vehicleId = useUsers().data?.find(({ id }) => id === driverId)?.vehicleId;
  return useVehicles().data?.find(({ id }) => id === vehicleId)?.capacity ?? null;
}
