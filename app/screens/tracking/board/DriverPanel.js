import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { allows } from '../../../../domain/tasks/transitions.js';
import { vehicleName } from '../../../../domain/fleet/vehicles.js';
import { diallerFor } from '../../../components/accounts/dialler';
import ProgressLine from '../../../components/tracking/ProgressLine';
import Avatar from '../../../components/ui/Avatar';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import LabelledValue from '../../../components/ui/LabelledValue';
import List from '../../../components/ui/List';
import Notice from '../../../components/ui/Notice';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import TaskCard from '../../../components/tasks/TaskCard';
import { space, tones } from '../../../constants/theme';
import { goTo } from '../../../services/navigation.service';
import DriverRounds from '../../rounds/builder/DriverRounds';
import LiveLines from '../../tasks/detail/LiveLines';
import ReassignSheet from '../../tasks/detail/ReassignSheet';
import { workOf } from './DriverRow';
import { driverSignal, formatAge } from './liveText';
import { rowStyles } from './rowStyles';
import useLive from './useLive';
import useStackedRows from './useStackedRows';

const READING_WIDTH = 105;

function readings(row, now) {
  const signal = driverSignal(row, now);
  const facts = [
    ['Speed', row?.speedKmh, ' km/h'],
    ['Accuracy', row?.accuracyM, ' m'],
    ['Battery', row?.batteryPct, '%'],
  ];
  return {
    ...signal,
    contact: row?.lastContactAt ? formatAge(row.lastContactAt, now) : null,
    facts: facts
      .filter(([, value]) => value != null)
      .map(([label, value, unit]) => [label, Math.round(value) + unit]),
  };
}

function Readings({ driver }) {
  const { tone, age, trouble, contact, facts } = useLive(driver.id, readings);
  const { vehicle } = driver;
  const reading = { flexGrow: 1, flexShrink: 1, flexBasis: READING_WIDTH * useWindowDimensions().fontScale };
  return (
    <>
      {trouble && (
        <Notice
          tone={tone === 'danger' ? 'warning' : 'neutral'}
          icon="cloud-offline-outline"
          title={trouble}
        />
      )}
      <Card panel>
        <Row wrap gap={space.md} style={styles.readings}>
          <LabelledValue label="Position" style={reading}>
            <Text color={age && tones[tone].text}>{age ?? (driver.current ? 'None' : 'Off shift')}</Text>
          </LabelledValue>
          {trouble && contact && <LabelledValue label="Last contact" value={contact} style={reading} />}
          {facts.map(([label, value]) => (
            <LabelledValue key={label} label={label} value={value} style={reading} />
          ))}
          <LabelledValue
            label="Vehicle"
            value={vehicle ? vehicleName(vehicle) : 'None picked'}
            style={styles.wholeLine}
          />
          {driver.phone ? (
            <LabelledValue label="Phone" value={driver.phone} style={styles.wholeLine} />
          ) : null}
        </Row>
      </Card>
    </>
  );
}

export function DriverHeading({ driver, children }) {
  const stacked = useStackedRows();
  return (
    <Row gap={space.md} style={styles.heading}>
      {!stacked && <Avatar name={driver.name} color={driver.color} />}
      <View style={rowStyles.fills}>
        <Text variant={stacked ? 'strong' : 'section'} numberOfLines={1}>
          {driver.name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {workOf(driver)}
        </Text>
      </View>
      <Row gap={0}>{children}</Row>
    </Row>
  );
}

/** One driver: how far to trust their position, their tasks, and what a dispatcher can do about them. */
export default function DriverPanel({ driver, rounds, onOpenTask }) {
  const [reassigningId, setReassigningId] = useState(null);
  const reassigning = driver.tasks.find(({ id }) => id === reassigningId);
  const driverId = driver.id;
  const call = diallerFor(driver.phone);
  const action = {
    variant: 'secondary',
    compact: true,
    style: useStackedRows() ? rowStyles.wholeLine : styles.action,
  };
  const header = (
    <>
      <ProgressLine driverId={driverId} variant="body" />
      <Row wrap gap={6}>
        {call && <Button {...action} icon="call-outline" title="Call" onPress={call} />}
        <Button
          {...action}
          icon="chatbubble-outline"
          title="Message"
          onPress={() => goTo('Thread', { driverId })}
        />
        <Button
          {...action}
          icon="footsteps-outline"
          title="Trail"
          onPress={() => goTo('Trail', { driverId })}
        />
      </Row>
      <DriverRounds driverId={driverId} rounds={rounds} />
      <Readings driver={driver} />
      <Text variant="label">Tasks today · {driver.tasks.length}</Text>
    </>
  );
  const card = ({ item: task }) => (
    <TaskCard
      compact
      task={task}
      onPress={onOpenTask}
      footer={
        allows(task, 'sendOut') && (
          <Button
            variant="link"
            compact
            icon="swap-horizontal"
            title="Reassign"
            aria-label={`Reassign ${task.title}`}
            style={styles.reassign}
            onPress={() => setReassigningId(task.id)}
          />
        )
      }
    >
      <LiveLines task={task} />
    </TaskCard>
  );
  return (
    <>
      <List data={driver.tasks} header={header} renderItem={card} />
      {reassigning && <ReassignSheet task={reassigning} visible onClose={() => setReassigningId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: space.gutter, paddingRight: space.sm, paddingVertical: space.sm },
  readings: { alignItems: 'flex-start' },
  action: { flexGrow: 1, gap: space.xs, paddingHorizontal: 6 },
  wholeLine: { flexBasis: '100%' },
  reassign: { marginVertical: -space.md },
});
