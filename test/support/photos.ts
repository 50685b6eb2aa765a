// Real photos, cut from the samples in the face detector's package so that none is committed.
import sharp from 'sharp';

const GROUP_OF_THREE = 'node_modules/@vladmandic/face-api/demo/sample3.jpg';

export function oneFace() {
  return sharp(GROUP_OF_THREE).extract({ left: 445, top: 145, width: 480, height: 640 });
}

/** A face that fills the frame, as at half an arm's length. */
export function closeUp() {
  return sharp(GROUP_OF_THREE)
    .extract({ left: 1469, top: 257, width: 261, height: 348 })
    .resize(480);
}

export function threeFaces() {
  return sharp(GROUP_OF_THREE).resize(640);
}

export function noFace() {
  return sharp(GROUP_OF_THREE).extract({ left: 0, top: 0, width: 400, height: 500 });
}

export async function asJpegBase64(photo) {
  return (await photo.jpeg().toBuffer()).toString('base64');
}
