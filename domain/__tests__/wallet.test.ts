import { parseOrRefuse } from '../refusal';
import { transactionIdSchema, walletSchema } from '../wallet';

test.each([
  ['bkash', '01812-345678', '01812345678'],
  ['bkash', '+88 01812345678', '01812345678'],
  ['bkash', '+880 1812 345 678', '01812345678'],
  ['nagad', '8801812345678', '01812345678'],
  ['nagad', '০১৮১২৩৪৫৬৭৮', '01812345678'],
  ['nagad', '\u202A01812345678\u202C', '01812345678'],
  ['rocket', '01812345678-9', '018123456789'],
])('the %s number "%s" is kept as %s', (provider, typed, number) => {
  expect(parseOrRefuse(walletSchema, { provider, number: typed })).toEqual({ provider, number });
});

test.each([
  ['nothing', 'bkash', ''],
  ['a digit short', 'bkash', '0181234567'],
  ['a digit over', 'bkash', '018123456789'],
  ['a landline', 'nagad', '027111234'],
  ['no operator’s', 'nagad', '01012345678'],
  ['foreign', 'bkash', '+919812345678'],
  ['a Rocket number without its check digit', 'rocket', '01812345678'],
])('a wallet number that is %s is refused', (_, provider, number) => {
  expect(() => parseOrRefuse(walletSchema, { provider, number })).toThrow('wallet_invalid');
});

test.each([
  '9ab7xk2l4m',
  ' 9AB7 XK2L-4M\n',
  '৯AB৭XK২L৪M',
  'TrxID 9AB7XK2L4M',
  'TxnID: 9AB7XK2L4M.',
  'Transaction ID #9AB7XK2L4M',
])('%j is the transaction id 9AB7XK2L4M', (typed) => {
  expect(parseOrRefuse(transactionIdSchema, typed)).toBe('9AB7XK2L4M');
});

test.each(['', '9AB7XK2', 'TrxID 9AB', 'A'.repeat(21), '9AB7/XK2L4M', 'পাঠিয়ে দিয়েছি'])(
  '%j is not a transaction id',
  (typed) => {
    expect(() => parseOrRefuse(transactionIdSchema, typed)).toThrow('transaction_id_invalid');
  },
);
