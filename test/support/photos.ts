// Real photos, cut from the samples in the face detector's package so that none is committed.
import sharp from 'sharp';

const GROUP_OF_THREE = 'node_modules/@vladmandic/face-api/demo/sample3.jpg';

export function oneFace() {
  return sharp(GROUP_OF_THREE).extract({ left: 1000, top: 100, width: 380, height: 500 });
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
