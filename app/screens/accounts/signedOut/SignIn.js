import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { signInSchema } from '../../../../domain/accounts/schemas';
import EmailField from '../../../components/forms/EmailField';
import FormField, { submitting } from '../../../components/forms/FormField';
import Text from '../../../components/ui/Text';
import { useSignIn } from '../../../services/auth.service';
import AuthFrame from './AuthFrame';
import Submit from './Submit';

export default function SignIn() {
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email: '', password: '' } });
  const { control } = form;
  const signIn = useSignIn(useWatch({ control, name: 'email' }));
  const submit = submitting(form, signIn);
  return (
    <AuthFrame title="Sign in" subtitle="Use the e-mail address that you were invited with.">
      <FormField
        control={control}
        name="email"
        as={EmailField}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        icon="lock-closed-outline"
        secret
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Submit form={form} title="Sign in" onPress={submit} />
      <Text variant="caption" center>
        Forgot your password? Ask your admin for a new link.
      </Text>
    </AuthFrame>
  );
}
