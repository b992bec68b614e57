import { useState } from 'react';
import { formatMoney, totalCost } from '../../../../domain/money';
import { describeCost } from '../../../../domain/tasks/lateRecords';
import { allows } from '../../../../domain/tasks/transitions';
import ConfirmDialog from '../../../components/overlays/ConfirmDialog';
import PendingMark from '../../../components/tasks/PendingMark';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import IconButton from '../../../components/ui/IconButton';
import Row from '../../../components/ui/Row';
import Section from '../../../components/ui/Section';
import Text from '../../../components/ui/Text';
import { useCostCorrections } from '../../../services/costs.service';
import { useTaskActions } from '../../../services/taskActions.service';
import { useAccount } from '../../../stores/session';
import CostDialog from './CostDialog';
import Line, { isQueued } from './Line';

function Correction({ task, cost, onClose }) {
  const { correctCost, removeCost } = useCostCorrections(task);
  const [removing, setRemoving] = useState(false);
  return (
    <CostDialog
      task={task}
      cost={cost}
      title="Correct this cost"
      message="The timeline keeps what it said before."
      onSave={(typed) => correctCost({ ...typed, id: cost.id })}
      onClose={onClose}
    >
      <Button
        compact
        variant="dangerOutline"
        icon="trash-outline"
        title="Remove cost"
        onPress={() => setRemoving(true)}
      />
      {removing && (
        <ConfirmDialog
          icon="trash-outline"
          title="Remove this cost?"
          message={describeCost(cost)}
          confirmTitle="Remove"
          onConfirm={() => removeCost(cost).then(onClose)}
          onClose={() => setRemoving(false)}
        />
      )}
    </CostDialog>
  );
}

export default function Costs({ task, dispatching, readOnly }) {
  const { userId } = useAccount();
  const { addCost } = useTaskActions(task);
  const [adding, setAdding] = useState(false);
  const [correcting, setCorrecting] = useState(null);
  const { costs } = task;
  const mayAdd = !dispatching && !readOnly && allows(task, 'addCost');
  const mayCorrect = ({ addedBy }) => !readOnly && (dispatching ? Boolean(addedBy) : addedBy === userId);
  const author = ({ addedBy, addedByName = 'a driver' }) => (addedBy === userId ? 'you' : addedByName);
  if (costs.length === 0 && !mayAdd && !adding) return null;
  return (
    <Section
      title="Costs"
      hint={costs.length === 0 && 'Record a toll, parking or other cost.'}
      trailing={
        mayAdd && (
          <Button variant="secondary" compact icon="add" title="Add cost" onPress={() => setAdding(true)} />
        )
      }
    >
      {costs.length > 0 && (
        <Card
          footer={
            <Row spread wrap>
              <Text variant="strong">Total</Text>
              <Text variant="strong">{formatMoney(totalCost(costs))}</Text>
            </Row>
          }
        >
          {costs.map((cost) => (
            <Line key={cost.id} title={cost.label} hint={cost.addedBy && `Added by ${author(cost)}`}>
              {isQueued(task, (payload) => payload.cost?.id === cost.id) && <PendingMark />}
              {mayCorrect(cost) && (
                <IconButton
                  icon="create-outline"
                  label={`Correct ${cost.label}`}
                  onPress={() => setCorrecting(cost)}
                />
              )}
              <Text>{formatMoney(cost)}</Text>
            </Line>
          ))}
        </Card>
      )}
      {adding && (
        <CostDialog task={task} title="Add a cost" onSave={addCost} onClose={() => setAdding(false)} />
      )}
      {correcting && <Correction task={task} cost={correcting} onClose={() => setCorrecting(null)} />}
    </Section>
  );
}
