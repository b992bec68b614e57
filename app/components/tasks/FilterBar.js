import { parseISO } from 'date-fns/parseISO';
import { clearFilters, NO_FILTERS, setFilters, useFilters } from '../../stores/filters';
import Button from '../ui/Button';
import Chip, { ChipRow } from '../ui/Chip';
import { choicesFor } from './filterChoices';
import { formatDay } from './formatting';
import useHolderName from './useHolderName';

function spanLabel(from, to) {
  if (from && to) return from === to ? from : `${from} – ${to}`;
  return from ? `From ${from}` : to && `Until ${to}`;
}

/** A label for each filter in force, with the names of the values that make it up. */
function activeFilters(scope, filters, origin, driverName) {
  const day = (text) => text && formatDay(parseISO(text));
  const chosen = (name, suffix = '') => {
    const picked = choicesFor(scope)[name].filter(({ value }) => filters[name].includes(value));
    return picked.length > 0 && picked.map(({ label }) => label).join(', ') + suffix;
  };
  return [
    { names: ['finished'], label: filters.finished?.label },
    { names: ['assigneeId'], label: driverName },
    {
      names: ['onTime'],
      label: filters.onTime !== null && (filters.onTime ? 'Completed on time' : 'Completed late'),
    },
    { names: ['fromDay', 'toDay'], label: spanLabel(day(filters.fromDay), day(filters.toDay)) },
    { names: ['timeFrom', 'timeTo'], label: spanLabel(filters.timeFrom, filters.timeTo) },
    { names: ['weekdays'], label: chosen('weekdays') },
    { names: ['maxKm'], label: origin && filters.maxKm && `Within ${filters.maxKm} km` },
    { names: ['status'], label: chosen('status') },
    { names: ['priority'], label: chosen('priority', ' priority') },
  ].filter(({ label }) => label);
}

/** The filters in force, each removed by a tap. With `onOpen`, a button for the filter sheet leads them. */
export default function FilterBar({ scope, origin, onOpen, style }) {
  const filters = useFilters(scope);
  const active = activeFilters(scope, filters, origin, useHolderName(filters));
  const remove = (names) =>
    setFilters(scope, Object.fromEntries(names.map((name) => [name, NO_FILTERS[name]])));
  return (
    <ChipRow label="Filters" style={style}>
      {onOpen && <Chip icon="options-outline" label="Filter" onPress={onOpen} />}
      {active.map(({ names, label }) => (
        <Chip key={names[0]} removable label={label} onPress={() => remove(names)} />
      ))}
      {active.length > 0 && (
        <Button
          variant="link"
          compact
          title="Clear"
          aria-label="Clear filters"
          onPress={() => clearFilters(scope)}
        />
      )}
    </ChipRow>
  );
}
