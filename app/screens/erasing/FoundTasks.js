import { format } from 'date-fns/format';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Table from '../../components/table/Table';
import StatusPill from '../../components/tasks/StatusPill';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import EmptyState from '../../components/ui/EmptyState';
import Notice from '../../components/ui/Notice';
import QueryState from '../../components/ui/QueryState';
import Text from '../../components/ui/Text';
import useIsWide from '../../components/ui/useIsWide';
import { countWords } from '../../components/ui/words';
import { space } from '../../constants/theme';
import { useErasurePreview } from '../../services/erasing.service';
import BottomBar, { mainButton } from '../tasks/detail/BottomBar';
import EraseDialog from './EraseDialog';
import WhatGoes from './WhatGoes';

const NONE = [];

const dayOf = ({ endedAt }) => format(endedAt, 'd MMM yyyy');
const column = (title, read, more) => ({ key: title, title, cell: read, sortBy: read, muted: true, ...more });
const countColumn = (title, name) =>
  column(title, ({ counts }) => counts[name], {
    cell: ({ counts }) => String(counts[name]),
    width: 84,
    right: true,
  });

const COLUMNS = [
  column('Customer', (task) => task.customerName, { muted: false }),
  column('Address', (task) => task.address, { flex: 1.4 }),
  column('Phone', (task) => task.customerPhone, { width: 130, from: 1000 }),
  column('Task', (task) => [task.reference, task.title].filter(Boolean).join(' · '), { flex: 1.2 }),
  column('Ended', (task) => task.endedAt, { cell: dayOf, width: 100 }),
  column('Status', (task) => task.status, {
    cell: ({ status }) => <StatusPill status={status} />,
    width: 120,
    from: 900,
  }),
  countColumn('Pictures', 'pictures'),
  countColumn('Messages', 'messages'),
];

const card = (task) => (
  <Card>
    <View>
      <Text variant="strong">{task.customerName}</Text>
      <Text variant="secondary">{task.address}</Text>
      <Text variant="caption">{`${dayOf(task)} · ${task.title}`}</Text>
    </View>
  </Card>
);

function leftOut({ items, more, unfinished }) {
  if (more) return `These are the first ${items.length}. Once they are erased, the next ones show.`;
  return (
    unfinished > 0 &&
    `${countWords(unfinished, 'task')} still to do ${unfinished > 1 ? 'are' : 'is'} left out. Finish or withdraw a task to erase it.`
  );
}

/** The tasks that `{q}` or `{taskId}` would erase, all ticked at first. `before` shows while there is nothing to ask. */
export default function FoundTasks({ search, before, empty, children }) {
  const wide = useIsWide();
  const preview = useErasurePreview(search);
  const [spared, setSpared] = useState(NONE);
  const [confirming, setConfirming] = useState(null);
  const items = preview.data?.items ?? NONE;
  const chosen = useMemo(() => items.filter(({ id }) => !spared.includes(id)), [items, spared]);
  const ticked = useMemo(() => new Set(chosen.map(({ id }) => id)), [chosen]);
  return (
    <>
      <Table
        label="Tasks to erase"
        {...{ items, card, ticked }}
        columns={COLUMNS}
        nameOf={(task) => `${task.customerName}, ${task.title}`}
        onTick={(ids, on) => setSpared(on ? spared.filter((id) => !ids.includes(id)) : [...spared, ...ids])}
        header={
          <View style={[styles.header, wide && styles.atADesk]}>
            {children}
            <Notice tone="warning" message={preview.data && leftOut(preview.data)} />
          </View>
        }
        empty={
          preview.isEnabled ? (
            <QueryState query={preview}>
              <EmptyState {...empty} />
            </QueryState>
          ) : (
            <EmptyState {...before} />
          )
        }
      />
      {items.length > 0 && (
        <BottomBar>
          <Button
            variant="danger"
            icon="trash-outline"
            title={`Erase ${countWords(chosen.length, 'task')}`}
            disabled={chosen.length === 0}
            style={!wide && mainButton}
            onPress={() => setConfirming(chosen)}
          />
        </BottomBar>
      )}
      {confirming && (
        <EraseDialog tasks={confirming} onClose={() => setConfirming(null)}>
          <WhatGoes tasks={confirming} />
        </EraseDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  atADesk: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
