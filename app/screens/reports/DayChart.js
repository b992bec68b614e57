import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { ScrollView, StyleSheet, View } from 'react-native';
import Pinned from '../../components/ui/Pinned';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import Unseen from '../../components/ui/Unseen';
import useIsWide from '../../components/ui/useIsWide';
import { colors, sizes } from '../../constants/theme';
import { dayOf } from '../tracking/board/useBoardDay';
import { RESULTS } from './results';

const TALLEST_BAR = 96;
const PARTS = RESULTS.filter(({ look }) => look);
const NOTHING = { onTime: 0, late: 0, failed: 0 };

const sizeOf = ({ onTime, late, failed }) => onTime + late + failed;

/** Of more than two months, only the days from the first with a task to the last. */
function datesOf({ first, last }, days) {
  const isLong = differenceInCalendarDays(parseISO(last), parseISO(first)) > 62;
  const [start, end] = isLong ? [days[0]?.day ?? last, days.at(-1)?.day ?? last] : [first, last];
  return eachDayOfInterval({ start: parseISO(start), end: parseISO(end) });
}

function Bar({ date, counts, most, namesMonth, style, onPress }) {
  const words = PARTS.map(({ key, label }) => `${counts[key]} ${label.toLowerCase()}`).join(', ');
  return (
    <Touchable onPress={onPress} hoveredStyle={styles.hovered} style={[styles.day, style]}>
      <Unseen>{`${format(date, 'EEEE d MMMM')}: ${words}`}</Unseen>
      <View aria-hidden>
        <View style={styles.plot}>
          <Text variant="caption" color={colors.text}>
            {sizeOf(counts) || ''}
          </Text>
          <View style={styles.bar}>
            {PARTS.filter(({ key }) => counts[key] > 0).map(({ key, look }) => (
              <View
                key={key}
                style={{
                  height: Math.max(2, (TALLEST_BAR * counts[key]) / most),
                  backgroundColor: look.color,
                }}
              />
            ))}
          </View>
        </View>
        <Text variant="caption" color={colors.secondary} center>
          {format(date, 'd')}
        </Text>
        <Text variant="caption" color={namesMonth && colors.text} center>
          {format(date, namesMonth ? 'MMM' : 'EEE')}
        </Text>
      </View>
    </Touchable>
  );
}

/** A bar for each day of a range: on time at the foot, then late, then failed. */
export default function DayChart({ range, days, onOpen }) {
  const minWidth = useIsWide() ? sizes.byMouse.row : sizes.byTouch.row;
  const byDay = new Map(days.map((counts) => [counts.day, counts]));
  const most = Math.max(...days.map(sizeOf));
  const dates = datesOf(range, days);
  return (
    <ScrollView horizontal role="group" aria-label="Tasks by day" contentContainerStyle={styles.fill}>
      <Pinned style={[styles.fill, styles.days]}>
        {dates.map((date) => (
          <Bar
            key={dayOf(date)}
            {...{ date, most }}
            counts={byDay.get(dayOf(date)) ?? NOTHING}
            namesMonth={dates.length > 31 && date.getDate() === 1}
            style={{ minWidth }}
            onPress={() => onOpen(dayOf(date))}
          />
        ))}
      </Pinned>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  days: { flexDirection: 'row' },
  day: { flexGrow: 1, flexBasis: 0, borderRadius: 6, outlineOffset: -2 },
  hovered: { backgroundColor: colors.disc },
  plot: {
    height: TALLEST_BAR + 28,
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.controlBorder,
  },
  bar: { width: '64%', maxWidth: 56, flexDirection: 'column-reverse', gap: 1 },
});
