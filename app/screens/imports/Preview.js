import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import LeaveGuard from '../../components/forms/LeaveGuard';
import Screen from '../../components/frame/Screen';
import MoreMenu from '../../components/overlays/MoreMenu';
import { canShowMap } from '../../components/places/MapSurface';
import Pill from '../../components/ui/Pill';
import ProgressBar from '../../components/ui/ProgressBar';
import QueryState from '../../components/ui/QueryState';
import Row from '../../components/ui/Row';
import Segments from '../../components/ui/Segments';
import useIsWide from '../../components/ui/useIsWide';
import { space } from '../../constants/theme';
import { isCommitted, useImportChange, useImportRows } from '../../services/imports.service';
import { toastError } from '../../stores/toasts';
import Columns from './Columns';
import DropTarget from './DropTarget';
import ImportFooter from './ImportFooter';
import ImportMap from './ImportMap';
import ImportNotices from './ImportNotices';
import RowEditor from './RowEditor';
import RowTable from './RowTable';
import { STANDINGS } from './importWords';
import useColumnChoice from './useColumnChoice';
import useNextStep from './useNextStep';
import useOtherActions from './useOtherActions';
import useRowDraft from './useRowDraft';

const NONE = [];

function Counts({ file: { counts, waiting } }) {
  const shown = { ...counts, ready: waiting, imported: counts.ready - waiting };
  return (
    <Row wrap role="group" aria-label="Rows">
      {Object.entries(STANDINGS).map(
        ([name, { label, look }]) =>
          shown[name] > 0 && <Pill key={name} look={look} label={`${shown[name]} ${label.toLowerCase()}`} />,
      )}
    </Row>
  );
}

/** An import's rows, columns and map, before it is committed and after. */
export default function Preview({ file }) {
  const wide = useIsWide();
  const { query, progress } = useImportRows(file);
  const { rows = NONE, revision } = query.data ?? {};
  const draft = useRowDraft(file, rows);
  const columns = useColumnChoice(file);
  const [chosenPane, setPane] = useState('Orders');
  const settings = useImportChange(file, 'settings', {
    onError: toastError,
    onSuccess(_reply, { fields, sheet }) {
      if (fields) setPane('Orders');
      if (sheet) draft.finish();
    },
  });
  const next = useNextStep(file, { rows, columns, settings });
  const { actions, dialog } = useOtherActions(file, revision);

  const panes = columns.isOpen
    ? ['Columns']
    : ['Orders', !wide && canShowMap() && 'Map', !isCommitted(file) && 'Columns'].filter(Boolean);
  const pane = panes.includes(chosenPane) ? chosenPane : panes[0];
  const paneSwitch = panes.length > 1 && (
    <Segments
      dense={wide}
      label="Show"
      options={panes.map((value) => ({ value, label: value }))}
      value={pane}
      onChange={setPane}
    />
  );
  const notices = <ImportNotices {...{ file, settings }} />;
  const counts = !columns.isOpen && <Counts file={file} />;
  // A phone has no room to keep these in view.
  const header = !wide && (
    <>
      {notices}
      {pane === 'Orders' && counts}
    </>
  );
  const unsaved = draft.unsaved || columns.isChanged;

  return (
    <>
      <Screen
        title={file.name}
        scroll={false}
        fullWidth
        actions={!wide && actions.length > 0 && <MoreMenu title="Import" actions={actions} />}
        footer={<ImportFooter {...{ file, next, actions }} guarded={draft.guarded} />}
      >
        <View style={styles.panes}>
          <View style={styles.fill}>
            <View style={styles.tools}>
              {wide ? (
                <Row wrap gap={space.lg}>
                  {paneSwitch}
                  {counts}
                </Row>
              ) : (
                paneSwitch
              )}
              {wide && notices}
              {progress !== null && <ProgressBar label="Loading the rows" progress={progress} />}
            </View>
            <View style={styles.panes}>
              <View style={styles.fill}>
                {pane === 'Columns' && <Columns {...{ file, settings, header }} {...columns} />}
                {pane === 'Orders' && (
                  <QueryState query={query}>
                    <RowTable {...{ file, revision, rows, draft, header }} />
                  </QueryState>
                )}
                {pane === 'Map' && <ImportMap {...{ rows, draft }} />}
              </View>
              {draft.row && (
                <RowEditor key={draft.row.id} seen={{ id: file.id, revision }} {...{ rows, draft }} />
              )}
            </View>
          </View>
          {wide && (
            <View style={styles.map}>
              <ImportMap {...{ rows, draft }} />
            </View>
          )}
        </View>
        {dialog}
        <LeaveGuard unsaved={unsaved} />
      </Screen>
      <DropTarget busy={unsaved} />
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  tools: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  map: { width: '38%', paddingHorizontal: space.md, paddingBottom: space.md },
});
