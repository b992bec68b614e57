import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { messageSchema } from '../../../domain/messages/schemas';
import FormField from '../../components/forms/FormField';
import FormSheet from '../../components/forms/FormSheet';
import Select from '../../components/forms/Select';
import { countWords } from '../../components/ui/words';
import { useGroups } from '../../services/directory.service';
import { useBroadcast } from '../../services/messages.service';
import { showToast } from '../../stores/toasts';

const resolver = zodResolver(messageSchema.pick({ text: true }).loose());

export default function BroadcastSheet({ onClose }) {
  const groups = useGroups().data ?? [];
  const broadcast = useBroadcast();
  const form = useForm({ resolver, defaultValues: { groupId: null, text: '' } });

  async function send({ groupId, text }) {
    const { driverIds } = await broadcast({ text, ...(groupId ? { groupId } : { onShift: true }) });
    if (driverIds.length === 0) {
      const cause = groupId ? 'This group has no active drivers' : 'Nobody is on shift';
      return form.setError('groupId', { message: `${cause}, so nothing was sent.` });
    }
    showToast(`Sent to ${countWords(driverIds.length, 'driver')}.`, { tone: 'success' });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title="Message several drivers"
      submitTitle="Send"
      onSubmit={send}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="groupId"
        as={Select}
        label="To"
        icon="people-outline"
        placeholder="Everyone on shift"
        options={groups.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <FormField
        control={form.control}
        name="text"
        label="Message"
        hint="Each driver gets it in their own thread, and answers there."
        multiline
      />
    </FormSheet>
  );
}
