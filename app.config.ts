// The production build: app.json plus one deployment's settings, which .env.example lists.
import type { ConfigContext } from 'expo/config';

function setting(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`The build setting ${name} is missing. See .env.example.`);
  return value;
}

export default function productionConfig({ config }: ConfigContext): ConfigContext['config'] {
  setting('EXPO_PUBLIC_FIREBASE_API_KEY');
  setting('EXPO_PUBLIC_FIREBASE_PROJECT_ID');
  setting('EXPO_PUBLIC_SUPPORT_PHONE');

  return {
    ...config,
    android: { ...config.android, googleServicesFile: setting('GOOGLE_SERVICES_JSON') },
    ios: { ...config.ios, googleServicesFile: setting('GOOGLE_SERVICE_INFO_PLIST') },
    plugins: [
      ...(config.plugins ?? []),
      ['react-native-maps', { androidGoogleMapsApiKey: setting('GOOGLE_MAPS_ANDROID_KEY') }],
      // ML Kit's static pods share Google's libraries through CocoaPods, which Swift packages cannot join.
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-firebase/crashlytics',
    ],
  };
}
