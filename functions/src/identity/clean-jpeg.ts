import { Refusal } from '@/domain/refusal';
import { SELFIE_MAX_BYTES, SELFIE_MAX_SIDE_PX } from '@/domain/selfie';
import sharp from 'sharp';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function refuseAsNotJpeg(): never {
  throw new Refusal('selfie_not_jpeg');
}

/** The upload drawn afresh and upright, which leaves behind EXIF and whatever else the file held. */
export async function cleanJpeg(upload: Buffer): Promise<Buffer> {
  // Checked first, so that sharp's decoders for other formats never see an upload.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) refuseAsNotJpeg();

  const { width, height } = await sharp(upload).metadata().catch(refuseAsNotJpeg);
  if (Math.max(width, height) > SELFIE_MAX_SIDE_PX) throw new Refusal('selfie_too_large');

  const jpeg = await sharp(upload).autoOrient().jpeg().toBuffer().catch(refuseAsNotJpeg);
  if (jpeg.length > SELFIE_MAX_BYTES) throw new Refusal('selfie_too_large');
  return jpeg;
}
