import type { ExpoConfig } from 'expo/config';

import englishTexts from './assets/locales/en.json';
import { version } from './package.json';

const NAVY = '#1C2A4E';
const MAX_SHARED_FILE_COUNT = 20;

const { NSCameraUsageDescription: cameraPermission } = englishTexts.ios;
// Never prompted for: the system picker needs no permission. App Store validation requires the text.
const { NSPhotoLibraryUsageDescription: photosPermission } = englishTexts.ios;

/** What the server stores of a home, and only when its owner shares it. */
const SHARED_HOME_DATA_TYPES = ['Name', 'OtherFinancialInfo', 'PhotosorVideos', 'OtherUserContent'];

/** Apple's reason codes for the APIs that React Native, file storage and the share extension use. */
const API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

// Xcode sets CONFIGURATION when expo-constants evaluates this file during a build.
if (process.env.CONFIGURATION === 'Release' && !process.env.EXPO_PUBLIC_SERVER_URL) {
  throw new Error('A Release build requires EXPO_PUBLIC_SERVER_URL, the sharing server address');
}

const config: ExpoConfig = {
  name: 'Stomme',
  slug: 'stomme',
  scheme: 'stomme',
  version,
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', sv: './assets/locales/sv.json' },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: 'se.stomme.app',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: SHARED_HOME_DATA_TYPES.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: NAVY },
    ],
    ['expo-localization', { supportedLocales: { ios: ['en', 'sv'] } }],
    [
      'expo-camera',
      { cameraPermission, microphonePermission: false, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-cloud-storage', { iCloudContainerEnvironment: 'Production' }],
    [
      'expo-share-intent',
      {
        disableAndroid: true,
        // The extension's Xcode target takes this name, which must differ from the app's.
        iosShareExtensionName: 'Spara i Stomme',
        iosActivationRules: {
          NSExtensionActivationSupportsFileWithMaxCount: MAX_SHARED_FILE_COUNT,
          NSExtensionActivationSupportsImageWithMaxCount: MAX_SHARED_FILE_COUNT,
        },
      },
    ],
  ],
};

export default config;
