// The root project's app.json without its production settings and native plugins, for Expo Go and the preview.
import type { ExpoConfig } from 'expo/config';

import { expo } from '../app.json';

const config: ExpoConfig = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  backgroundColor: expo.backgroundColor,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  platforms: ['android', 'ios', 'web'],
};

export default config;
