import { openLocationSettings } from '../../device/location/location';
import { requestLocation } from '../../services/location.service';
import { useLocation } from '../../stores/location';
import Notice from '../ui/Notice';
import BatteryGuide from './BatteryGuide';

const WITHOUT = 'Tasks still work, but distances and tracking are off.';
const IN_BROWSER = 'Allow location in this site’s settings, beside the address bar.';

const BANNERS = {
  unasked: {
    tone: 'info',
    title: 'See how far your tasks are',
    message: 'Your location stays on this device unless you share it during a task.',
  },
  denied: {
    title: 'Location permission is denied',
    message: openLocationSettings ? WITHOUT : `${WITHOUT} ${IN_BROWSER}`,
  },
  off: { title: 'Location is switched off', message: WITHOUT },
  approximate: {
    title: 'Your location is only approximate',
    message: 'Distances are rough, and dispatch cannot follow you. Allow precise location in settings.',
  },
  insecure: {
    title: 'Location needs a secure address',
    message: `${WITHOUT} Ask your admin for the https:// address.`,
  },
};

/** Says what keeps, or may keep, the app from locating the driver, and how to mend it. Nothing when all is well. */
export default function LocationBanner() {
  const state = useLocation((location) => location.state);
  const canAsk = useLocation((location) => location.canAsk);
  if (!BANNERS[state]) return <BatteryGuide />;
  const action = canAsk
    ? { title: 'Allow location', onPress: requestLocation }
    : openLocationSettings && { title: 'Open settings', onPress: () => openLocationSettings(state) };
  return <Notice tone="warning" icon="location-outline" action={action} {...BANNERS[state]} />;
}
