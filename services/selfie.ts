import { File } from 'expo-file-system';
import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { UPLOAD_SELFIE } from '@/domain/calls/identity';
import { Refusal } from '@/domain/refusal';
import { type FaceFault, faceFault, SELFIE_MAX_SIDE_PX } from '@/domain/selfie';
import { MINUTE_MS } from '@/domain/time';

import { callServer } from './call-server';
import { reportCrash } from './failures';
import { parts } from './parts';

const JPEG_QUALITY = 0.7;
/** A photo on a slow network, and then a server that may have to load its detector. */
const UPLOAD_TIMEOUT_MS = MINUTE_MS;

/** A photo shrunk for upload, and what the phone's own check found wrong with it. */
export type Shot = { jpegBase64: string; fault: FaceFault | null };

/** Android 9 and older also ask for storage as the camera opens, and a no to that arrives as an error. */
function refuseForCamera({ code }: { code?: string }): never {
  throw new Refusal(code === 'ERR_USER_REJECTED_PERMISSIONS' ? 'camera_denied' : 'camera_failed');
}

async function shrink(photoUri: string): Promise<ImageResult> {
  const editor = ImageManipulator.manipulate(photoUri);
  // Measured once decoded, because a camera can report the sides of a photo before it is turned upright.
  const whole = await editor.renderAsync();
  const longSide = whole.width > whole.height ? 'width' : 'height';
  const small = await editor.resize({ [longSide]: SELFIE_MAX_SIDE_PX }).renderAsync();

  // A decoded photo takes about 50 MB, which a cheap phone needs back before its camera opens again.
  whole.release();
  editor.release();
  return small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
}

/** A file that won't go must not keep anyone from signing up. */
function deleteFile(uri: string): void {
  try {
    new File(uri).delete();
  } catch (error) {
    reportCrash(error);
  }
}

/** Each file is deleted once it is read, so that no selfie outlives its account on the phone. */
async function toShot(photo: ImagePicker.ImagePickerAsset): Promise<Shot> {
  const { uri, base64 } = await shrink(photo.uri)
    .finally(() => deleteFile(photo.uri))
    .catch(refuseForCamera);
  const faces = await parts()
    .faceCounter.count(uri)
    .finally(() => deleteFile(uri));
  if (!base64) throw new Refusal('camera_failed');
  return { jpegBase64: base64, fault: faceFault(faces) };
}

/** Null if the user left the camera without taking a photo. */
export async function takeShot(): Promise<Shot | null> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Refusal('camera_denied');

  const cameraType = ImagePicker.CameraType.front;
  const { assets } = await ImagePicker.launchCameraAsync({ cameraType }).catch(refuseForCamera);
  return assets ? toShot(assets[0]) : null;
}

/** A phone short of memory kills the app while the camera is open. Android keeps the photo for its return. */
export async function recoverShot(): Promise<Shot | null> {
  const result = await ImagePicker.getPendingResultAsync();
  const assets = result && 'assets' in result ? result.assets : null;
  return assets ? toShot(assets[0]) : null;
}

export function uploadShot({ jpegBase64 }: Shot): Promise<void> {
  return callServer(UPLOAD_SELFIE, { jpegBase64 }, UPLOAD_TIMEOUT_MS);
}
