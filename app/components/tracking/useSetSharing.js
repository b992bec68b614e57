import { useChangeSettings } from '../../services/me.service';
import { showToast } from '../../stores/toasts';

/** Gives `setSharing(on)`, which takes effect at once, online or not, and says so if it cannot be saved. */
export default function useSetSharing() {
  const change = useChangeSettings();
  return (sharingLocation) =>
    change({ sharingLocation }).catch(({ message }) => showToast(message, { tone: 'danger' }));
}
