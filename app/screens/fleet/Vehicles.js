import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { vehicleSchema } from '../../../domain/fleet/schemas';
import DecimalField from '../../components/forms/DecimalField';
import FormField, { submitting } from '../../components/forms/FormField';
import FormSheet from '../../components/forms/FormSheet';
import IconDisc from '../../components/ui/IconDisc';
import Pill from '../../components/ui/Pill';
import SwitchRow from '../../components/forms/SwitchRow';
import { useChanges } from '../../components/forms/useChanges';
import { colors } from '../../constants/theme';
import { useAdmin } from '../../services/admin.service';
import { useVehicles } from '../../services/directory.service';
import Register from '../../components/accounts/Register';

function VehicleSheet({ item: vehicle, autoFocus, onClose }) {
  const admin = useAdmin();
  const { registration = '', label = '', capacity = null, active = true } = vehicle ?? {};
  const defaultValues = { registration, label, capacity, active };
  const form = useForm({ resolver: zodResolver(vehicleSchema), defaultValues });
  const changesIn = useChanges(vehicle ? defaultValues : {});
  const { control } = form;
  const save = (values) => admin.saveVehicle(vehicle?.id, changesIn(values)).then(onClose);
  return (
    <FormSheet form={form} title={vehicle ? 'Edit vehicle' : 'New vehicle'} onSubmit={save} onClose={onClose}>
      <FormField
        control={control}
        name="registration"
        label="Registration"
        icon="card-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={autoFocus}
      />
      <FormField
        control={control}
        name="label"
        label="Label"
        icon="car-outline"
        hint="What drivers call it, such as “Blue van”."
        onSubmitEditing={submitting(form, save)}
      />
      <FormField
        control={control}
        name="capacity"
        as={DecimalField}
        label="Capacity (optional)"
        icon="cube-outline"
        hint="In the unit of your tasks’ loads, such as crates or kilograms."
        onSubmitEditing={submitting(form, save)}
      />
      {vehicle && (
        <FormField
          control={control}
          name="active"
          as={SwitchRow}
          label="Active"
          hint="Drivers can pick only active vehicles."
        />
      )}
    </FormSheet>
  );
}

const describe = ({ registration, label, capacity = null, active }) => ({
  leading: <IconDisc name="car-outline" size={40} color={active ? colors.accent : colors.label} />,
  title: registration,
  detail: [label, capacity !== null && `Capacity ${capacity}`].filter(Boolean).join(' · '),
  trailing: !active && <Pill label="Inactive" />,
});

export default function Vehicles() {
  return (
    <Register
      query={useVehicles()}
      describe={describe}
      empty={{
        icon: 'car-outline',
        title: 'No vehicles yet',
        hint: 'A driver has to pick a vehicle before starting a task.',
      }}
      addTitle="Add a vehicle"
      Editor={VehicleSheet}
    />
  );
}
