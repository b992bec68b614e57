import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import { ROOT } from '../scripts/run.js';

test('the phone builds ask for exactly the permissions that the app uses', () => {
  const json = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(ROOT, 'app'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { android, ios } = JSON.parse(json)._internal.modResults;

  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(asked.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);

  const explained = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(explained.sort(), [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['location', 'processing']);
  assert.deepEqual(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);
  const scenes = ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations;
  assert.equal(
    scenes.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName,
    'EXExpoAppSceneDelegate',
  );
  assert.deepEqual(ios.entitlements, {});
});
