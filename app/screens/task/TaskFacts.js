import { distanceKm } from '../../../domain/distance';
import Card from '../../components/Card';
import LabelledValue from '../../components/LabelledValue';
import { formatDistance, formatWindow, PRIORITY_LABELS } from '../../components/task/formatting';
import useHolderName from '../../components/task/useHolderName';
import Text from '../../components/Text';
import { useVehicles } from '../../services/directory.service';
import { useOwnPosition } from '../../services/location.service';

function OwnDistance({ task }) {
  const { position } = useOwnPosition();
  return (
    <Text variant="strong">{formatDistance(position && distanceKm(position, task), task.approximate)}</Text>
  );
}

export default function TaskFacts({ task, dispatching, readOnly }) {
  const holder = useHolderName(task);
  const vehicle = useVehicles().data?.find(({ id }) => id === task.vehicleId);
  return (
    <Card>
      <LabelledValue icon="person-outline" label="Customer" value={task.customerName}>
        {task.customerPhone && (
          <Text variant="secondary" selectable>
            {task.customerPhone}
          </Text>
        )}
      </LabelledValue>
      <LabelledValue
        icon="location-outline"
        label="Address"
        trailing={!dispatching && !readOnly && <OwnDistance task={task} />}
      >
        <Text selectable>{task.address}</Text>
        {task.approximate && <Text variant="caption">The pin is approximate. Go by the address.</Text>}
      </LabelledValue>
      <LabelledValue icon="calendar-outline" label="Time window" value={formatWindow(task)} />
      {task.priority === 'low' && (
        <LabelledValue icon="flag-outline" label="Priority" value={PRIORITY_LABELS.low} />
      )}
      {task.groupId && !task.assigneeId && (
        <LabelledValue icon="people-outline" label="Offered to" value={holder} />
      )}
      {task.assigneeId && dispatching && (
        <LabelledValue icon="id-card-outline" label="Driver" value={holder} />
      )}
      {vehicle && (
        <LabelledValue
          icon="car-outline"
          label="Vehicle"
          value={[vehicle.registration, vehicle.label].filter(Boolean).join(' · ')}
        />
      )}
      <LabelledValue
        icon="camera-outline"
        label="Proof needed"
        value={task.requiresSignature ? 'Photo and signature' : 'Photo'}
      />
    </Card>
  );
}
