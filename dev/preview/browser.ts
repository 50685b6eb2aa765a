import type { Locale } from '@/domain/locale';
import { parts } from '@/services/parts';
import { useSession } from '@/stores/session';
import { HindSiliguri_700Bold } from '@expo-google-fonts/hind-siliguri/700Bold';
import { browserLocalPersistence, signInWithCustomToken } from 'firebase/auth';

import type { Device } from '../phone';
import { SketchMap } from './sketch-map';
import { SteppedTimePicker } from './stepped-time-picker';

export const device: Device = {
  emulatorHost: window.location.hostname,
  persistence: browserLocalPersistence,
  views: { MapView: SketchMap, TimePicker: SteppedTimePicker },
};

// A phone's system font has the taka sign. A computer's may not, so one family in its stack is lent it.
document.fonts.add(
  new FontFace('BlinkMacSystemFont', `url(${HindSiliguri_700Bold})`, {
    unicodeRange: 'U+0980-09FF',
    weight: '400 800',
  }),
);

declare global {
  interface Window {
    setUpPhone: (phone: { token: string | null; locale: Locale }) => Promise<void>;
  }
}

// The screenshot script calls this to start a scene signed in, and in its language.
window.setUpPhone = async ({ token, locale }) => {
  const credential = token ? await signInWithCustomToken(parts().firebase.auth, token) : null;
  useSession.setState({ locale, userId: credential?.user.uid ?? null });
};
