const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');
const { version } = require('./package.json');

const {
  SERVER_URL,
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_MAPS_IOS_KEY,
  APP_ID = 'app.driverdispatch',
  BUILD_NUMBER = '1',
} = process.env;

const CAMERA = 'The camera takes the photos that prove a delivery, and scans parcels.';
const LOCATION = 'Your position is shared with your dispatcher while you are on a task and sharing is on.';
// Never asked for, but expo-location links the API, and App Store Connect refuses a build without the words.
const MOTION = 'Motion data can tell driving from standing still while you share your location.';

// expo-task-manager claims background fetch, and expo-notifications remote push. The app uses neither.
function withoutUnusedCapabilities(config) {
  const noFetch = (mod) => ({
    ...mod,
    modResults: { ...mod.modResults, UIBackgroundModes: ['location', 'processing'] },
  });
  const noPush = ({ modResults: { 'aps-environment': _, ...modResults }, ...mod }) => ({
    ...mod,
    modResults,
  });
  return withEntitlementsPlist(withInfoPlist(config, noFetch), noPush);
}

module.exports = {
  name: 'Driver Dispatch',
  slug: 'driver-dispatch',
  version,
  scheme: 'driverdispatch',
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: '#000000',
  ios: { bundleIdentifier: APP_ID, buildNumber: BUILD_NUMBER, supportsTablet: true },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#0B2633' },
    // A backup would carry one phone's unsent work onto another.
    allowBackup: false,
    // expo-task-manager persists its jobs without declaring this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED', 'android.permission.VIBRATE'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
    ],
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: [
    // The first plugin has the last word.
    withoutUnusedCapabilities,
    'expo-background-task',
    // An app built with Xcode 27 starts on iOS 27 only with the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Pick a photo to send in a message.',
        cameraPermission: CAMERA,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#FFC107' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 200, backgroundColor: '#000000' },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY },
    ],
  ],
  extra: {
    serverUrl: SERVER_URL,
    googleMaps: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
  },
};
