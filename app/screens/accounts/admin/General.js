import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { orgSchema } from '../../../../domain/accounts/schemas';
import FormField from '../../../components/forms/FormField';
import FormSheet from '../../../components/forms/FormSheet';
import Notice from '../../../components/ui/Notice';
import NumberField from '../../../components/forms/NumberField';
import QueryState from '../../../components/ui/QueryState';
import SettingsGroup from '../../../components/ui/SettingsGroup';
import SettingsRow from '../../../components/ui/SettingsRow';
import TimeZoneField from '../../../components/forms/TimeZoneField';
import { useChanges } from '../../../components/forms/useChanges';
import { countWords } from '../../../components/ui/words';
import { space } from '../../../constants/theme';
import { useAdmin } from '../../../services/admin.service';
import { useOrg } from '../../../services/directory.service';
import DepotSheet from './DepotSheet';

function OrganisationSheet({ org: { name, timeZone, positionRetentionDays }, onClose }) {
  const admin = useAdmin();
  const [defaultValues] = useState({ name, timeZone, positionRetentionDays });
  const form = useForm({ resolver: zodResolver(orgSchema), defaultValues });
  const changesIn = useChanges(defaultValues);
  const { control } = form;
  const days = useWatch({ control, name: 'positionRetentionDays' });
  const shortened =
    days !== defaultValues.positionRetentionDays && days > 0 && days < (positionRetentionDays ?? Infinity);
  return (
    <FormSheet
      form={form}
      title="Organisation"
      onSubmit={(values) => admin.changeOrg(changesIn(values)).then(onClose)}
      onClose={onClose}
    >
      <FormField control={control} name="name" label="Organisation name" icon="business-outline" />
      <FormField control={control} name="timeZone" as={TimeZoneField} />
      <FormField
        control={control}
        name="positionRetentionDays"
        as={NumberField}
        label="Days to keep positions"
        icon="footsteps-outline"
        hint="Leave it empty to keep them for good."
      />
      {shortened && (
        <Notice
          tone="warning"
          message={`Positions older than ${countWords(days, 'day')} will be deleted for good.`}
        />
      )}
    </FormSheet>
  );
}

export default function General() {
  const [editing, setEditing] = useState(null);
  const edit = () => setEditing('organisation');
  const close = () => setEditing(null);
  return (
    <QueryState query={useOrg()}>
      {(org) => (
        <>
          <ScrollView contentContainerStyle={styles.content}>
            <SettingsGroup>
              <SettingsRow icon="business-outline" label="Name" hint={org.name} onPress={edit} />
              <SettingsRow icon="globe-outline" label="Time zone" hint={org.timeZone} onPress={edit} />
              <SettingsRow
                icon="home-outline"
                label="Depot"
                hint={org.depot?.address ?? 'Not set. Rounds start and end here.'}
                onPress={() => setEditing('depot')}
              />
              <SettingsRow
                icon="footsteps-outline"
                label="Position history"
                hint={`Kept for ${org.positionRetentionDays ? countWords(org.positionRetentionDays, 'day') : 'good'}`}
                onPress={edit}
              />
            </SettingsGroup>
          </ScrollView>
          {editing === 'organisation' && <OrganisationSheet org={org} onClose={close} />}
          {editing === 'depot' && <DepotSheet depot={org.depot} onClose={close} />}
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingVertical: space.md },
});
