import { ScrollView, StyleSheet } from 'react-native';
import FormSelect from '../../components/answers/FormSelect';
import { describeForm } from '../../components/answers/formWords';
import Button from '../../components/ui/Button';
import IconDisc from '../../components/ui/IconDisc';
import ListCard from '../../components/ui/ListCard';
import Pill from '../../components/ui/Pill';
import QueryState from '../../components/ui/QueryState';
import { colors, space } from '../../constants/theme';
import { useOrgSetting } from '../../services/admin.service';
import { useForms } from '../../services/directory.service';
import { goTo } from '../../services/navigation.service';

function FormCard({ form, isDefault }) {
  const { id, name, active } = form;
  return (
    <ListCard
      leading={<IconDisc name="clipboard-outline" size={40} color={active ? colors.accent : colors.label} />}
      title={name}
      detail={describeForm(form)}
      trailing={active ? isDefault && <Pill label="Default" tone="info" /> : <Pill label="Retired" />}
      onPress={() => goTo('FormEditor', { formId: id })}
    />
  );
}

const retiredLast = (one, other) => other.active - one.active;

export default function Forms() {
  const { org, saving, error, save } = useOrgSetting();
  const { defaultFormId } = { ...org.data, ...saving };
  return (
    <QueryState query={useForms()}>
      {(forms) => (
        <ScrollView contentContainerStyle={styles.content}>
          <FormSelect
            label="Default form"
            hint="A new task takes it, unless the dispatcher chooses another."
            value={defaultFormId}
            error={error}
            onChange={(id) => save({ defaultFormId: id })}
          />
          {[...forms].sort(retiredLast).map((form) => (
            <FormCard key={form.id} form={form} isDefault={form.id === defaultFormId} />
          ))}
          <Button icon="add" title="New form" onPress={() => goTo('FormEditor')} />
        </ScrollView>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingVertical: space.md, gap: space.md },
});
