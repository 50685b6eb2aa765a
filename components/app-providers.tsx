import Ionicons from '@expo/vector-icons/Ionicons';
import { HindSiliguri_400Regular } from '@expo-google-fonts/hind-siliguri/400Regular';
import { HindSiliguri_700Bold } from '@expo-google-fonts/hind-siliguri/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useAppStart } from '@/hooks/use-app-start';
import { translator } from '@/utils/translator';

import { type Views, ViewsContext } from './handed-views';

type Props = { views: Views; children: ReactNode };

/** Keeps the splash screen up until the fonts and the phone's own data are loaded. */
export function AppProviders({ views, children }: Props): ReactNode {
  const queryClient = useAppStart();
  const [hasFonts, fontError] = useFonts({
    HindSiliguri_400Regular,
    HindSiliguri_700Bold,
    ...Ionicons.font,
  });
  const isReady = queryClient !== null && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <I18nextProvider i18n={translator}>
        <ViewsContext value={views}>{children}</ViewsContext>
      </I18nextProvider>
    </QueryClientProvider>
  );
}
