import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { orgChangeSchema } from '../../../domain/accounts/schemas';
import FormField from '../../components/forms/FormField';
import FormSheet from '../../components/forms/FormSheet';
import RemoteImage from '../../components/media/RemoteImage';
import Notice from '../../components/ui/Notice';
import QueryState from '../../components/ui/QueryState';
import Row from '../../components/ui/Row';
import SettingsGroup from '../../components/ui/SettingsGroup';
import SettingsRow from '../../components/ui/SettingsRow';
import Stretch from '../../components/ui/Stretch';
import Text from '../../components/ui/Text';
import { colors, radii, space } from '../../constants/theme';
import { useAdmin, useLogo } from '../../services/admin.service';
import { useOrg } from '../../services/directory.service';

function Letterhead({ org: { name, contactLine, logoKey } }) {
  return (
    <View style={styles.paper}>
      <Row wrap gap={space.md} style={styles.head}>
        {logoKey && (
          <RemoteImage thumb mediaKey={logoKey} label="Your logo" resizeMode="contain" style={styles.logo} />
        )}
        <Stretch>
          <Text variant="section" color={colors.panel}>
            {name}
          </Text>
          {contactLine && (
            <Text variant="caption" color={colors.panel}>
              {contactLine}
            </Text>
          )}
        </Stretch>
      </Row>
    </View>
  );
}

function ContactSheet({ org, onClose }) {
  const admin = useAdmin();
  const form = useForm({
    resolver: zodResolver(orgChangeSchema),
    defaultValues: { contactLine: org.contactLine ?? '' },
  });
  return (
    <FormSheet
      form={form}
      title="Receipts"
      onSubmit={(values) => admin.changeOrg(values).then(onClose)}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="contactLine"
        label="Contact line"
        icon="call-outline"
        hint="How customers reach you: an address, a phone number or an e-mail."
      />
    </FormSheet>
  );
}

export default function ReceiptSettings() {
  const logo = useLogo();
  const [editing, setEditing] = useState(false);
  return (
    <QueryState query={useOrg()}>
      {(org) => (
        <>
          <ScrollView contentContainerStyle={styles.content}>
            <Text variant="secondary">Every receipt begins like this, for earlier deliveries too.</Text>
            <Letterhead org={org} />
            <Notice tone="danger" message={logo.error?.message} />
            <SettingsGroup>
              <SettingsRow
                icon="call-outline"
                label="Contact line"
                hint={org.contactLine ?? 'None yet'}
                onPress={() => setEditing(true)}
              />
              <SettingsRow
                icon="image-outline"
                label={org.logoKey ? 'Change the logo' : 'Add a logo'}
                hint={logo.isSaving ? 'Saving…' : 'A PNG or JPEG that shows well on white'}
                onPress={logo.choose}
              />
              {org.logoKey && (
                <SettingsRow danger icon="trash-outline" label="Remove the logo" onPress={logo.remove} />
              )}
            </SettingsGroup>
          </ScrollView>
          {editing && <ContactSheet org={org} onClose={() => setEditing(false)} />}
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingVertical: space.md, gap: space.lg },
  paper: { padding: space.lg, borderRadius: radii.control, backgroundColor: colors.paper },
  head: { paddingBottom: space.md, borderBottomWidth: 2, borderBottomColor: colors.accent },
  logo: { width: 112, height: 56, backgroundColor: colors.paper },
});
