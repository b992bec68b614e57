import { parseISO } from 'date-fns/parseISO';
import { formatDay } from '../../../components/tasks/formatting';
import Chip, { ChipRow } from '../../../components/ui/Chip';

/** The days are the organisation's, so they are named from its today. */
export const nameDay = (day, [today]) => formatDay(parseISO(day.date), parseISO(today.date));

/** Leads to the days on either side of `day`. */
export default function DaySwitch({ days, day, onChange }) {
  const at = days.indexOf(day);
  const chip = (other, icon) =>
    other && (
      <Chip
        icon={icon}
        label={nameDay(other, days)}
        meaning={other.date}
        onPress={() => onChange(other.date)}
      />
    );
  if (days.length === 1) return null;
  return (
    <ChipRow label="Other days">
      {chip(days[at - 1], 'chevron-back')}
      {chip(days[at + 1], 'calendar-outline')}
    </ChipRow>
  );
}
