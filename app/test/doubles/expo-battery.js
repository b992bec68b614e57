import { Platform } from 'react-native';

/** Whether Android's battery optimisation applies to the app. iOS has none. */
export const power = {};
export const resetDouble = () => Object.assign(power, { optimised: false });
resetDouble();

export const getBatteryLevelAsync = async () => 0.81;
export const isBatteryOptimizationEnabledAsync = async () => Platform.OS === 'android' && power.optimised;
