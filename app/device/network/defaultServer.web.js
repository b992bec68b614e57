import Constants from 'expo-constants';

// The server serves the browser app itself; only Expo's development server lives at another address.
export const defaultServerUrl = (__DEV__ && Constants.expoConfig?.extra?.serverUrl) || window.location.origin;
