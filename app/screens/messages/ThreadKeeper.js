import { useMessages } from '../../services/messages.service';
import { useAccount } from '../../stores/session';

/** Keeps a driver's thread on the device, so that a gate code not yet opened can be read in a dead zone. */
export default function ThreadKeeper() {
  useMessages(useAccount().userId);
  return null;
}
