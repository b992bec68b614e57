import { StyleSheet } from 'react-native';
import { formatMoney, totalCost } from '../../../../domain/money';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Checkbox from '../../../components/forms/Checkbox';
import Icon from '../../../components/ui/Icon';
import Row from '../../../components/ui/Row';
import Section from '../../../components/ui/Section';
import Stretch from '../../../components/ui/Stretch';
import { stepProgress } from '../../../components/tasks/formatting';
import { momentWords } from '../../../components/ui/words';
import PendingMark from '../../../components/tasks/PendingMark';
import Text from '../../../components/ui/Text';
import { colors, space } from '../../../constants/theme';

function Line({ leading, title, hint, children }) {
  return (
    <Row gap={space.md}>
      {leading}
      <Row wrap style={styles.words}>
        <Stretch least={80}>
          <Text>{title}</Text>
          {hint ? <Text variant="caption">{hint}</Text> : null}
        </Stretch>
        {children}
      </Row>
    </Row>
  );
}

const isQueued = (task, test) => Boolean(task.pendingActions?.some(({ payload }) => test(payload)));

function Step({ task, step, number, onTick }) {
  const title = `${number}. ${step.text}`;
  const hint = step.doneAt && `Done at ${momentWords(step.doneAt)}`;
  if (onTick) {
    const trailing = isQueued(task, ({ stepId }) => stepId === step.id) && <PendingMark />;
    return (
      <Checkbox
        label={title}
        hint={hint}
        value={step.done}
        onChange={(done) => onTick(step, done)}
        trailing={trailing}
      />
    );
  }
  const mark = step.done ? (
    <Icon name="checkmark-circle" size={24} color={colors.success} label="Done" />
  ) : (
    <Icon name="ellipse-outline" size={24} color={colors.label} label="Not done" />
  );
  return <Line leading={mark} title={title} hint={hint} />;
}

/** Without `onTick(step, done)` the steps are only shown. */
export function Steps({ task, onTick, hint }) {
  if (task.steps.length === 0) return null;
  return (
    <Section title="Steps" hint={hint} trailing={<Text variant="secondary">{stepProgress(task)}</Text>}>
      <Card flush={Boolean(onTick)}>
        {task.steps.map((step, index) => (
          <Step key={step.id} task={task} step={step} number={index + 1} onTick={onTick} />
        ))}
      </Card>
    </Section>
  );
}

export function Stock({ task }) {
  if (task.stock.length === 0) return null;
  return (
    <Section title="Stock">
      <Card>
        {task.stock.map(({ id, sku, description, expectedQty, deliveredQty }) => (
          <Line key={id} title={description || sku} hint={description && sku}>
            {deliveredQty == null ? (
              <Text variant="strong">× {expectedQty}</Text>
            ) : (
              <Text variant="strong" color={deliveredQty !== expectedQty && colors.accent}>
                {deliveredQty} of {expectedQty} delivered
              </Text>
            )}
          </Line>
        ))}
      </Card>
    </Section>
  );
}

export function Costs({ task, onAdd }) {
  const { costs } = task;
  if (costs.length === 0 && !onAdd) return null;
  const add = onAdd && <Button variant="secondary" compact icon="add" title="Add cost" onPress={onAdd} />;
  return (
    <Section
      title="Costs"
      hint={costs.length === 0 && 'Record a toll, parking or other cost.'}
      trailing={add}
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
            <Line key={cost.id} title={cost.label} hint={cost.addedBy && 'Added by the driver'}>
              {isQueued(task, (payload) => payload.cost?.id === cost.id) && <PendingMark />}
              <Text>{formatMoney(cost)}</Text>
            </Line>
          ))}
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
