import { openDirections } from '../../device/otherApps/otherApps';
import { showToast } from '../../stores/toasts';

export default function showDirections(place) {
  return openDirections(place).catch(() =>
    showToast('No app on this device can show directions.', { tone: 'danger' }),
  );
}
