import { useState } from 'react';
import Screen from '../../components/frame/Screen';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import EmptyState from '../../components/ui/EmptyState';
import LabelledValue from '../../components/ui/LabelledValue';
import QueryState from '../../components/ui/QueryState';
import Text from '../../components/ui/Text';
import { useErasurePreview } from '../../services/erasing.service';
import EraseDialog from './EraseDialog';
import WhatGoes from './WhatGoes';

export default function EraseTask({ route, navigation }) {
  const preview = useErasurePreview({ taskId: route.params.taskId });
  const [confirming, setConfirming] = useState(null);
  const [task] = preview.data?.items ?? [];
  const leave = () => navigation.isFocused() && navigation.goBack();
  const button = task && (
    <Button
      variant="danger"
      icon="trash-outline"
      title="Erase customer"
      onPress={() => setConfirming([task])}
    />
  );
  return (
    <Screen title="Erase customer" footer={button}>
      <QueryState query={preview}>
        {task ? (
          <>
            <Card>
              <LabelledValue icon="cube-outline" label="Task" value={task.title} />
              <LabelledValue icon="person-outline" label="Customer" value={task.customerName} />
              <LabelledValue icon="location-outline" label="Address" value={task.address} />
            </Card>
            <WhatGoes tasks={[task]} />
            <Text variant="secondary">To find their other tasks too, search under Erasing in Admin.</Text>
          </>
        ) : (
          <EmptyState
            icon="trash-outline"
            title="Nothing to erase"
            hint={
              preview.data?.unfinished
                ? 'Finish or withdraw this task first.'
                : 'This task is already erased.'
            }
          />
        )}
      </QueryState>
      {confirming && <EraseDialog tasks={confirming} onErased={leave} onClose={() => setConfirming(null)} />}
    </Screen>
  );
}
