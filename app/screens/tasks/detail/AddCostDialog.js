import { useForm } from 'react-hook-form';
import { sentencesByField } from '../../../../domain/errors';
import { driverCostSchema } from '../../../../domain/tasks/schemas';
import Dialog from '../../../components/overlays/Dialog';
import { submitting } from '../../../components/forms/FormField';
import Notice from '../../../components/ui/Notice';
import CostFields, { readCost } from '../../../components/tasks/CostFields';
import resolverOf from '../../../components/forms/resolverOf';
import useDiscardGuard from '../../../components/forms/useDiscardGuard';
import { useRememberCurrency, useUsualCurrency } from '../../../services/currency.service';
import { useTaskActions } from '../../../services/taskActions.service';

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
  const { close, discardDialog } = useDiscardGuard(isDirty, onClose);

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
      {discardDialog}
    </Dialog>
  );
}
