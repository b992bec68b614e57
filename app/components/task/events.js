import { DWELL_MS } from '../../../domain/tracking/arrival';
import { SAMPLE_EVERY_MS } from '../../../domain/tracking/sampler';
import { colors, statusLooks, tones } from '../../constants/theme';
import { momentWords } from '../words';

// A request on a slow connection can take this long without anybody having been offline.
const LATE_AFTER_MS = 30_000;
// An arrival is dated from the start of the dwell that proves it.
const ARRIVAL_LATE_AFTER_MS = LATE_AFTER_MS + DWELL_MS + SAMPLE_EVERY_MS;

const ofStatus = (label, status) => ({
  label,
  icon: statusLooks[status].icon,
  color: statusLooks[status].text,
});
const plain = (label, icon, color = colors.secondary) => ({ label, icon, color });

const EVENTS = {
  created: plain('Created', 'add-circle-outline'),
  assigned: ofStatus('Assigned', 'assigned'),
  offered: ofStatus('Offered', 'offered'),
  accepted: ofStatus('Accepted', 'accepted'),
  rejected: ofStatus('Rejected', 'rejected'),
  reassigned: plain('Reassigned', 'swap-horizontal-outline'),
  started: ofStatus('Started', 'in_progress'),
  arrived: plain('Arrived', 'location-outline'),
  completed: ofStatus('Completed', 'completed'),
  failed: ofStatus('Failed', 'failed'),
  expired: ofStatus('Expired', 'expired'),
  edited: plain('Edited', 'create-outline'),
  withdrawn: plain('Withdrawn', 'archive-outline'),
  released: plain('Returned to the dispatcher', 'arrow-undo-outline'),
  proof_review: plain('Proof received for review', 'camera-outline', tones.warning.text),
  proof_accepted: plain('Proof accepted', 'camera-outline', tones.success.text),
  proof_set_aside: plain('Proof set aside', 'camera-outline'),
  proof_added: plain('Added to the proof', 'camera-outline'),
};

// A newer server may know types that this app does not.
const lookOf = ({ type }) =>
  EVENTS[type] ?? plain(type[0].toUpperCase() + type.slice(1).replaceAll('_', ' '), 'ellipse-outline');

export const describeEvent = (event) => lookOf(event).label;
export const eventIcon = (event) => lookOf(event).icon;
export const eventColor = (event) => lookOf(event).color;

/** It happened while the phone was offline, and reached the server later. */
export const arrivedLate = ({ type, at, receivedAt }) =>
  Date.parse(receivedAt) - Date.parse(at) > (type === 'arrived' ? ARRIVAL_LATE_AFTER_MS : LATE_AFTER_MS);

export const describeLateness = ({ receivedAt }) => `Done offline, received ${momentWords(receivedAt)}`;
