import { ScrollView, StyleSheet } from 'react-native';
import SwitchRow from '../../components/forms/SwitchRow';
import Notice from '../../components/ui/Notice';
import QueryState from '../../components/ui/QueryState';
import SettingsGroup from '../../components/ui/SettingsGroup';
import Text from '../../components/ui/Text';
import { space } from '../../constants/theme';
import { useOrgSetting } from '../../services/admin.service';

export default function LinkSettings() {
  const { org, saving, error, save } = useOrgSetting();
  return (
    <QueryState query={org}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="secondary">
          Share link, on any task, gives its customer a page with the window, the estimated arrival and then
          the proof. The page has the logo and contact line that you set under Receipts.
        </Text>
        <Notice tone="danger" message={error} />
        <SettingsGroup>
          <SwitchRow
            icon="navigate-outline"
            label="Show the van"
            hint="Only while that customer’s task is the driver’s one task in progress, and they share their location. The app tells your drivers."
            value={(saving ?? org.data)?.linksShowVan}
            onChange={(linksShowVan) => save({ linksShowVan })}
          />
        </SettingsGroup>
      </ScrollView>
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingVertical: space.md, gap: space.lg },
});
