import { dirname, join } from 'node:path';

import type { Face } from '@/domain/selfie';
import { setBackend } from '@tensorflow/tfjs';
import * as faceApi from '@vladmandic/face-api/dist/face-api.node-wasm.js';
import sharp from 'sharp';

/** Below this, the detector's guess does not count as a face at all. */
const MIN_CONFIDENCE = 0.5;

const model = faceApi.nets.ssdMobilenetv1;

/** The weights ship in the package, so nothing is downloaded. */
async function loadModel(): Promise<void> {
  await setBackend('wasm');
  const packageFolder = dirname(require.resolve('@vladmandic/face-api/package.json'));
  await model.loadFromDisk(join(packageFolder, 'model'));
}

export async function findFaces(jpeg: Buffer): Promise<Face[]> {
  if (!model.isLoaded) await loadModel();

  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  const pixels = faceApi.tf.tensor3d(Int32Array.from(data), [
    info.height,
    info.width,
    info.channels,
  ]);
  try {
    const found = await model.locateFaces(pixels, { minConfidence: MIN_CONFIDENCE });
    return found.map((face) => ({ confidence: face.score, widthShare: face.relativeBox.width }));
  } finally {
    pixels.dispose();
  }
}
