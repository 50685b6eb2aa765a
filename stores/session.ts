import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Locale } from '@/domain/locale';
import { phoneStorage } from '@/services/storage';

type Session = {
  /** Kept apart from Firebase's own record, which can wait a minute on a bad network before it answers. */
  userId: string | null;
  locale: Locale;
  /** Who is partway through sign-up here. Its last step can be put off, so the profile cannot tell. */
  signingUpId: string | null;
};

export const useSession = create<Session>()(
  persist((): Session => ({ userId: null, locale: 'bn', signingUpId: null }), {
    name: 'session',
    storage: createJSONStorage(() => phoneStorage),
    skipHydration: true,
  }),
);
