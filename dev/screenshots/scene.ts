import type { Locale } from '@/domain/locale';
import type { Href } from 'expo-router';
import type { ParseKeys, TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { Cast, LoginName } from '../seed/logins';

export type Stage = {
  /** The test logins, freshly made in an otherwise empty database. */
  cast: Cast;
  locale: Locale;
  t: TFunction;
  page: Page;
  /** Opens a route of the app. */
  open: (href: Href) => Promise<void>;
  /** Taps the control whose label holds these words. */
  tap: (key: ParseKeys) => Promise<void>;
  /** Waits for these words. */
  see: (key: ParseKeys) => Promise<void>;
  goOffline: () => Promise<void>;
};

export type Scene = {
  name: string;
  /** Who is signed in. */
  as: LoginName | null;
  /** Draws a taller screen, to show the whole of a long page. */
  isLong?: boolean;
  /** Makes the data, opens the screen, and resolves once it shows what is to be drawn. */
  play: (stage: Stage) => Promise<void>;
};
