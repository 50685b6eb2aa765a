import { z } from 'zod';

import { parsePhone } from './phone';
import { because } from './refusal';
import { toCode } from './typed-text';
import { type Wallet, WALLET_PROVIDERS } from './user';

/** A wallet number is a Bangladeshi mobile number. Rocket adds a check digit to it. */
function isWalletNumber({ provider, number }: Wallet): boolean {
  const shape = provider === 'rocket' ? /^01\d{10}$/ : /^01\d{9}$/;
  return shape.test(number) && parsePhone(number.slice(0, 11)) !== null;
}

export const walletSchema = z
  .object({
    provider: z.enum(WALLET_PROVIDERS),
    number: z.string().overwrite((typed) => toCode(typed).replace(/^(\+|00)?88/, '')),
  })
  .refine(isWalletNumber, { ...because('wallet_invalid'), path: ['number'] });

/** An id copied from a wallet's SMS brings its label and full stop along: "TrxID 9AB7XK2L4M." */
const AROUND_TRANSACTION_ID = /^(TRX|TXN|TRANSACTION)\.?ID[:#]?|[.,।]$/g;

export const transactionIdSchema = z
  .string()
  .overwrite((typed) => toCode(typed).replace(AROUND_TRANSACTION_ID, ''))
  .regex(/^[A-Z0-9]{8,20}$/, because('transaction_id_invalid'));
