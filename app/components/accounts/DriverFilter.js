import { useUsers } from '../../services/directory.service';
import Select from '../forms/Select';

/** One driver, also one who has left, or all. Takes a Select's props. */
export default function DriverFilter(select) {
  const options = (useUsers().data ?? [])
    .filter(({ id, role }) => role === 'driver' || id === select.value)
    .map(({ id, displayName }) => ({ value: id, label: displayName }))
    .sort((a, b) => a.label.localeCompare(b.label));
  return <Select label="Driver" placeholder="All drivers" options={options} {...select} />;
}
