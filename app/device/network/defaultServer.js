import Constants from 'expo-constants';

export const defaultServerUrl = Constants.expoConfig?.extra?.serverUrl || null;
