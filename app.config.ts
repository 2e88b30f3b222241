import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.sheaf.journal';
const BRAND_COLOR = '#008080';
const DARK_BRAND_COLOR = '#12393A';

/** Declared by the template or by a library, for features that Sheaf doesn't use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from expo-notifications' ShortcutBadger.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function readApiBaseUrl(): string | undefined {
  const url = process.env.GROUP_API_URL;
  if (!url) return undefined;
  if (!URL.canParse(url) || new URL(url).protocol !== 'https:') {
    throw new Error(`Invalid GROUP_API_URL "${url}": expected an https URL`);
  }
  return url;
}

export default function createAppConfig(): ExpoConfig {
  return {
    name: 'Sheaf',
    slug: 'sheaf',
    scheme: 'sheaf',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    icon: './assets/icons/icon.png',
    experiments: { reactCompiler: true },
    extra: { apiBaseUrl: readApiBaseUrl() },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      appleTeamId: process.env.APPLE_TEAM_ID,
      deploymentTarget: '16.4',
      supportsTablet: true,
      infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/icons/adaptive-icon.png',
        monochromeImage: './assets/icons/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: [
      // Mods run in reverse order, so this one follows that of expo-notifications.
      './plugins/withoutPushEntitlement',
      './plugins/withoutAndroidBackup',
      // An app built with Xcode 27 fails at launch without the UIScene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-local-authentication',
        { faceIDPermission: 'Sheaf uses Face ID to unlock your journal and your private prayers.' },
      ],
      ['expo-notifications', { icon: './assets/icons/notification-icon.png', color: BRAND_COLOR }],
      [
        'expo-splash-screen',
        {
          image: './assets/icons/splash-icon.png',
          imageWidth: 160,
          backgroundColor: BRAND_COLOR,
          dark: { backgroundColor: DARK_BRAND_COLOR },
        },
      ],
      ['react-native-device-activity', { appGroup: `group.${APPLICATION_ID}`, copyToTargetFolder: false }],
      'react-native-quick-crypto',
    ],
  };
}
