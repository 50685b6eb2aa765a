import { z } from 'zod';

import { because, Refusal, toRefusal } from './refusal';
import { DAY_MS, type Instant, MINUTE_MS } from './time';
import { toAsciiDigits, toCode } from './typed-text';

export const CODE_LENGTH = 6;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_FAILURES = 3;
const LOCK_MS = 10 * MINUTE_MS;
export const RESEND_GAP_MS = MINUTE_MS;
const DAILY_CODES_A_NUMBER = 10;
/** Generous, because a mobile network puts thousands of phones behind one address. */
export const DAILY_CODES_AN_ADDRESS = 1000;
/** Bounds the SMS bill. */
export const DAILY_CODES_IN_ALL = 50_000;

/** What counts as one address. On IPv6 a subscriber picks the last four groups freely, so the first four stand for all. */
export function networkOf(address: string): string {
  if (address.includes('.')) return address;
  return address.split('::')[0].split(':').slice(0, 4).join(':');
}

export const codeSchema = z
  .string()
  .overwrite(toCode)
  .regex(/^\d+$/, because('code_malformed'))
  .length(CODE_LENGTH, because('code_malformed'));

/** The code so far in whatever was typed or pasted, even a whole SMS. */
export function digitsOfCode(typed: string): string {
  return toAsciiDigits(typed).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** One number's sign-in record. Failures and the lock belong to the number, so a new code resets neither. */
export type CodeRecord = {
  code: { hash: string; validUntil: Instant } | null;
  failures: number;
  lockedUntil: Instant;
  /** When each code of the last 24 hours was sent. */
  sentAt: Instant[];
  /** When the record has nothing left to remember. */
  expiresAt: Instant;
};

export const BLANK_CODE_RECORD: CodeRecord = {
  code: null,
  failures: 0,
  lockedUntil: 0,
  sentAt: [],
  expiresAt: 0,
};

/** Waits are given as lengths of time, because a phone's clock may be wrong. */
function locked(record: CodeRecord, now: Instant): Refusal {
  return new Refusal('code_locked', { waitMs: record.lockedUntil - now });
}

export function issueCode(record: CodeRecord, hash: string, now: Instant): CodeRecord {
  if (record.lockedUntil > now) throw locked(record, now);
  const sentAt = record.sentAt.filter((at) => now - at < DAY_MS);
  const waitMs = Math.max(0, ...sentAt) + RESEND_GAP_MS - now;
  if (waitMs > 0) throw new Refusal('code_too_soon', { waitMs });
  if (sentAt.length >= DAILY_CODES_A_NUMBER) throw new Refusal('code_daily_limit');

  return {
    ...record,
    code: { hash, validUntil: now + CODE_LIFETIME_MS },
    sentAt: [...sentAt, now],
    expiresAt: now + DAY_MS,
  };
}

/** A code that was not sent costs the number none of its allowance, and the earlier code works again. */
export function refundCode(
  record: CodeRecord,
  earlierCode: CodeRecord['code'],
  issuedAt: Instant,
): CodeRecord {
  return {
    ...record,
    // A lock that came meanwhile has cleared the code, and it stays cleared.
    code: record.code === null ? null : earlierCode,
    sentAt: record.sentAt.filter((at) => at !== issuedAt),
  };
}

/** The refusal is returned and not thrown, because a failure has to be stored before it is reported. */
export function judgeGuess(
  record: CodeRecord,
  guessHash: string,
  now: Instant,
): { record: CodeRecord; refusal: Refusal | null } {
  if (record.lockedUntil > now) return { record, refusal: locked(record, now) };
  if (!record.code || record.code.validUntil <= now) {
    return { record, refusal: new Refusal('code_expired') };
  }
  if (record.code.hash === guessHash) {
    return { record: { ...record, code: null, failures: 0 }, refusal: null };
  }

  const failures = record.failures + 1;
  if (failures < MAX_FAILURES) {
    const refusal = new Refusal('code_wrong', { attemptsLeft: MAX_FAILURES - failures });
    return { record: { ...record, failures }, refusal };
  }
  const lockedRecord = { ...record, code: null, failures: 0, lockedUntil: now + LOCK_MS };
  return { record: lockedRecord, refusal: locked(lockedRecord, now) };
}

/** How long until a number may ask for another code, and whether guessing is locked until then. */
export type CodeWait = { waitMs: number; isLocked: boolean };

/** The wait that a failed call announces, if it announces one. */
export function announcedWait(error: unknown): CodeWait | null {
  const { reason, facts } = toRefusal(error);
  if (reason !== 'code_too_soon' && reason !== 'code_locked') return null;
  return { waitMs: facts.waitMs, isLocked: reason === 'code_locked' };
}
