import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { z } from 'zod';

import type { Firebase } from './firebase';
import { FirebaseContext } from './hooks/use-firebase';
import { Shell } from './shell/shell';
import './styles/index.css';
import { applyTheme } from './theme';
import { createConsoleTranslator } from './translator';

/** With no connection a call must fail and say so, not wait: a silent SOS log would pass for a quiet one. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        // A retry waits until the tab is visible, which would stop the SOS count in a hidden one.
        retry: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Draws the console in the page that the `console` function serves. Both entries call it. */
export function createConsole(firebase: Firebase): void {
  // zod compiles its checks with `new Function`, which the page's security policy forbids.
  z.config({ jitless: true });
  applyTheme(document.documentElement);

  const queryClient = createQueryClient();
  firebase.auth.onAuthStateChanged((user) => {
    if (!user) queryClient.clear();
  });

  createRoot(document.getElementById('console')!).render(
    <FirebaseContext value={firebase}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={createConsoleTranslator()}>
          <Shell />
        </I18nextProvider>
      </QueryClientProvider>
    </FirebaseContext>,
  );
}
