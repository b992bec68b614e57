import EmptyState from '../../../components/ui/EmptyState';
import QueryState from '../../../components/ui/QueryState';

/** Shows `children(round)` while there is such a round. */
export default function RoundState({ query, children }) {
  const gone = (
    <EmptyState
      icon="trash-outline"
      title="This round was deleted"
      hint="Its tasks are still on the board."
    />
  );
  return <QueryState query={query}>{(round) => (round ? children(round) : gone)}</QueryState>;
}
