import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

import { FIREBASE_FILES, hasFirebase } from './firebaseFiles';
import { version } from './package.json';

/** The build-time settings that `index.ts` reads. */
export interface ReleaseSettings {
  apiUrl: string;
  hasFirebase: boolean;
}

const APP_ID = 'com.tarhab.app';
const BRAND_COLOR = '#293856';

const SYSTEM_TEXTS = {
  en: {
    name: 'Tarhab',
    camera: 'Tarhab uses the camera to scan guests’ ticket QR codes and to photograph receipts.',
    photos: 'Tarhab uses the photos you choose as receipts, logos and event covers.',
  },
  ar: {
    name: 'ترحاب',
    camera: 'يستخدم ترحاب الكاميرا لمسح رموز QR في تذاكر الضيوف ولتصوير الإيصالات.',
    photos: 'يستخدم ترحاب الصور التي تختارها للإيصالات والشعارات وأغلفة الفعاليات.',
  },
};

const FIREBASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

function readApiUrl(): string {
  const apiUrl = process.env.API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(
      `A release build needs API_URL to be an https:// URL, got ${JSON.stringify(apiUrl)}. ` +
        'For development, run `npm run dev`.',
    );
  }
  return apiUrl.replace(/\/+$/, '');
}

function createLocale({ name, camera, photos }: typeof SYSTEM_TEXTS.en) {
  return {
    android: { app_name: name },
    ios: {
      CFBundleDisplayName: name,
      NSCameraUsageDescription: camera,
      NSPhotoLibraryUsageDescription: photos,
    },
  };
}

/** expo-image-picker refuses to open the camera on Android 9 and older without this permission. */
function withLegacyStoragePermission(config: ExpoConfig): ExpoConfig {
  const name = 'android.permission.WRITE_EXTERNAL_STORAGE';
  const attributes = {
    'android:name': name,
    'android:maxSdkVersion': '28',
    'tools:replace': 'android:maxSdkVersion',
  };
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== name,
    );
    manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
    return manifestConfig;
  });
}

export default function createConfig(): ExpoConfig {
  const { name, camera, photos } = SYSTEM_TEXTS.en;
  return withLegacyStoragePermission({
    name,
    slug: 'tarhab',
    version,
    scheme: APP_ID,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { en: createLocale(SYSTEM_TEXTS.en), ar: createLocale(SYSTEM_TEXTS.ar) },
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      googleServicesFile: hasFirebase ? FIREBASE_FILES.ios : undefined,
    },
    android: {
      package: APP_ID,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
      // A cloud backup would copy cached guest lists off the phone.
      allowBackup: false,
      // Libraries and Expo's template declare these, but the app does not use them.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      googleServicesFile: hasFirebase ? FIREBASE_FILES.android : undefined,
    },
    plugins: [
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      [
        'expo-camera',
        { cameraPermission: camera, microphonePermission: false, recordAudioAndroid: false },
      ],
      [
        'expo-image-picker',
        { cameraPermission: camera, photosPermission: photos, microphonePermission: false },
      ],
      // `supportsRTL` stays unset: on iOS it resets the user's choice to the device language.
      ['expo-localization', { supportedLocales: Object.keys(SYSTEM_TEXTS) }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
      ],
      ...(hasFirebase ? FIREBASE_PLUGINS : []),
    ],
    extra: { apiUrl: readApiUrl(), hasFirebase } satisfies ReleaseSettings,
  });
}
