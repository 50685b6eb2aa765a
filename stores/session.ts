import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Locale } from '@/domain/locale';
import { phoneStorage } from '@/services/storage';

type Session = {
  /** Kept apart from Firebase's own record, which can wait a minute on a bad network before it answers. */
  userId: string | null;
  locale: Locale;
};

export const useSession = create<Session>()(
  persist((): Session => ({ userId: null, locale: 'bn' }), {
    name: 'session',
    storage: createJSONStorage(() => phoneStorage),
    skipHydration: true,
  }),
);
