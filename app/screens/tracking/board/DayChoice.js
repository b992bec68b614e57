import { parseISO } from 'date-fns/parseISO';
import DateTimeField from '../../../components/forms/DateTimeField';
import { formatDay } from '../../../components/tasks/formatting';
import Chip, { ChipRow } from '../../../components/ui/Chip';
import useBoardDay, { dayAfter, dayOf } from './useBoardDay';

const DAYS_AHEAD = [0, 1, 2, 3];

/** One of the next few days, or any date. The value is `2030-01-31`, or null while a date is half typed. */
export default function DayChoice({ value, error, onChange, onPickNear = onChange }) {
  const { today } = useBoardDay();
  return (
    <>
      <ChipRow label="The next days">
        {DAYS_AHEAD.map((ahead) => dayAfter(today, ahead)).map((day) => (
          <Chip
            key={day}
            label={formatDay(parseISO(day))}
            selected={day === value}
            onPress={() => onPickNear(day)}
          />
        ))}
      </ChipRow>
      <DateTimeField
        mode="date"
        label="Day"
        error={error}
        value={value && parseISO(value)}
        onChange={(date) => onChange(date && dayOf(date))}
      />
    </>
  );
}
