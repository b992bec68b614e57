import { callNumber } from '../../device/otherApps/otherApps';
import { numberToDial } from '../../device/otherApps/phoneNumber';
import { showToast } from '../../stores/toasts';

/** What a Call button does for a phone number as someone wrote it; null if there is nothing to dial. */
export function diallerFor(phone) {
  const number = numberToDial(phone ?? '');
  if (!number) return null;
  return () =>
    callNumber(number).catch(() => showToast('This device cannot make calls.', { tone: 'danger' }));
}
