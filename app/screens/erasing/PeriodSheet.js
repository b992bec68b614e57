import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { orgChangeSchema } from '../../../domain/accounts/schemas';
import FormField from '../../components/forms/FormField';
import FormSheet from '../../components/forms/FormSheet';
import NumberField from '../../components/forms/NumberField';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import Text from '../../components/ui/Text';
import { countWords } from '../../components/ui/words';
import { useAdmin } from '../../services/admin.service';
import { useCountDue } from '../../services/erasing.service';
import WhatGoes from './WhatGoes';

export default function PeriodSheet({ days: daysBefore, onClose }) {
  const admin = useAdmin();
  const countDue = useCountDue();
  const form = useForm({
    resolver: zodResolver(orgChangeSchema),
    defaultValues: { customerRetentionDays: daysBefore },
  });
  const [asked, setAsked] = useState(null);
  const save = (days) => admin.changeOrg({ customerRetentionDays: days }).then(onClose);

  async function submit({ customerRetentionDays: days }) {
    if (days) setAsked({ days, due: await countDue(days) });
    else await save(null);
  }

  return (
    <FormSheet form={form} title="Automatic erasing" onSubmit={submit} onClose={onClose}>
      <Text variant="secondary">
        A task’s customer is erased this long after the task ended. One that needs action waits until a
        dispatcher has dealt with it.
      </Text>
      <FormField
        control={form.control}
        name="customerRetentionDays"
        as={NumberField}
        label="Days to keep customers"
        icon="timer-outline"
        hint="Leave it empty to keep them for good."
      />
      {asked && (
        <ConfirmDialog
          icon="timer-outline"
          title={`Erase after ${countWords(asked.days, 'day')}?`}
          message={
            asked.due > 0
              ? `${countWords(asked.due, 'older task')} will be erased within the hour. This cannot be undone.`
              : 'No task is that old yet.'
          }
          confirmTitle="Erase automatically"
          onConfirm={() => save(asked.days)}
          onClose={() => setAsked(null)}
        >
          <WhatGoes />
        </ConfirmDialog>
      )}
    </FormSheet>
  );
}
