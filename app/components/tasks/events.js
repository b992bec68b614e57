import { DWELL_MS } from '../../../domain/tracking/arrival';
import { SAMPLE_EVERY_MS } from '../../../domain/tracking/sampler';
import { colors, statusLooks, tones } from '../../constants/theme';
import { momentWords } from '../ui/words';

// A request on a slow connection can take this long without anybody having been offline.
const LATE_AFTER_MS = 30_000;
// An arrival is dated from the start of the dwell that proves it.
const ARRIVAL_LATE_AFTER_MS = LATE_AFTER_MS + DWELL_MS + SAMPLE_EVERY_MS;

const ofStatus = (status) => ({ icon: statusLooks[status].icon, color: statusLooks[status].text });
const plain = (icon, color = colors.secondary) => ({ icon, color });

const EVENTS = {
  created: plain('add-circle-outline'),
  assigned: ofStatus('assigned'),
  offered: ofStatus('offered'),
  accepted: ofStatus('accepted'),
  rejected: ofStatus('rejected'),
  reassigned: plain('swap-horizontal-outline'),
  started: ofStatus('in_progress'),
  arrived: plain('location-outline'),
  completed: ofStatus('completed'),
  failed: ofStatus('failed'),
  expired: ofStatus('expired'),
  edited: plain('create-outline'),
  withdrawn: plain('archive-outline'),
  erased: plain('trash-outline'),
  released: plain('arrow-undo-outline'),
  proof_review: plain('camera-outline', tones.warning.text),
  proof_accepted: plain('camera-outline', tones.success.text),
  proof_set_aside: plain('camera-outline'),
  proof_added: plain('camera-outline'),
  photo_requested: plain('camera-outline', tones.info.text),
  photo_request_withdrawn: plain('camera-outline'),
  record_review: plain('document-text-outline', tones.warning.text),
  record_accepted: plain('document-text-outline', tones.success.text),
  record_set_aside: plain('document-text-outline'),
  cost_corrected: plain('receipt-outline'),
  cost_removed: plain('receipt-outline'),
};

// A newer server may know types that this app does not.
const lookOf = ({ type }) => EVENTS[type] ?? plain('ellipse-outline');

export const eventIcon = (event) => lookOf(event).icon;
export const eventColor = (event) => lookOf(event).color;

/** It happened while the phone was offline, and reached the server later. */
export const arrivedLate = ({ type, at, receivedAt, fromPaper }) =>
  !fromPaper &&
  Date.parse(receivedAt) - Date.parse(at) > (type === 'arrived' ? ARRIVAL_LATE_AFTER_MS : LATE_AFTER_MS);

// An arrival may also have waited for Start, or for the proof.
export const describeLateness = ({ type, receivedAt }) =>
  `${type === 'arrived' ? 'Confirmed' : 'Done offline, received'} ${momentWords(receivedAt)}`;
