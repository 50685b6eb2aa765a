// Only the production entry imports this file, as ML Kit throws where its native module is missing.
import { RNMLKitFaceDetector } from '@infinitered/react-native-mlkit-face-detection';

import type { FaceCounter } from './face-counter';

export const mlkitFaceCounter: FaceCounter = {
  async count(photoUri) {
    const detector = new RNMLKitFaceDetector({ performanceMode: 'accurate' }, true);
    await detector.initialize();
    // An error gives `undefined`, which is not zero faces.
    return (await detector.detectFaces(photoUri))?.faces.length ?? null;
  },
};
