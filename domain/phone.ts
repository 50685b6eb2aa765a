import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';

import { because } from './refusal';
import { toAsciiDigits, toOneLine } from './typed-text';

/** A mobile number in E.164, or null. A number with no country code is read as Bangladeshi. */
export function parsePhone(typed: string): string | null {
  const phone = parsePhoneNumberFromString(toAsciiDigits(toOneLine(typed)).replace(/[()]/g, ''), {
    defaultCountry: 'BD',
    extract: false,
  });
  return phone?.isValid() ? phone.number : null;
}

/** A Bangladeshi number as it is dialled at home (01812345678); any other stays in E.164. */
export function toLocalPhone(phone: string): string {
  return phone.replace(/^\+880/, '0');
}

export const phoneSchema = z
  .string()
  .transform(parsePhone)
  .pipe(z.string(because('phone_invalid')));
