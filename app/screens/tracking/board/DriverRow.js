import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS } from '../../../../domain/tasks/statuses.js';
import ProgressLine from '../../../components/tracking/ProgressLine';
import Avatar from '../../../components/ui/Avatar';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import { countWords } from '../../../components/ui/words';
import { colors, space, tones } from '../../../constants/theme';
import Outlook from './Outlook';
import ToneLine from './ToneLine';
import { driverSignal } from './liveText';
import { rowStyles } from './rowStyles';
import useLive from './useLive';
import useStackedRows from './useStackedRows';

export function workOf({ current, openCount, invited }) {
  if (current) return `${STATUS_LABELS[current.status]} · ${current.title}`;
  if (invited) return 'Invited, not yet signed in';
  return openCount ? `${countWords(openCount, 'task')} to accept` : 'Free';
}

function DriverRow({ driver, selected, onPress, tabIndex }) {
  const { tone, age, trouble } = useLive(driver.id, driverSignal);
  const stacked = useStackedRows();
  const leading = stacked ? rowStyles.wholeLine : rowStyles.fills;
  const line = { wrap: stacked, style: styles.parts };
  return (
    <Touchable
      testID="driver-row"
      aria-current={selected || undefined}
      tabIndex={tabIndex}
      onPress={() => onPress(driver)}
      style={[rowStyles.row, styles.row, selected && rowStyles.selected]}
    >
      {!stacked && <Avatar name={driver.name} color={driver.color} />}
      <View style={[rowStyles.fills, styles.lines]}>
        <Row {...line}>
          <Text variant="strong" numberOfLines={1} style={leading}>
            {driver.name}
          </Text>
          <Text variant="caption" color={tones[tone].text} style={styles.age}>
            {age}
          </Text>
        </Row>
        <ProgressLine driverId={driver.id} numberOfLines={stacked ? undefined : 2} />
        <Text variant="caption" color={colors.secondary} numberOfLines={1}>
          {workOf(driver)}
        </Text>
        <Row {...line}>
          <Row wrap={stacked} style={[styles.parts, leading]}>
            {trouble ? (
              <ToneLine tone={tone} icon="cloud-offline-outline" text={trouble} />
            ) : (
              driver.current && <Outlook task={driver.current} />
            )}
          </Row>
          <Text variant="caption">{driver.vehicle?.registration ?? 'No vehicle'}</Text>
        </Row>
      </View>
    </Touchable>
  );
}

export default memo(DriverRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { gap: 2 },
  parts: { rowGap: 2 },
  age: { fontVariant: ['tabular-nums'] },
});
