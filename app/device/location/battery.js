import { getBatteryLevelAsync, isBatteryOptimizationEnabledAsync } from 'expo-battery';

/** The charge in percent, or null where the device does not tell. */
export async function readBatteryPct() {
  const level = await getBatteryLevelAsync().catch(() => -1);
  return level < 0 ? null : Math.round(level * 100);
}

/** Whether Android's battery optimisation applies to this app. False everywhere else. */
export const mayBeStoppedForPower = () => isBatteryOptimizationEnabledAsync();
