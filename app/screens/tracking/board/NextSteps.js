import { StyleSheet, View } from 'react-native';
import { isAdmin } from '../../../../domain/accounts/access.js';
import EmptyState from '../../../components/ui/EmptyState';
import SettingsGroup from '../../../components/ui/SettingsGroup';
import SettingsRow from '../../../components/ui/SettingsRow';
import Text from '../../../components/ui/Text';
import { space } from '../../../constants/theme';
import { goTo } from '../../../services/navigation.service';
import { useBasemap } from '../../../services/basemap.service';
import { useVehicles } from '../../../services/directory.service';
import { useAccount } from '../../../stores/session';

const newTask = () => goTo('TaskEditor');
const admin = (section) => () => goTo('Admin', { section });

/** The empty board. A new organisation's admin is led through what a first task needs. */
export default function NextSteps({ drivers }) {
  const account = useAccount();
  const vehicles = useVehicles().data;
  const hasStreets = useBasemap()?.streets;
  if (!vehicles) return null;
  if (!isAdmin(account)) {
    return (
      <EmptyState
        icon="file-tray-outline"
        title="No tasks today"
        hint="Overdue tasks and those that need action would show here too."
        action={{ title: 'Create a task', icon: 'add', onPress: newTask }}
      />
    );
  }
  const tick = (done, icon) => (done ? 'checkmark-circle' : icon);
  return (
    <View style={styles.steps}>
      <Text variant="section">No tasks today</Text>
      <SettingsGroup title="Next steps">
        <SettingsRow
          icon={tick(hasStreets, 'map-outline')}
          label="Add a street map"
          hint={hasStreets ? 'Done' : 'One free file gives streets, addresses and road times.'}
          onPress={admin('map')}
        />
        <SettingsRow
          icon={tick(vehicles.length, 'car-outline')}
          label="Add a vehicle"
          hint={vehicles.length ? 'Done' : 'A driver needs one to start a task.'}
          onPress={admin('vehicles')}
        />
        <SettingsRow
          icon={tick(drivers.length, 'person-add-outline')}
          label="Invite a driver"
          hint={drivers.length ? 'Done' : 'You get a link and a QR code to pass on.'}
          onPress={admin('people')}
        />
        <SettingsRow
          icon="add-circle-outline"
          label="Create a task"
          hint="Assign it, or offer it to a group."
          onPress={newTask}
        />
        <SettingsRow
          icon="cloud-upload-outline"
          label="Import orders"
          hint="From a CSV or Excel file."
          onPress={() => goTo('Import')}
        />
      </SettingsGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: space.lg },
});
