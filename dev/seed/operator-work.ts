import { randomUUID } from 'node:crypto';

import { REPORT_RIDER } from '@/domain/calls/safety';
import { paths } from '@/domain/paths';
import type { Complaint } from '@/domain/report';
import type { Selfie } from '@/domain/selfie';
import { HOUR_MS } from '@/domain/time';
import type { User } from '@/domain/user';
import sharp from 'sharp';

import { callAs } from './call-as';
import type { Cast } from './logins';
import { pinAt } from './places';
import { createRider } from './riders';
import { postRide, setOff, takeSeat } from './rides';
import { raiseSos } from './safety';
import { db } from '../functions/dev-server';

/** A silhouette against a bright window. It is nobody. */
const BACKLIT_FIGURE = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="640">
  <rect width="480" height="640" fill="#6b7280"/>
  <rect x="50" y="40" width="380" height="420" fill="#fef3c7"/>
  <path d="M240 40V460M50 200H430" stroke="#6b7280" stroke-width="14"/>
  <ellipse cx="240" cy="290" rx="105" ry="130" fill="#27303d"/>
  <ellipse cx="240" cy="640" rx="220" ry="235" fill="#27303d"/>
</svg>`;

const STORY = {
  en: {
    host: 'Babul Sheikh',
    joiner: 'Shirin Sultana',
    complaint: 'He left the route at Agargaon and would not stop when I asked.',
  },
  bn: {
    host: 'বাবুল শেখ',
    joiner: 'শিরিন সুলতানা',
    complaint: 'আগারগাঁওয়ে এসে অন্য পথ ধরেন। থামতে বললেও থামেননি।',
  },
};

/** Puts a drawn picture in the operators' queue as this rider's selfie. */
export async function queueSelfie(rider: User, details: Partial<Selfie> = {}): Promise<void> {
  const jpeg = await sharp(Buffer.from(BACKLIT_FIGURE)).jpeg().toBuffer();
  const selfie: Selfie = {
    userId: rider.id,
    jpegBase64: jpeg.toString('base64'),
    version: 1,
    check: 'no_face',
    awaitsReview: true,
    uploadedAt: Date.now(),
    ...details,
  };
  await db.doc(paths.selfie(rider.id)).set(selfie);
}

export async function fileReport(
  rideId: string,
  reporter: User,
  reported: User,
  complaint: Complaint = { reason: 'harassment', details: 'He was rude.' },
): Promise<string> {
  const id = randomUUID();
  const about = { id, rideId, riderId: reported.id, messageId: null };
  await callAs(reporter, REPORT_RIDER, { ...about, ...complaint });
  return id;
}

/** Sadia's selfie, and an SOS and a report from a ride that no test login is on. */
export async function seedOperatorWork(cast: Cast): Promise<void> {
  const { locale } = cast.rafiq;
  const story = STORY[locale];
  await queueSelfie(cast.sadia, { uploadedAt: Date.now() - HOUR_MS });

  const host = await createRider({ name: story.host, locale });
  const joiner = await createRider({ name: story.joiner, locale });
  const pins = ['Mirpur 10', 'Farmgate'].map((name) => pinAt(name, locale));
  const rideId = await postRide(host, { pins });
  await takeSeat(rideId, joiner);
  await setOff(rideId);
  await raiseSos(rideId, joiner, { fix: { lat: 23.7812, lng: 90.3731, at: Date.now() } });
  await fileReport(rideId, joiner, host, { reason: 'unsafe', details: story.complaint });
}
