// The same words go through the gateway and through the phone's own composer.
import type { TFunction } from 'i18next';

import { toLocalPhone } from './phone';
import { type Fix, isStale } from './ping';
import type { Point } from './point';
import type { Instant } from './time';
import type { User } from './user';

/** Five decimals are about a metre. */
export function mapLink({ lat, lng }: Point): string {
  return `https://maps.google.com/?q=${lat.toFixed(5)},${lng.toFixed(5)}`;
}

function whereText(t: TFunction, fix: Fix | null, at: Instant): string {
  if (!fix) return t('safetySms.noPosition');
  const link = mapLink(fix);
  return isStale(fix, at) ? t('safetySms.oldPosition', { link, at: fix.at }) : link;
}

/** The link comes first, so that it is whole in the first part of a long Bangla SMS. */
export function sosText(
  t: TFunction,
  { name, phone }: User,
  { fix, at, isLate = false }: { fix: Fix | null; at: Instant; isLate?: boolean },
): string {
  const facts = { name, phone: toLocalPhone(phone), where: whereText(t, fix, at), at };
  return t(isLate ? 'safetySms.lateSos' : 'safetySms.sos', facts);
}
