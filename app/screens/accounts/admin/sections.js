import Erasing from '../../erasing/Erasing';
import Groups from '../../fleet/Groups';
import Vehicles from '../../fleet/Vehicles';
import FailurePhotos from '../../forms/FailurePhotos';
import Forms from '../../forms/Forms';
import ApiKeys from '../../integrations/ApiKeys';
import Webhooks from '../../integrations/Webhooks';
import LinkSettings from '../../links/LinkSettings';
import MapAdmin from '../../places/MapAdmin';
import ReceiptSettings from '../../proofs/ReceiptSettings';
import General from './General';
import People from './People';

/** Admin opens on the first. One that is `broad` takes a desk's whole width, as a table needs. */
export const SECTIONS = [
  { value: 'people', group: 'Team', label: 'People', icon: 'person-outline', Content: People, broad: true },
  { value: 'groups', group: 'Team', label: 'Groups', icon: 'people-outline', Content: Groups },
  { value: 'vehicles', group: 'Team', label: 'Vehicles', icon: 'car-outline', Content: Vehicles },

  { value: 'forms', group: 'Work', label: 'Forms', icon: 'clipboard-outline', Content: Forms },
  {
    value: 'failures',
    group: 'Work',
    label: 'Failure photos',
    icon: 'camera-outline',
    Content: FailurePhotos,
  },
  { value: 'map', group: 'Work', label: 'Map', icon: 'map-outline', Content: MapAdmin },

  { value: 'general', group: 'Firm', label: 'General', icon: 'business-outline', Content: General },
  { value: 'receipts', group: 'Firm', label: 'Receipts', icon: 'receipt-outline', Content: ReceiptSettings },
  { value: 'links', group: 'Firm', label: 'Customer links', icon: 'link-outline', Content: LinkSettings },
  { value: 'erasing', group: 'Firm', label: 'Erasing', icon: 'trash-outline', Content: Erasing, broad: true },

  { value: 'keys', group: 'Other programs', label: 'API keys', icon: 'key-outline', Content: ApiKeys },
  { value: 'webhooks', group: 'Other programs', label: 'Webhooks', icon: 'flash-outline', Content: Webhooks },
];
