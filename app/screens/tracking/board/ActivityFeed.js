import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';
import Notice from '../../../components/ui/Notice';
import QueryState from '../../../components/ui/QueryState';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import useIsWide from '../../../components/ui/useIsWide';
import { countWords } from '../../../components/ui/words';
import { colors, space } from '../../../constants/theme';
import { useActivity } from '../../../services/activity.service';
import { isWaiting, useAcknowledge, useExceptions } from '../../../services/exceptions.service';
import { goTo } from '../../../services/navigation.service';
import { selectDriver } from '../../../stores/board';
import { showToast } from '../../../stores/toasts';
import useOpenRound from '../../rounds/builder/useOpenRound';
import ExceptionCard from '../exceptions/ExceptionCard';
import NotificationOffer from '../exceptions/NotificationOffer';
import RemedySheet from '../exceptions/RemedySheet';
import EventRow from './EventRow';
import FoldedEvents from './FoldedEvents';
import FoldedRow from './FoldedRow';
import SteadyList from './SteadyList';
import { activityLines } from './activityLines';

const NONE = [];
const EMPTY = (
  <EmptyState
    icon="pulse-outline"
    title="Nothing has happened yet"
    hint="What drivers and dispatchers do shows here as they do it, under whatever needs your attention."
  />
);

const sayWhy = {
  onError: ({ message }) => showToast(message, { tone: 'danger', title: 'Not acknowledged' }),
};

/**
 * The exceptions, and under them what has happened. `onOpen({taskId})` shows a task. With `arrowKeys` the events are
 * one stop of the Tab key: the arrows pick a line, and Enter opens it.
 */
function ActivityFeed({ onOpen, arrowKeys }) {
  const wide = useIsWide();
  const openRound = useOpenRound();
  const activity = useActivity();
  const { data: exceptions = NONE, error, refetch } = useExceptions();
  const acknowledging = useAcknowledge();
  const [pickedId, setPickedId] = useState(null);
  const [unfoldedId, setUnfoldedId] = useState(null);
  const [mending, setMending] = useState(null);
  const lines = useMemo(() => activityLines(exceptions, activity.data ?? NONE), [exceptions, activity.data]);
  const standing = useMemo(() => new Map(exceptions.map((each) => [each.id, each])), [exceptions]);

  const acknowledge = (ids) => acknowledging.mutate(ids, sayWhy);

  function openSubject({ kind, taskId, roundId, driverId }) {
    if (taskId) return onOpen({ taskId });
    if (kind === 'round_waiting') return openRound(roundId);
    selectDriver(driverId, 'list');
    if (!wide) goTo('BoardMap');
  }

  function openLine({ id, event, exception, waitingIds }) {
    if (waitingIds) acknowledge(waitingIds);
    else if (event ?? exception) openSubject(event ?? exception);
    else setUnfoldedId(unfoldedId === id ? null : id);
  }

  // A list that is held still keeps an exception's line after it is acknowledged or over.
  const renderException = (exception, current) => (
    <ExceptionCard
      key={exception.id}
      exception={standing.get(exception.id) ?? exception}
      over={!standing.has(exception.id)}
      current={current}
      onOpen={openSubject}
      onMend={setMending}
      onAcknowledge={acknowledge}
    />
  );

  function renderTotal(waitingIds) {
    const left = waitingIds.filter((id) => standing.has(id) && isWaiting(standing.get(id)));
    return (
      <Row spread wrap>
        <Text variant="label">Exceptions · {left.length}</Text>
        <Button
          compact
          dense={wide}
          variant="link"
          title="Acknowledge all"
          disabled={left.length === 0}
          onPress={() => acknowledge(left)}
        />
      </Row>
    );
  }

  function renderLine(line) {
    const { id, event, events, roundId, exception, waitingIds, acknowledged } = line;
    const row = { current: id === pickedId, tabIndex: arrowKeys ? -1 : undefined };
    if (event) return <EventRow event={event} onPress={onOpen} {...row} />;
    if (exception) return renderException(exception, row.current);
    if (waitingIds) return renderTotal(waitingIds);
    const fold = { ...row, open: id === unfoldedId, onPress: () => openLine(line) };
    if (events) return <FoldedEvents events={events} roundId={roundId} onOpen={onOpen} {...fold} />;
    return (
      <FoldedRow
        icon="checkmark-done-outline"
        color={colors.secondary}
        title="Acknowledged"
        summary={`${countWords(acknowledged.length, 'exception')} not yet over`}
        items={acknowledged}
        renderItem={(each) => renderException(each)}
        {...fold}
      />
    );
  }

  const retry = { title: 'Try again', onPress: () => refetch() };
  return (
    <>
      <QueryState query={activity}>
        <SteadyList
          label="Activity"
          items={lines}
          filterKey="activity"
          header={
            error && <Notice tone="warning" message="Exceptions could not be checked." action={retry} />
          }
          {...(wide && { contentContainerStyle: styles.inPanel })}
          empty={EMPTY}
          selectedId={pickedId}
          onStep={arrowKeys ? ({ id }) => setPickedId(id) : undefined}
          onEnter={openLine}
          renderRow={renderLine}
        />
      </QueryState>
      <NotificationOffer />
      {mending && <RemedySheet {...mending} onClose={() => setMending(null)} />}
    </>
  );
}

export default memo(ActivityFeed);

const styles = StyleSheet.create({
  inPanel: { paddingHorizontal: 10, paddingBottom: space.md },
});
