import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import Screen from '../../../components/frame/Screen';
import useTicking from '../../../components/table/useTicking';
import EmptyState from '../../../components/ui/EmptyState';
import Notice from '../../../components/ui/Notice';
import QueryState, { Loading } from '../../../components/ui/QueryState';
import useIsWide from '../../../components/ui/useIsWide';
import { useOutcomes } from '../../../services/outcomes.service';
import OutcomeViewer from './OutcomeViewer';
import useKeys from './useKeys';
import useWallFilters from './useWallFilters';
import Wall from './Wall';
import WallBar from './WallBar';
import WallFilters from './WallFilters';

function Nothing({ filtering: { chosen, clear } }) {
  const action = { title: 'Show all of these days', onPress: clear };
  if (chosen.search || chosen.driverId || chosen.flag)
    return (
      <EmptyState
        icon="search-outline"
        title="No proofs match"
        hint="Try more days, other words or fewer filters."
        action={action}
      />
    );
  if (chosen.unchecked)
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="Nothing left to check"
        hint="New proofs appear here as they arrive."
        action={action}
      />
    );
  return (
    <EmptyState
      icon="images-outline"
      title="No proofs here yet"
      hint="Proofs and failed attempts appear as drivers send them. The arrows above lead to other days."
    />
  );
}

export default function Proofs() {
  const wide = useIsWide();
  const focused = useIsFocused();
  const filtering = useWallFilters();
  const { filters } = filtering;
  const { query, outcomes, newestOf, setChecked } = useOutcomes(filters);
  const [opened, setOpened] = useState(null);
  const [lastSeenId, setLastSeenId] = useState(null);
  const [ticked, setTicked] = useState(() => new Set());
  const onTick = (ids, on) =>
    setTicked(new Set(on ? [...ticked, ...ids] : [...ticked].filter((id) => !ids.includes(id))));
  const ticking = useTicking(outcomes, { ticked, onTick }, wide);
  const loadMore = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });
  if (opened && !focused) setOpened(null);

  const carryOn = () => setOpened(outcomes.find(({ id }) => id === lastSeenId) ?? outcomes[0]);
  useKeys({ ArrowLeft: carryOn, ArrowRight: carryOn });

  function close({ id }) {
    setOpened(null);
    setLastSeenId(id);
  }

  return (
    <Screen title="Proofs" scroll={false} fullWidth>
      <WallFilters filtering={filtering} />
      <QueryState query={query}>
        <Wall
          {...{ outcomes, filters, ticked }}
          currentId={lastSeenId}
          onOpen={setOpened}
          onTick={ticking.toggle}
          onEndReached={loadMore}
          onRefresh={wide ? undefined : query.refetch}
          header={
            query.error && (
              <Notice tone="warning" title="This wall may be out of date" message={query.error.message} />
            )
          }
          footer={query.isFetchingNextPage && <Loading />}
          empty={query.isPlaceholderData ? <Loading /> : <Nothing filtering={filtering} />}
        />
      </QueryState>
      <WallBar
        {...{ outcomes, filters, ticked }}
        more={query.hasNextPage}
        tickAll={wide && ticking.boxFor(outcomes, 'Tick all')}
        onUntick={() => setTicked(new Set())}
        onOpen={setOpened}
      />
      {opened && (
        <OutcomeViewer
          {...{ opened, outcomes, newestOf }}
          more={query.hasNextPage}
          onNearEnd={loadMore}
          onCheck={setChecked}
          onClose={close}
        />
      )}
    </Screen>
  );
}
