import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupBy } from '../../../domain/lists.js';
import Table from '../../components/table/Table';
import { formatWindow } from '../../components/tasks/formatting';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import EmptyState from '../../components/ui/EmptyState';
import Icon from '../../components/ui/Icon';
import Text from '../../components/ui/Text';
import useHandler from '../../components/ui/useHandler';
import { colors, space } from '../../constants/theme';
import { useImportChange } from '../../services/imports.service';
import { toastError } from '../../stores/toasts';
import { reasonsOf, rowName, standingOf, STANDINGS } from './importWords';

const isInDoubt = ({ state }) => state === 'check' || state === 'error';
const windowOf = ({ task }) => (task?.windowEnd ? formatWindow(task) : '');
const placeOf = ({ task }) =>
  [...new Set([task?.customerName, task?.address])].filter((part) => part && part !== task.title).join(' · ');

/** `seen` is the import's `{id, revision}` as its rows are shown. */
function RowButton({ row, seen, onOpen, ...look }) {
  const confirm = useImportChange(seen, 'confirm', { onError: toastError });
  const [title, onPress] =
    row.state === 'check'
      ? ['Confirm', () => confirm.mutate({ lines: [row.line], revision: seen.revision })]
      : ['Mend', () => onOpen(row)];
  return (
    <Button
      variant="quiet"
      aria-label={`${title} line ${row.line}`}
      disabled={confirm.isPending}
      {...{ title, onPress, ...look }}
    />
  );
}

function Reasons({ row, ...text }) {
  const reasons = reasonsOf(row);
  return reasons ? (
    <Text color={isInDoubt(row) ? standingOf(row).look.text : colors.label} {...text}>
      {reasons}
    </Text>
  ) : null;
}

function Order({ row }) {
  return (
    <View style={styles.order}>
      <Text variant="cell" color={colors.label} numberOfLines={1}>
        <Text variant="cell">{row.task ? rowName(row) : reasonsOf(row)}</Text>
        {placeOf(row) && ` · ${placeOf(row)}`}
      </Text>
      {row.task && <Reasons row={row} variant="cell" numberOfLines={4} />}
    </View>
  );
}

function Standing({ row }) {
  const { label, look } = standingOf(row);
  return <Icon name={look.icon} size={16} color={look.text} label={label} />;
}

const COLUMNS = [
  { key: 'state', title: 'State', hideTitle: true, width: 24, cell: (row) => <Standing row={row} /> },
  { key: 'line', title: 'Line', width: 52, muted: true, cell: ({ line }) => line },
  { key: 'order', title: 'Order', sortBy: ({ task }) => task?.title, cell: (row) => <Order row={row} /> },
  {
    key: 'window',
    title: 'Window',
    width: 168,
    from: 600,
    muted: true,
    sortBy: ({ task }) => task?.windowStart,
    cell: windowOf,
  },
];

/** The rows under their states, those that need the dispatcher first. */
export default function RowTable({ file, revision, rows, draft, header }) {
  const { id: importId } = file;
  const isAsking = file.questions.length > 0;
  const groups = useMemo(() => {
    const standing = groupBy(rows, standingOf);
    return Object.entries(STANDINGS).flatMap(([id, each]) =>
      standing.has(each) ? { id, heading: each.label, color: each.look.text, items: standing.get(each) } : [],
    );
  }, [rows]);

  const open = useHandler((row) => draft.open(row, 'list'));
  // The key keeps a reused row from showing another's request as its own.
  const buttonOf = useCallback(
    (row, look) =>
      isInDoubt(row) &&
      !isAsking && (
        <RowButton key={row.id} row={row} seen={{ id: importId, revision }} onOpen={open} {...look} />
      ),
    [importId, revision, isAsking, open],
  );
  const columns = useMemo(
    () => [
      ...COLUMNS,
      {
        key: 'step',
        title: 'Next step',
        hideTitle: true,
        width: 92,
        right: true,
        cell: (row) => buttonOf(row, { dense: true }),
      },
    ],
    [buttonOf],
  );
  const card = useCallback(
    (row) => (
      <Card
        color={isInDoubt(row) ? standingOf(row).look.color : undefined}
        footer={row.state === 'check' && buttonOf(row, { compact: true })}
        onPress={() => open(row)}
      >
        <View style={styles.card}>
          <Text variant="strong">{rowName(row)}</Text>
          {placeOf(row) ? <Text variant="secondary">{placeOf(row)}</Text> : null}
          {row.task && (
            <Text variant="caption">{[`Line ${row.line}`, windowOf(row)].filter(Boolean).join(' · ')}</Text>
          )}
          <Reasons row={row} />
        </View>
      </Card>
    ),
    [buttonOf, open],
  );

  return (
    <Table
      label="Orders"
      {...{ groups, columns, card, header }}
      filterKey={String(file.created)}
      selectedId={draft.row?.id}
      revealSelected={draft.openedBy === 'map'}
      onStep={(row) => draft.open(row, 'keys')}
      onOpen={open}
      empty={
        <EmptyState
          icon="document-outline"
          title="No orders found"
          hint="Nothing stands under the header. Look at Columns, or discard this file and choose another."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  order: { flex: 1, minWidth: 0, paddingVertical: 5 },
  card: { gap: space.xs },
});
