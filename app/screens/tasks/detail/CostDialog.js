import { useForm } from 'react-hook-form';
import { sentencesByField } from '../../../../domain/errors';
import { amountText } from '../../../../domain/money';
import { otherCosts } from '../../../../domain/tasks/lateRecords';
import { driverCostSchema } from '../../../../domain/tasks/schemas';
import Dialog from '../../../components/overlays/Dialog';
import { submitting } from '../../../components/forms/FormField';
import Notice from '../../../components/ui/Notice';
import CostFields, { readCost } from '../../../components/tasks/CostFields';
import resolverOf from '../../../components/forms/resolverOf';
import useDiscardGuard from '../../../components/forms/useDiscardGuard';
import { useRememberCurrency, useUsualCurrency } from '../../../services/currency.service';

const resolver = resolverOf((values) => {
  const cost = readCost(values);
  const { data, error } = driverCostSchema.safeParse(cost);
  const { label, currency } = sentencesByField(error?.issues ?? []);
  return { data, errors: { label, currency, amount: cost.error } };
});

/** One cost of a task, starting from what `cost` has. `onSave({label, amountMinor, currency})` may throw a refusal. */
export default function CostDialog({ task, cost = {}, onSave, onClose, children, ...dialog }) {
  const usualCurrency = useUsualCurrency();
  const rememberCurrency = useRememberCurrency();
  const taskCurrency = otherCosts(task, cost)[0]?.currency;
  const form = useForm({
    resolver,
    values: {
      label: cost.label ?? '',
      amount: cost.currency ? amountText(cost.amountMinor, cost.currency) : '',
      currency: taskCurrency ?? cost.currency ?? usualCurrency,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const { close, discardDialog } = useDiscardGuard(isDirty, onClose);

  const submit = submitting(form, async (typed) => {
    await onSave(typed);
    rememberCurrency(typed.currency);
    onClose();
  });

  return (
    <Dialog
      holdsInput
      icon="receipt-outline"
      confirm={{ title: 'Save cost', loading: isSubmitting, onPress: submit }}
      onClose={close}
      {...dialog}
    >
      <CostFields control={form.control} currencyFixed={Boolean(taskCurrency)} />
      <Notice tone="danger" message={errors.root?.message} />
      {children}
      {discardDialog}
    </Dialog>
  );
}
