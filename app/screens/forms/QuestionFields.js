import { useFieldArray } from 'react-hook-form';
import { photoFields } from '../../../domain/forms/answers';
import { ANSWER_KINDS } from '../../../domain/forms/kinds';
import { FORM_LIMITS } from '../../../domain/forms/schemas';
import { MAX_PHOTOS } from '../../../domain/proofs/requirements';
import { FieldError } from '../../components/forms/FieldFrame';
import Chip, { ChipRow } from '../../components/ui/Chip';
import Section from '../../components/ui/Section';
import { useUsualCurrency } from '../../services/currency.service';
import { questionValues } from './formValues';
import QuestionCard from './QuestionCard';

const KINDS = Object.entries(ANSWER_KINDS).map(([kind, { label, icon }]) => ({
  label,
  icon,
  field: { kind },
}));

export default function QuestionFields({ control, error }) {
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'fields' });
  const cash = { kind: 'number', label: 'Cash collected', unit: useUsualCurrency(), min: 0 };
  const offered = [...KINDS, { label: cash.label, icon: 'cash-outline', field: cash }];
  const fits = (field) =>
    fields.length < FORM_LIMITS.fields && photoFields({ fields: [...fields, field] }).length <= MAX_PHOTOS;
  return (
    <>
      {fields.map(({ id, kind }, index) => (
        <QuestionCard
          key={id}
          {...{ control, index, kind }}
          onUp={index > 0 ? () => swap(index, index - 1) : undefined}
          onDown={index < fields.length - 1 ? () => swap(index, index + 1) : undefined}
          onRemove={() => remove(index)}
        />
      ))}
      <Section
        title="Add a question"
        hint={`Up to ${FORM_LIMITS.fields}, of which ${MAX_PHOTOS} photos. The camera asks for the photos first.`}
      >
        <ChipRow label="Add a question">
          {offered.map(({ label, icon, field }) => (
            <Chip
              key={label}
              {...{ label, icon }}
              disabled={!fits(field)}
              onPress={() => append(questionValues(field), { focusName: `fields.${fields.length}.label` })}
            />
          ))}
        </ChipRow>
        <FieldError error={error} />
      </Section>
    </>
  );
}
