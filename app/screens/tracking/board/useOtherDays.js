import { useEffect, useMemo } from 'react';
import useSettled from '../../../components/ui/useSettled';
import { RECENT_DAYS, useTaskSearch } from '../../../services/taskSearch.service';
import { setFoundElsewhere, useBoard } from '../../../stores/board';

const NONE = [];
const REACH_NOTES = {
  recent: `Matches from over ${RECENT_DAYS} days ago are in History.`,
  none: 'Too many match to list other days. Try a reference or a phone number.',
};

/** The `tasks` that the search finds beyond those `listed`, latest first, and a `note` if there may be more. */
export default function useOtherDays(listed) {
  const typed = useBoard((board) => board.search).trim();
  const q = useSettled(typed);
  const { data, error, isLoading, reach } = useTaskSearch(q);
  const found = q === typed ? data : undefined;
  const tasks = useMemo(() => {
    if (!found) return NONE;
    const listedIds = new Set(listed.map(({ id }) => id));
    return found.filter(({ id }) => !listedIds.has(id)).reverse();
  }, [found, listed]);
  useEffect(() => setFoundElsewhere(tasks), [tasks]);

  if (!typed) return { tasks };
  if (q !== typed || isLoading) return { tasks, note: 'Searching other days…' };
  return { tasks, note: error ? `Other days were not searched. ${error.message}` : REACH_NOTES[reach] };
}
