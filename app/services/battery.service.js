import { useQuery, useQueryClient } from '@tanstack/react-query';
import { mayBeStoppedForPower } from '../device/location/battery';
import { useLocation } from '../stores/location';
import { deviceStorage } from '../sync/core/storage';
import { useInFront } from './appState.service';

const DISMISSED = 'batteryGuideDismissed';
const queryKey = ['battery-guide'];

/** The guide is `needed` while tracking runs, until the setting is changed or the driver calls `dismiss`. */
export function useBatteryGuide() {
  const queryClient = useQueryClient();
  const tracking = useLocation((location) => location.inBackground);
  const { data } = useQuery({
    queryKey,
    queryFn: async () => !(await deviceStorage.get(DISMISSED)) && mayBeStoppedForPower(),
    staleTime: 0,
    enabled: useInFront() && tracking,
  });
  function dismiss() {
    queryClient.setQueryData(queryKey, false);
    // If the disk is full, the guide shows once more.
    deviceStorage.set(DISMISSED, true).catch(() => {});
  }
  return { needed: tracking && data, dismiss };
}
