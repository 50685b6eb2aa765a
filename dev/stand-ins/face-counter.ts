import type { FaceCounter } from '@/services/face-counter';

import { useStandInChoices } from './choices';

/** Expo Go lacks the native detector. The server's own check still looks at the photo. */
export const fakeFaceCounter: FaceCounter = {
  count: async () => useStandInChoices.getState().faceCount,
};
