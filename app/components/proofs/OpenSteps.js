import { useState } from 'react';
import { colors } from '../../constants/theme';
import Card from '../ui/Card';
import Checkbox from '../forms/Checkbox';
import Section from '../ui/Section';
import useTickStep from '../tasks/useTickStep';

/** The steps that were unticked on reaching the door, to be ticked without leaving the proof. */
export default function OpenSteps({ task }) {
  const tick = useTickStep(task);
  const [doneBefore] = useState(() => task.steps.filter(({ done }) => done).map(({ id }) => id));
  const steps = task.steps.filter(({ id, done }) => !done || !doneBefore.includes(id));
  if (steps.length === 0) return null;
  const left = steps.filter(({ done }) => !done).length;
  return (
    <Section title="Steps" hint={left > 0 ? `${left} not ticked. You can still submit.` : 'All ticked.'}>
      <Card color={left > 0 ? colors.accent : undefined} flush>
        {steps.map((step) => (
          <Checkbox key={step.id} label={step.text} value={step.done} onChange={(done) => tick(step, done)} />
        ))}
      </Card>
    </Section>
  );
}
