import { dirname, join } from 'node:path';

import { type Face, judgeFaces, type SelfieCheck } from '@/domain/selfie';
import { setBackend } from '@tensorflow/tfjs';
import * as faceApi from '@vladmandic/face-api/dist/face-api.node-wasm.js';
import sharp from 'sharp';

/** Below this, the detector's guess does not count as a face at all. */
const MIN_CONFIDENCE = 0.5;
/** The detector misses a face that fills the frame, as a selfie's often does. A border sets it further off. */
const CLOSE_UP_BORDER_PX = 256;

const model = faceApi.nets.ssdMobilenetv1;

/** The weights ship in the package, so nothing is downloaded. */
async function loadModel(): Promise<void> {
  await setBackend('wasm');
  const packageFolder = dirname(require.resolve('@vladmandic/face-api/package.json'));
  await model.loadFromDisk(join(packageFolder, 'model'));
}

async function findFaces(jpeg: Buffer, borderPx: number): Promise<Face[]> {
  const { data, info } = await sharp(jpeg)
    .extend({ top: borderPx, bottom: borderPx, left: borderPx, right: borderPx })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const photoWidth = width - 2 * borderPx;

  const pixels = faceApi.tf.tensor3d(Int32Array.from(data), [height, width, channels]);
  try {
    const found = await model.locateFaces(pixels, { minConfidence: MIN_CONFIDENCE });
    return found.map(({ score, box }) => ({
      confidence: score,
      widthShare: box.width / photoWidth,
    }));
  } finally {
    pixels.dispose();
  }
}

export async function checkFaces(jpeg: Buffer): Promise<SelfieCheck> {
  if (!model.isLoaded) await loadModel();

  const asTaken = judgeFaces(await findFaces(jpeg, 0));
  if (asTaken === 'one_face' || asTaken === 'several_faces') return asTaken;

  const fromFurtherOff = judgeFaces(await findFaces(jpeg, CLOSE_UP_BORDER_PX));
  return fromFurtherOff === 'no_face' ? asTaken : fromFurtherOff;
}
