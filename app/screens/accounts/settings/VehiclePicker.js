import { vehicleName } from '../../../../domain/fleet/vehicles';
import Select from '../../../components/forms/Select';
import { useVehicles } from '../../../services/directory.service';

function hintFor({ data, error }, choices) {
  if (!data) return error?.message ?? 'Loading vehicles…';
  return choices.length > 0
    ? 'You need one to start a task.'
    : 'There are no vehicles yet. Ask your admin to add one.';
}

export default function VehiclePicker({ value, onChange }) {
  const vehicles = useVehicles();
  const choices = (vehicles.data ?? []).filter((vehicle) => vehicle.active);
  return (
    <Select
      label="Vehicle"
      icon="car-outline"
      placeholder="No vehicle"
      options={choices.map((vehicle) => ({ value: vehicle.id, label: vehicleName(vehicle) }))}
      value={choices.some(({ id }) => id === value) ? value : null}
      onChange={onChange}
      hint={hintFor(vehicles, choices)}
    />
  );
}
