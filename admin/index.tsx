// The console's production entry. scripts/server-builds.ts has checked the settings by the time this is bundled.
import { createConsole } from './create-console';
import { createFirebase } from './firebase';

createConsole(
  createFirebase({
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  }),
);
