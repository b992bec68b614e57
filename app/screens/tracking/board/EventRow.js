import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeEvent } from '../../../../domain/tasks/events.js';
import IconDisc from '../../../components/ui/IconDisc';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import { arrivedLate, describeLateness, eventColor, eventIcon } from '../../../components/tasks/events';
import { momentWords } from '../../../components/ui/words';
import { colors, radii, sizes, space } from '../../../constants/theme';
import ToneLine from './ToneLine';
import { rowStyles } from './rowStyles';
import useStackedRows from './useStackedRows';

/** A line of a timeline: an icon, a `title`, its `time`, and `details` beneath. */
export function TimelineRow({ icon, color, title, time, details, current, children, ...touchable }) {
  const stacked = useStackedRows();
  return (
    <Touchable
      aria-current={current || undefined}
      style={[styles.row, current && styles.current]}
      {...touchable}
    >
      <IconDisc name={icon} color={color} />
      <View style={rowStyles.fills}>
        <Row wrap={stacked} style={styles.top}>
          <Text variant="strong" numberOfLines={2} style={stacked ? rowStyles.wholeLine : rowStyles.fills}>
            {title}
          </Text>
          <Text variant="caption" style={styles.time}>
            {time}
          </Text>
        </Row>
        {details ? (
          <Text variant="caption" color={colors.secondary} numberOfLines={2}>
            {details}
          </Text>
        ) : null}
        {children}
      </View>
    </Touchable>
  );
}

export function whoDidWhat(event) {
  if (!event.actorName || event.recipientName) return describeEvent(event);
  return event.type === 'arrived'
    ? `${event.actorName} arrived`
    : `${describeEvent(event)} by ${event.actorName}`;
}

function EventRow({ event, anonymous, onPress, ...row }) {
  return (
    <TimelineRow
      icon={eventIcon(event)}
      color={eventColor(event)}
      title={anonymous ? describeEvent(event) : whoDidWhat(event)}
      time={momentWords(event.at)}
      details={[event.taskTitle, event.recipientName && `by ${event.actorName}`, event.note]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => onPress(event)}
      {...row}
    >
      {arrivedLate(event) && (
        <ToneLine tone="warning" icon="cloud-offline-outline" text={describeLateness(event)} />
      )}
    </TimelineRow>
  );
}

export default memo(EventRow);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    gap: space.md,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  current: { backgroundColor: colors.panel },
  top: { alignItems: 'flex-start', rowGap: 0 },
  time: { lineHeight: 20 },
});
