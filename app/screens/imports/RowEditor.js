import { ScrollView, StyleSheet, View } from 'react-native';
import Sheet from '../../components/overlays/Sheet';
import { SheetTitle } from '../../components/overlays/SheetParts';
import { canShowMap } from '../../components/places/MapSurface';
import { formatWindow } from '../../components/tasks/formatting';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import useIsWide from '../../components/ui/useIsWide';
import { colors, space } from '../../constants/theme';
import { useUsers } from '../../services/directory.service';
import { useImportChange } from '../../services/imports.service';
import { goTo } from '../../services/navigation.service';
import ImportMap, { hasPin } from './ImportMap';
import RowCells from './RowCells';
import { outcomeWords, standingOf } from './importWords';

function Verdict({ row }) {
  const { label, tone } = standingOf(row);
  const { task, problems, notes } = row;
  const driver = useUsers().data?.find(({ id }) => id === row.driverId);
  const asRead = task && [
    task.title,
    task.address,
    task.windowEnd && formatWindow(task),
    driver && `In the round of ${driver.displayName}`,
    outcomeWords(row),
    ...notes,
  ];
  return (
    <>
      <Notice
        tone={tone}
        title={row.confirmed ? `${label}, as confirmed` : label}
        message={problems.map(({ message }) => message).join('\n')}
      />
      {asRead && <Text variant="secondary">{[...new Set(asRead)].filter(Boolean).join('\n')}</Text>}
    </>
  );
}

function pinWords({ row, pin }) {
  if (pin) return 'The pin is set. Save to keep it.';
  return hasPin(row) ? 'To move the pin, drag it or tap the map.' : 'To set the pin, tap the map.';
}

/** A Sheet's place at a desk, where the list and the map stay in reach. */
function Panel({ title, footer, onClose, children }) {
  return (
    <View role="region" aria-label={title} style={styles.panel}>
      <SheetTitle {...{ title, onClose }} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

/** The `draft`'s row: why it stands as it does, and its cells and pin to mend. `seen` is the import's `{id, revision}`. */
export default function RowEditor({ seen, rows, draft }) {
  const { row, unsaved, isMendable } = draft;
  const wide = useIsWide();
  const mend = useImportChange(seen, 'mend', { onMutate: () => row });
  const confirm = useImportChange(seen, 'confirm', { onMutate: () => row });
  // If only the reply was lost, the row has changed since.
  const failed = [mend, confirm].find(({ error, context }) => error && (!error.transient || context === row));
  const isSkipped = row.state === 'skipped';

  // A row that is still in doubt stays open, with its new reason.
  const save = (more) =>
    mend.mutate(
      { ...draft.mend, ...more },
      {
        onSuccess: (saved) =>
          ['ready', 'skipped'].includes(saved.row.state) ? draft.finish() : draft.clear(),
      },
    );

  function mainAction() {
    if (isSkipped) return { title: 'Bring it back', onPress: () => save({ skipped: false }) };
    if (unsaved || row.state !== 'check') return { title: 'Save', disabled: !unsaved, onPress: () => save() };
    const choice = { lines: [row.line], revision: seen.revision };
    return { title: 'Confirm', onPress: () => confirm.mutate(choice, { onSuccess: draft.finish }) };
  }

  function openTask() {
    draft.finish();
    goTo('TaskDetail', { taskId: row.taskId });
  }

  const busy = mend.isPending || confirm.isPending;
  const footer = isMendable ? (
    <>
      <Notice tone="danger" message={failed?.error.message} />
      <Row wrap>
        {!isSkipped && (
          <Button
            compact
            variant="quiet"
            title="Skip"
            disabled={busy}
            onPress={() => save({ skipped: true })}
          />
        )}
        <Button compact loading={busy} style={styles.main} {...mainAction()} />
      </Row>
    </>
  ) : (
    row.committed && <Button compact variant="secondary" title="Open its task" onPress={openTask} />
  );
  const map = canShowMap() && (
    <>
      {!wide && <ImportMap {...{ rows, draft }} height={220} />}
      <Text variant="caption">{pinWords(draft)}</Text>
    </>
  );
  const Frame = wide ? Panel : Sheet;
  return (
    <Frame title={`Line ${row.line}`} footer={footer} holdsInput={isMendable} onClose={draft.close}>
      {draft.isOvertaken && (
        <Notice
          tone="danger"
          message="Someone imported this row before your change was saved. Make it in the task."
        />
      )}
      <Verdict row={row} />
      {isMendable && !isSkipped && (
        <RowCells
          {...{ draft, map }}
          dense={wide}
          autoFocus={wide && draft.openedBy === 'list' && row.state === 'error'}
          onSubmit={() => unsaved && !busy && save()}
        />
      )}
      {draft.discardDialog}
    </Frame>
  );
}

const styles = StyleSheet.create({
  panel: { width: 340, borderLeftWidth: 1, borderColor: colors.border },
  body: { paddingHorizontal: space.gutter, paddingBottom: space.gutter, gap: space.md },
  footer: { paddingHorizontal: space.gutter, paddingVertical: space.md, gap: space.sm },
  main: { flexGrow: 1 },
});
