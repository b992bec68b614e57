import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isActive, isOpen } from '../../../../domain/tasks/statuses';
import Dialog from '../../../components/overlays/Dialog';
import TaskMap from '../../../components/places/TaskMap';
import useHolderName from '../../../components/tasks/useHolderName';
import { initialsOf } from '../../../components/ui/Avatar';
import Button from '../../../components/ui/Button';
import { space, statusLooks } from '../../../constants/theme';
import { useHasRoads, useRoad } from '../../../services/directions.service';
import { useLocation } from '../../../stores/location';
import { useDriverPlace } from '../../tracking/board/useLive';
import Turns from './Turns';

function AskToSend({ title, onAgree }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        compact
        variant="link"
        icon="trail-sign-outline"
        title={title}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        icon="location-outline"
        title="Send your position once?"
        message="You are not sharing your location. Your firm’s server needs it to find the road. It is not stored, and dispatchers do not see it."
        confirm={{ title: 'Send', onPress: onAgree }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

/** A task's map, with the road to it from its driver and that road's turns. */
export default function Directions({ task, showMap, dispatching, readOnly }) {
  const driving = !dispatching && !readOnly && isOpen(task);
  const ownPlace = useLocation(({ position }) => (driving ? position : null));
  const onShift = useLocation((location) => location.onShift);
  const boardPlace = useDriverPlace(dispatching && !readOnly && isActive(task) ? task.assigneeId : null);
  // Off shift, only a position that the driver has agreed to leaves the device.
  const [agreedPlace, setAgreedPlace] = useState(null);
  const from = driving ? (onShift ? ownPlace : agreedPlace) : boardPlace;
  const hasRoads = useHasRoads(ownPlace ?? boardPlace, task);
  const { road, ...request } = useRoad(from, task);

  const { color } = statusLooks[task.status];
  const holder = useHolderName(task);
  const way = useMemo(() => {
    if (!road) return null;
    const initials = driving ? 'You' : initialsOf(holder);
    return { road, driver: { id: 'driver', lat: from.lat, lng: from.lng, color, initials } };
  }, [road, from, color, driving, holder]);

  if (!showMap && !hasRoads) return null;
  const pin = { id: task.id, lat: task.lat, lng: task.lng, color, label: task.address };
  return (
    <View style={styles.directions}>
      {showMap && <TaskMap pins={[pin]} way={way} height={hasRoads ? 240 : 160} />}
      {hasRoads && from && <Turns road={road} approximate={task.approximate} {...request} />}
      {hasRoads && driving && from !== ownPlace && (
        <AskToSend
          title={from ? 'Update the road' : 'Show the road from here'}
          onAgree={() => setAgreedPlace(ownPlace)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  directions: { gap: space.xs },
});
