import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { UPLOAD_SELFIE } from '@/domain/calls/identity';
import { Refusal } from '@/domain/refusal';
import { type FaceFault, faceFault, SELFIE_MAX_SIDE_PX } from '@/domain/selfie';
import { MINUTE_MS } from '@/domain/time';

import { callServer } from './call-server';
import { parts } from './parts';

const JPEG_QUALITY = 0.7;
/** A photo on a slow network, and then a server that may have to load its detector. */
const UPLOAD_TIMEOUT_MS = MINUTE_MS;

/** A photo shrunk for upload, and what the phone's own check found wrong with it. */
export type Shot = { uri: string; jpegBase64: string; fault: FaceFault | null };

async function toShot(photo: ImagePicker.ImagePickerAsset): Promise<Shot> {
  // Measured once decoded, because a camera can report the sides of a photo before it is turned upright.
  const upright = await ImageManipulator.manipulate(photo.uri).renderAsync();
  const longSide = upright.width > upright.height ? 'width' : 'height';
  const small = await ImageManipulator.manipulate(upright)
    .resize({ [longSide]: SELFIE_MAX_SIDE_PX })
    .renderAsync();

  const { uri, base64 } = await small.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  if (!base64) throw new Refusal('camera_failed');
  return { uri, jpegBase64: base64, fault: faceFault(await parts().faceCounter.count(uri)) };
}

/** Null if the user left the camera without taking a photo. */
export async function takeShot(): Promise<Shot | null> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Refusal('camera_denied');

  const cameraType = ImagePicker.CameraType.front;
  const { assets } = await ImagePicker.launchCameraAsync({ cameraType }).catch(() => {
    throw new Refusal('camera_failed');
  });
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
