import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';
import fileTypes from './src/device/file-types.json';

const APP_ID = 'app.hayashirota';
const NAME = { en: 'Hayashi Rota', ja: 'お囃子当番' };
const COLOR = { indigo: '#1F2A56', paper: '#F7F1E3', amber: '#F4B942', night: '#10152E' };

const OWN_FILES = [
  { ...fileTypes.table, description: 'Hayashi Rota table' },
  { ...fileTypes.transfer, description: 'Hayashi Rota data' },
];

/** Android's chat and mail apps hand our files over under a general type, often with no name. */
const OPENED_MIME_TYPES = [
  ...OWN_FILES.map(({ mimeType }) => mimeType),
  'application/octet-stream',
  'application/json',
];

/** What Expo's template and libraries ask for. A development build needs the network for Metro. */
const UNWANTED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  ...(process.env.APP_VARIANT === 'development' ? [] : ['INTERNET']),
];

const namedAs = (name: string) => ({
  ios: { CFBundleDisplayName: name },
  android: { app_name: name },
});

const config: ExpoConfig = {
  name: NAME.en,
  slug: 'hayashi-rota',
  version: packageJson.version,
  scheme: 'hayashirota',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: namedAs(NAME.en), ja: namedAs(NAME.ja) },
  updates: { enabled: false },

  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      RCTAsyncStorageExcludeFromBackup: true,
      // The app is given a copy of a tapped file, and removes it once read.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: OWN_FILES.map(({ uti, description }) => ({
        CFBundleTypeName: description,
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Owner',
        LSItemContentTypes: [uti],
      })),
      UTExportedTypeDeclarations: OWN_FILES.map(({ uti, description, extension, mimeType }) => ({
        UTTypeIdentifier: uti,
        UTTypeDescription: description,
        // As JSON or text, a tap would open the system's preview and not the app.
        UTTypeConformsTo: ['public.data'],
        UTTypeTagSpecification: {
          'public.filename-extension': [extension],
          'public.mime-type': [mimeType],
        },
      })),
    },
  },

  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: UNWANTED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: COLOR.indigo,
    },
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT', 'BROWSABLE'],
        data: [
          { scheme: 'content' },
          { scheme: 'file' },
          ...OPENED_MIME_TYPES.map((mimeType) => ({ mimeType })),
        ],
      },
    ],
  },

  plugins: [
    ['expo-router', { sitemap: false }],
    // Built with Xcode 27 or later, an app without scenes is stopped as it starts.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-localization',
    ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: OPENED_MIME_TYPES } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: COLOR.paper,
        dark: { image: './assets/splash.png', backgroundColor: COLOR.night },
      },
    ],
    // Replace holds the old data and the new at once, and either can be as large as a file.
    ['./plugins/with-storage-size', { megabytes: 256 }],
    './plugins/with-no-device-transfer',
    './plugins/with-no-stale-file',
    ['./plugins/with-accent-color', { light: COLOR.indigo, dark: COLOR.amber }],
  ],
};

export default config;
