import Screen from '../../components/frame/Screen';
import EmptyState from '../../components/ui/EmptyState';
import QueryState from '../../components/ui/QueryState';
import { useForms } from '../../services/directory.service';
import FormBuilder from './FormBuilder';

export default function FormEditor({ route }) {
  const { formId } = route.params ?? {};
  const forms = useForms();
  const form = forms.data?.find(({ id }) => id === formId);
  const title = formId ? 'Edit form' : 'New form';
  if (form || !formId) return <FormBuilder key={formId} title={title} opened={form} />;
  return (
    <Screen title={title}>
      <QueryState query={forms}>
        <EmptyState icon="clipboard-outline" title="Form not found" hint="Check the link." />
      </QueryState>
    </Screen>
  );
}
