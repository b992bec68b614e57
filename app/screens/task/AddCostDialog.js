import { useForm } from 'react-hook-form';
import { sentencesByField } from '../../../domain/errors';
import { driverCostSchema } from '../../../domain/schemas/tasks';
import Dialog from '../../components/Dialog';
import { submitting } from '../../components/FormField';
import Notice from '../../components/Notice';
import CostFields, { readCost } from '../../components/task/CostFields';
import resolverOf from '../../components/task/resolverOf';
import useDiscardGuard from '../../components/useDiscardGuard';
import { useRememberCurrency, useUsualCurrency } from '../../services/currency.service';
import { useTaskActions } from '../../services/taskActions.service';

const resolver = resolverOf((values) => {
  const cost = readCost(values);
  const { data, error } = driverCostSchema.safeParse(cost);
  const { label, currency } = sentencesByField(error?.issues ?? []);
  return { data, errors: { label, currency, amount: cost.error } };
});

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
  const { errors, isDirty, isSubmitting } = form.formState;
  const { close, question } = useDiscardGuard(isDirty, onClose);

  const submit = submitting(form, async (cost) => {
    await addCost(cost);
    rememberCurrency(cost.currency);
    onClose();
  });

  return (
    <Dialog
      holdsInput
      icon="receipt-outline"
      title="Add a cost"
      confirm={{ title: 'Save cost', loading: isSubmitting, onPress: submit }}
      onClose={close}
    >
      <CostFields control={form.control} currencyFixed={Boolean(taskCurrency)} />
      <Notice tone="danger" message={errors.root?.message} />
      {question}
    </Dialog>
  );
}
