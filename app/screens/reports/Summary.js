import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Card from '../../components/ui/Card';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import useIsWide from '../../components/ui/useIsWide';
import { colors, radii, space, type } from '../../constants/theme';
import { oneDay } from '../proofs/wall/dayRanges';
import DayChart from './DayChart';
import { onTimeShare, RESULTS, totalOf } from './results';

function Total({ result: { label, look }, count, share, onPress }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={`${label}, ${count ?? 'not loaded'}${share === null ? '' : `, ${share}%`}`}
      onPress={onPress}
      hoveredStyle={styles.hovered}
      style={[styles.total, { minWidth: 110 * fontScale }]}
    >
      <Row gap={6}>
        {look && <View style={[styles.swatch, { backgroundColor: look.color }]} />}
        <Text variant="label">{label}</Text>
      </Row>
      <Text style={type.title}>
        {count ?? '–'}
        {share !== null && <Text variant="secondary">{`  ${share}%`}</Text>}
      </Text>
    </Touchable>
  );
}

/** The range's totals, which are also the chart's key. `days` is undefined until it has loaded. */
export default function Summary({ range, days, showTasks }) {
  const wide = useIsWide();
  const totals = Object.fromEntries(RESULTS.map(({ key }) => [key, days && totalOf(days, key)]));
  return (
    <Card flush>
      <View style={[styles.parts, wide && styles.sideBySide]}>
        <Row wrap gap={0} role="group" aria-label="Totals" style={[styles.totals, wide && styles.narrow]}>
          {RESULTS.map((result) => (
            <Total
              key={result.key}
              result={result}
              count={totals[result.key]}
              share={result.key === 'onTime' ? onTimeShare(totals) : null}
              onPress={() => showTasks(result.filters)}
            />
          ))}
        </Row>
        <View style={wide && styles.chart}>
          <DayChart
            range={range}
            days={days ?? []}
            onOpen={(day) => showTasks({ status: ['completed', 'failed'] }, oneDay(day))}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  totals: { marginHorizontal: -space.sm },
  narrow: { width: 280 },
  chart: { flex: 1, minWidth: 0 },
  total: { flexGrow: 1, flexBasis: '50%', padding: space.sm, borderRadius: radii.control },
  hovered: { backgroundColor: colors.disc },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
