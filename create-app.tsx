import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { AppProviders } from '@/components/app-providers';
import type { Views } from '@/components/handed-views';
import { handIn, type Parts } from '@/services/parts';

import { routes } from './routes';

/** The app's root component, built from what an entry point hands in. */
export function createApp(parts: Parts, views: Views): ComponentType {
  handIn(parts);
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    return (
      <AppProviders views={views}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
