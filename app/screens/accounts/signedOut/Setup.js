import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { setupSchema } from '../../../../domain/accounts/schemas';
import Button from '../../../components/ui/Button';
import EmailField from '../../../components/forms/EmailField';
import FormField, { submitting } from '../../../components/forms/FormField';
import NewPasswordField from '../../../components/forms/NewPasswordField';
import TimeZoneField from '../../../components/forms/TimeZoneField';
import { goTo } from '../../../services/navigation.service';
import { useServerInfo, useSetup } from '../../../services/auth.service';
import AuthFrame from './AuthFrame';
import Submit from './Submit';
import useLinkToken from './useLinkToken';

export default function Setup({ route }) {
  const setupToken = useLinkToken(route);
  const setup = useSetup();
  const done = useServerInfo().data?.setupNeeded === false;
  const form = useForm({
    resolver: zodResolver(setupSchema.omit({ setupToken: true })),
    defaultValues: {
      orgName: '',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      displayName: '',
      email: '',
      password: '',
    },
  });
  const { control } = form;
  const submit = submitting(form, (values) => setup({ ...values, setupToken }));

  if (done) {
    return (
      <AuthFrame
        title="Already set up"
        subtitle="This server has its organisation, so the set-up link no longer works."
      >
        <Button title="Sign in" onPress={() => goTo('SignIn')} />
      </AuthFrame>
    );
  }
  if (!setupToken) {
    return (
      <AuthFrame
        title="This link is incomplete"
        subtitle="Open the whole set-up link that the server printed when it started."
      />
    );
  }
  return (
    <AuthFrame
      title="Set up your organisation"
      subtitle="You will be its admin, and can invite everyone else."
    >
      <FormField
        control={control}
        name="orgName"
        label="Organisation name"
        icon="business-outline"
        autoComplete="organization"
      />
      <FormField control={control} name="timeZone" as={TimeZoneField} />
      <FormField
        control={control}
        name="displayName"
        label="Your name"
        icon="person-outline"
        autoComplete="name"
      />
      <FormField control={control} name="email" as={EmailField} />
      <FormField control={control} name="password" as={NewPasswordField} onSubmitEditing={submit} />
      <Submit form={form} title="Create organisation" onPress={submit} />
    </AuthFrame>
  );
}
