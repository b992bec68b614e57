import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayBounds, dayIn } from '../../../domain/days';
import { REPORT_TITLES } from '../../../domain/reports/kinds';
import DriverFilter from '../../components/accounts/DriverFilter';
import Screen from '../../components/frame/Screen';
import Button from '../../components/ui/Button';
import Chip from '../../components/ui/Chip';
import IconButton from '../../components/ui/IconButton';
import Notice from '../../components/ui/Notice';
import QueryState from '../../components/ui/QueryState';
import Row from '../../components/ui/Row';
import Segments from '../../components/ui/Segments';
import Text from '../../components/ui/Text';
import useHandler from '../../components/ui/useHandler';
import useIsWide from '../../components/ui/useIsWide';
import { countWords } from '../../components/ui/words';
import { space } from '../../constants/theme';
import { useOrg, useUsers } from '../../services/directory.service';
import { HAND_OVER } from '../../services/downloads.service';
import { goTo } from '../../services/navigation.service';
import { useReport } from '../../services/reports.service';
import { NO_FILTERS, setFilters } from '../../stores/filters';
import { serverNow } from '../../sync/core/clock';
import DaysSwitcher from '../proofs/wall/DaysSwitcher';
import { nameRange, weekOf } from '../proofs/wall/dayRanges';
import DownloadDialog from './DownloadDialog';
import ReportTable from './ReportTable';
import { REPORT_TABLES } from './reportTables';
import Summary from './Summary';

const KINDS = Object.keys(REPORT_TABLES).map((value) => ({ value, label: REPORT_TITLES[value] }));

/** History's filter for the attempts that a report counts in these days. */
const finishedIn = (timeZone, range) => ({
  from: new Date(dayBounds(timeZone, range.first).from).toISOString(),
  to: new Date(dayBounds(timeZone, range.last).to).toISOString(),
  label: `Ended: ${nameRange(range)}`,
});

function ReportsIn({ timeZone }) {
  const wide = useIsWide();
  const users = useUsers().data;
  const today = dayIn(timeZone, serverNow());
  const [range, setRange] = useState(() => weekOf(today));
  const [driverId, setDriverId] = useState(null);
  const [{ kind, name, narrowed }, setShown] = useState({ kind: 'drivers' });
  const [downloading, setDownloading] = useState(false);

  const scope = { from: range.first, to: range.last, ...(driverId && { driverId }) };
  const params = { ...scope, ...narrowed };
  const [days, report] = [useReport('days', scope), useReport(kind, params)];

  const showTasks = useHandler((filters, within = range) => {
    const finished = finishedIn(timeZone, within);
    setFilters('history', { ...NO_FILTERS, assigneeId: driverId, finished, ...filters });
    goTo('History');
  });
  const go = useMemo(
    () => ({ showTasks, narrow: (kind, name, narrowed) => setShown({ kind, name, narrowed }) }),
    [showTasks],
  );
  function chooseDriver(id) {
    setDriverId(id);
    if (narrowed?.driverId) setShown({ kind });
  }

  const download = { icon: HAND_OVER.icon, onPress: () => setDownloading(true) };
  const failure = report.data && (report.error ?? days.error);
  const unmeasured = report.data?.daysToMeasure;
  const header = (
    <View style={[styles.header, wide && styles.padded]}>
      <Row wrap>
        <DaysSwitcher {...{ range, today }} dense={wide} onChange={setRange} style={!wide && styles.line} />
        <DriverFilter
          dense={wide}
          hideLabel
          value={driverId}
          onChange={chooseDriver}
          style={wide ? styles.driver : styles.line}
        />
        {timeZone !== Intl.DateTimeFormat().resolvedOptions().timeZone && (
          <Text variant="caption">Days are counted in {timeZone}.</Text>
        )}
      </Row>
      <Summary {...{ range, showTasks }} days={days.data?.items} />
      <Row wrap>
        <Segments
          label="Report"
          dense={wide}
          options={KINDS}
          value={kind}
          onChange={(chosen) => setShown({ kind: chosen })}
          style={!wide && styles.line}
        />
        {name && (
          <Chip removable label={name} onPress={() => setShown({ kind })} style={wide && styles.chip} />
        )}
        {wide && (
          <Button dense variant="quiet" title={HAND_OVER.verb} style={styles.download} {...download} />
        )}
      </Row>
      {failure && <Notice tone="warning" title="This report may be out of date" message={failure.message} />}
      {unmeasured > 0 && (
        <Notice
          message={`Hours and kilometres are incomplete: ${countWords(unmeasured, 'day')} of driving still to measure.`}
        />
      )}
    </View>
  );

  const driverName = users?.find(({ id }) => id === driverId)?.displayName;
  return (
    <Screen
      title="Reports"
      scroll={false}
      fullWidth={wide}
      actions={!wide && <IconButton label={HAND_OVER.verb} {...download} />}
    >
      <ReportTable
        {...{ kind, report, go, header }}
        // On a phone the choices scroll with the list, and must stay under the thumb.
        filterKey={wide ? JSON.stringify([kind, params]) : ''}
        onRefresh={() => days.refetch().then(() => report.refetch())}
      />
      {downloading && (
        <DownloadDialog
          {...{ kind, params }}
          about={[...new Set([nameRange(range), driverName, name])].filter(Boolean).join(' · ')}
          onClose={() => setDownloading(false)}
        />
      )}
    </Screen>
  );
}

export default function Reports() {
  const org = useOrg();
  if (org.data) return <ReportsIn timeZone={org.data.timeZone} />;
  return (
    <Screen title="Reports">
      <QueryState query={org} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  padded: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  line: { flexBasis: '100%' },
  driver: { width: 220 },
  chip: { marginVertical: -space.sm },
  download: { marginLeft: 'auto' },
});
