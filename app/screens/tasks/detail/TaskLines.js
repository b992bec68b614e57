import Card from '../../../components/ui/Card';
import Checkbox from '../../../components/forms/Checkbox';
import Icon from '../../../components/ui/Icon';
import Section from '../../../components/ui/Section';
import { stepProgress } from '../../../components/tasks/formatting';
import { momentWords } from '../../../components/ui/words';
import PendingMark from '../../../components/tasks/PendingMark';
import Text from '../../../components/ui/Text';
import { colors } from '../../../constants/theme';
import Line, { isQueued } from './Line';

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
