import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { findParcel, loadingTotals } from '../../../../domain/rounds/loading';
import { isOpen } from '../../../../domain/tasks/statuses';
import CountLine from '../../../components/scanning/CountLine';
import Scanner from '../../../components/scanning/Scanner';
import useWhoseParcel, { nameStop } from '../../../components/scanning/useWhoseParcel';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';
import List from '../../../components/ui/List';
import Notice from '../../../components/ui/Notice';
import Pinned from '../../../components/ui/Pinned';
import { Loading } from '../../../components/ui/QueryState';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import { colors, sizes, space, tones } from '../../../constants/theme';
import { useLoadingList } from '../../../services/loading.service';

/** "FLR-25 · 4 for stop 2, 6 for stop 7" */
function detailOf({ sku, name, lines }) {
  const shares = lines.map(({ stop: { number, task }, expectedQty }) => {
    const whose = number ? `stop ${number}` : task.customerName;
    return lines.length > 1 ? `${expectedQty} for ${whose}` : whose;
  });
  return [sku !== name && sku, shares.join(', ')].filter(Boolean).join(' · ');
}

function Article({ item, setCount }) {
  const full = item.counted === item.expected;
  return (
    <Touchable
      role="checkbox"
      aria-label={`${item.name}, ${item.counted} of ${item.expected}`}
      aria-checked={full}
      onPress={() => item.lines.forEach((line) => setCount(line, full ? 0 : line.expectedQty))}
      style={styles.article}
    >
      <CountLine {...item} detail={detailOf(item)} />
    </Touchable>
  );
}

/** What the open `stops` of one round need in the van, ticked off by hand or by the scanner. */
export default function LoadingList({ stops }) {
  const open = useMemo(() => stops.filter(({ task }) => isOpen(task)), [stops]);
  const { loaded, list, warning, setCount } = useLoadingList(open);
  const [scanning, setScanning] = useState(false);
  const whose = useWhoseParcel();
  if (!loaded) return <Loading />;

  function count({ code }) {
    const { item, line } = findParcel(list, code) ?? {};
    if (!line) {
      const stray = { tone: 'warning', unknown: true, title: 'Not on this loading list', message: code };
      return whose(code, open) ?? stray;
    }
    if (line.counted === line.expectedQty) return { tone: 'warning', title: `${item.name}: loaded already` };
    setCount(line, line.counted + 1);
    return {
      title: `${item.name}: ${item.counted + 1} of ${item.expected}`,
      message: `For ${nameStop(line.stop)}`,
      action: { title: 'Undo', onPress: () => void setCount(line, line.counted) },
    };
  }

  const { counted, expected } = loadingTotals(list);
  const total = `${counted} of ${expected} loaded`;
  return (
    <>
      <List
        flush
        data={list}
        ItemSeparatorComponent={null}
        header={warning && <Notice tone="danger" message={warning} />}
        empty={
          <EmptyState
            icon="cube-outline"
            title="Nothing to load"
            hint="No open stop of this round needs anything."
          />
        }
        renderItem={({ item }) => <Article item={item} setCount={setCount} />}
      />
      {list.length > 0 && (
        <Pinned as={Row} spread wrap style={styles.total}>
          <Text variant="button" role="status" color={counted === expected && tones.success.text}>
            {total}
          </Text>
          <Button
            variant="secondary"
            icon="barcode-outline"
            title="Scan"
            aria-label="Scan the load"
            onPress={() => setScanning(true)}
          />
        </Pinned>
      )}
      {scanning && (
        <Scanner title={total} onCode={count} onClose={() => setScanning(false)}>
          <Notice tone="danger" message={warning} />
          {list
            .filter((item) => item.counted < item.expected)
            .map((item) => (
              <CountLine key={item.id} {...item} />
            ))}
        </Scanner>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  article: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  total: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
