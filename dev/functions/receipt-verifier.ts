export { refuseEveryReceipt as fakeReceiptVerifier } from '@/functions/src/subscription/receipt-verifier';
