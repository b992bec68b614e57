import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { passwordChangeSchema } from '../../../../domain/accounts/schemas';
import FormField from '../../../components/forms/FormField';
import FormSheet from '../../../components/forms/FormSheet';
import NewPasswordField from '../../../components/forms/NewPasswordField';
import { showToast } from '../../../stores/toasts';
import { useChangePassword } from '../../../services/password.service';

export default function PasswordSheet({ onClose }) {
  const changePassword = useChangePassword();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', password: '' },
  });

  async function save(passwords) {
    await changePassword(passwords);
    onClose();
    showToast('Password changed. Your other devices are signed out.', { tone: 'success' });
  }

  return (
    <FormSheet form={form} title="Change password" onSubmit={save} onClose={onClose}>
      <FormField
        control={form.control}
        name="currentPassword"
        label="Current password"
        icon="lock-open-outline"
        secret
        autoComplete="current-password"
      />
      <FormField control={form.control} name="password" as={NewPasswordField} label="New password" />
    </FormSheet>
  );
}
