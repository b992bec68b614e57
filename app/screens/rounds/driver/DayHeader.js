import { StyleSheet, View } from 'react-native';
import { statusesOf } from '../../../../domain/rounds/driversDays';
import { countStops } from '../../../../domain/tracking/progress';
import { formatClock, formatDistance } from '../../../components/tasks/formatting';
import { progressTone, progressWords } from '../../../components/tracking/progress';
import Pinned from '../../../components/ui/Pinned';
import Row from '../../../components/ui/Row';
import Stretch from '../../../components/ui/Stretch';
import Text from '../../../components/ui/Text';
import { countWords } from '../../../components/ui/words';
import { colors, radii, sizes, space, statusLooks, tones } from '../../../constants/theme';
import { useProgress } from '../../../services/estimates.service';
import { useAccount } from '../../../stores/session';

const SHOWN_IN_BAR = ['completed', 'failed', 'in_progress'];

/** "08:00–16:40, 84.0 km" */
function planWords(rounds) {
  const km = rounds.reduce((sum, round) => sum + round.distanceKm, 0);
  return `${formatClock(rounds[0].startAt)}–${formatClock(rounds.at(-1).endAt)}, ${formatDistance(km)}`;
}

/** The plan until the day is begun, and then how it stands. The count is the device's, so it moves with no signal. */
export default function DayHeader({ day, name, children }) {
  const stops = statusesOf(day);
  const progress = { ...useProgress(useAccount().userId), ...countStops(stops) };
  const begun = day.isToday && stops.some(({ status }) => SHOWN_IN_BAR.includes(status));
  const [count, ...outlook] = progressWords(progress).split(', ');
  const share = (status) => stops.filter((stop) => stop.status === status).length / progress.total;
  return (
    <Pinned style={styles.header}>
      <Row wrap style={styles.words}>
        <Stretch role="status">
          <Text variant="section">{begun ? count : `${name}: ${countWords(progress.total, 'stop')}`}</Text>
          {(!begun || outlook.length > 0) && (
            <Text variant="caption" color={tones[begun ? progressTone(progress) : 'neutral'].text}>
              {begun ? outlook.join(', ') : planWords(day.rounds)}
            </Text>
          )}
        </Stretch>
        {children}
      </Row>
      {begun && (
        <View aria-hidden style={styles.track}>
          {SHOWN_IN_BAR.map((status) => (
            <View
              key={status}
              style={{ width: `${share(status) * 100}%`, backgroundColor: statusLooks[status].color }}
            />
          ))}
        </View>
      )}
    </Pinned>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  words: { minHeight: sizes.target, alignContent: 'center', rowGap: 0 },
  track: {
    height: 4,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
});
