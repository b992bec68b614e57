import { Linking } from 'react-native';
import { useBatteryGuide } from '../../services/battery.service';
import Notice from '../ui/Notice';

/** Leads a driver on shift, once, to the setting that keeps Android from ending tracking. */
export default function BatteryGuide() {
  const { needed, dismiss } = useBatteryGuide();
  if (!needed) return null;
  return (
    <Notice
      icon="battery-half-outline"
      title="Keep sharing with the screen off"
      message="Android may stop this app to save power. In its settings, choose Battery, then Unrestricted."
      action={{ title: 'Open app settings', onPress: () => Linking.openSettings() }}
      onDismiss={dismiss}
    />
  );
}
