import { useMemo } from 'react';
import { UNPLACED_REASONS } from '../../../domain/planning/schemas.js';
import { isUnplanned } from '../../../domain/planning/unplanned.js';
import { roundColor } from '../../components/rounds/roundColors';
import { useUsers } from '../../services/directory.service';
import { forMap, showRound } from '../rounds/builder/shownRounds';

/**
 * A plan's `rounds`, shown as drafts under their drivers' ids; its `unplaced` as `{taskId, message}`; and the `loose`
 * tasks that are in none of them. Since it was asked for, `newCount` tasks have come and `goneCount` stops have gone.
 */
export default function useShownPlan(plan, { taskIds }, tasks) {
  const users = useUsers().data;
  const { rounds: proposed, unplaced } = plan ?? {};
  return useMemo(() => {
    const names = new Map(users?.map(({ id, displayName }) => [id, displayName]));
    const rounds = (proposed ?? []).map((round, index) => ({
      ...forMap(showRound({ ...round, id: round.driverId, state: 'draft' }, tasks, { rounds: [], names })),
      color: roundColor(index),
    }));
    const placed = new Set(rounds.flatMap((round) => round.taskIds));
    const reasons = new Map(unplaced?.map(({ taskId, reason }) => [taskId, UNPLACED_REASONS[reason]]));
    const looseIds = taskIds.filter((id) => !placed.has(id));
    return {
      rounds,
      unplaced: [...reasons].map(([taskId, message]) => ({ taskId, message })),
      loose: looseIds
        .filter((id) => tasks.has(id))
        .map((id) => ({ ...tasks.get(id), whyUnplaced: reasons.get(id) })),
      newCount: looseIds.filter((id) => !reasons.has(id)).length,
      goneCount: [...placed].filter((id) => tasks.has(id) && !isUnplanned(tasks.get(id))).length,
    };
  }, [proposed, unplaced, taskIds, tasks, users]);
}
