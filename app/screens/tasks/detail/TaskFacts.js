import { distanceKm } from '../../../../domain/places/distance';
import { vehicleName } from '../../../../domain/fleet/vehicles';
import { describeForm } from '../../../components/answers/formWords';
import Card from '../../../components/ui/Card';
import Icon from '../../../components/ui/Icon';
import LabelledValue from '../../../components/ui/LabelledValue';
import Row from '../../../components/ui/Row';
import { formatDistance, formatWindow } from '../../../components/tasks/formatting';
import useHolderName from '../../../components/tasks/useHolderName';
import Text from '../../../components/ui/Text';
import { colors, space } from '../../../constants/theme';
import { useVehicles } from '../../../services/directory.service';
import { useOwnPosition } from '../../../services/location.service';

function OwnDistance({ task }) {
  const { position } = useOwnPosition();
  return (
    <Row gap={space.xs}>
      <Icon name="navigate-outline" size={16} color={colors.label} label="Distance" />
      <Text variant="strong">{formatDistance(position && distanceKm(position, task), task.approximate)}</Text>
    </Row>
  );
}

export default function TaskFacts({ task, dispatching, readOnly }) {
  const working = !dispatching && !readOnly;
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
        trailing={working && !task.erasedAt && <OwnDistance task={task} />}
      >
        <Text selectable>{task.address}</Text>
        {task.approximate && !task.erasedAt && (
          <Text variant="caption">The pin is approximate. Go by the address.</Text>
        )}
      </LabelledValue>
      <LabelledValue icon="calendar-outline" label="Time window" value={formatWindow(task)}>
        {dispatching && task.serviceMinutes > 0 && (
          <Text variant="caption">{task.serviceMinutes} min at the door</Text>
        )}
      </LabelledValue>
      {task.reference && (
        <LabelledValue icon="pricetag-outline" label="Reference">
          <Text selectable>{task.reference}</Text>
        </LabelledValue>
      )}
      {task.load > 0 && <LabelledValue icon="cube-outline" label="Load" value={String(task.load)} />}
      {task.form && (
        <LabelledValue icon="clipboard-outline" label="Form" value={task.form.name}>
          <Text variant="caption">{describeForm(task.form)}</Text>
        </LabelledValue>
      )}

      {task.groupId && !task.assigneeId && (
        <LabelledValue icon="people-outline" label="Offered to" value={holder} />
      )}
      {task.assigneeId && dispatching && (
        <LabelledValue icon="id-card-outline" label="Driver" value={holder} />
      )}
      {vehicle && !working && (
        <LabelledValue icon="car-outline" label="Vehicle" value={vehicleName(vehicle)} />
      )}
    </Card>
  );
}
