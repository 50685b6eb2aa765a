export * from './crash';
export * from './help';

export const subscription = {
  title: 'Subscription',
  period: 'every {{days}} days',
  daysAhead: 'Post {{days}} days ahead',
  daysAheadDetail: 'Without the subscription, {{days}} days',
  noAds: 'No ads',
  noAdsDetail: 'The banner on Home goes away',
  terms:
    'It renews by itself at ৳{{priceTaka}} every {{days}} days, until you cancel it in your phone’s app store.',
  alwaysFree: 'Finding and offering rides, trip sharing and SOS need no subscription.',
  buy: 'Subscribe',
  restore: 'Restore purchases',
  active: 'You are subscribed',
  paidUntil: 'Paid until {{at, date}}',
  howToCancel:
    'To stop it renewing, cancel it in your phone’s app store. You keep the benefits until this date, and rides that you have posted stay.',
  notOnSale: 'Not on sale yet',
  notOnSaleDetail: 'This is what it will give you.',
  outcomes: {
    active: 'Your purchase is confirmed.',
    unconfirmed:
      'Your receipt is safe on this phone, so don’t pay again. The subscription starts as soon as we can check it.',
    pending: 'The store is waiting for your payment. The subscription starts when it goes through.',
    cancel: 'You cancelled, so nothing was charged.',
    failure: 'The payment didn’t go through. Check your payment method in the store and try again.',
    nothingToRestore: 'This phone’s store account has no subscription to restore.',
  },
};

export const refusals = {
  receipt_invalid:
    'The store doesn’t recognise this purchase. If you were charged, ask the store for a refund.',
  receipt_expired: 'That subscription has ended. You can subscribe again.',
  receipt_taken:
    'This purchase belongs to another Pothmil account. Sign in with that number to use it.',
};
