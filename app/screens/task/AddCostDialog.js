import { useForm } from 'react-hook-form';
import { sentencesByField } from '../../../domain/errors';
import { driverCostSchema } from '../../../domain/schemas/tasks';
import Dialog from '../../components/Dialog';
import { submitting } from '../../components/FormField';
import Notice from '../../components/Notice';
import CostFields, { readCost } from '../../components/task/CostFields';
import { useRememberCurrency, useUsualCurrency } from '../../services/currency.service';
import { useTaskActions } from '../../services/taskActions.service';

function resolver(values) {
  const cost = readCost(values);
  const { data, error } = driverCostSchema.safeParse(cost);
  if (data) return { values: data, errors: {} };
  const { label, currency } = sentencesByField(error.issues);
  const sentences = Object.entries({ label, currency, amount: cost.error }).filter(([, message]) => message);
  return { values: {}, errors: Object.fromEntries(sentences.map(([name, message]) => [name, { message }])) };
}

export default function AddCostDialog({ task, onClose }) {
  const { addCost } = useTaskActions(task);
  const usualCurrency = useUsualCurrency();
  const rememberCurrency = useRememberCurrency();
  const taskCurrency = task.costs[0]?.currency;
  const form = useForm({
    resolver,
    values: { label: '', amount: '', currency: taskCurrency ?? usualCurrency },
    resetOptions: { keepDirtyValues: true },
  });
  const { errors, isSubmitting } = form.formState;

  const submit = submitting(form, async (cost) => {
    await addCost(cost);
    rememberCurrency(cost.currency);
    onClose();
  });

  return (
    <Dialog
      icon="receipt-outline"
      title="Add a cost"
      confirm={{ title: 'Save cost', loading: isSubmitting, onPress: submit }}
      onClose={onClose}
    >
      <CostFields control={form.control} currencyFixed={Boolean(taskCurrency)} />
      <Notice tone="danger" message={errors.root?.message} />
    </Dialog>
  );
}
