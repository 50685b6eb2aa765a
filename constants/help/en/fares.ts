import { en as words } from '@/constants/translations/en';

export const fares = {
  example: {
    title: 'How is my share worked out?',
    body: `You pay only for the part that you ride. Each stretch is split equally among everyone aboard, the host included.

Say a ride is 10 km and its fare is ৳300. You ride the first 5 km.

- The first 5 km cost ৳150, split between you and the host.
- The last 5 km cost ৳150, and the host pays that alone.

You pay **৳75** and the host pays **৳225**. Shares are rounded to whole taka, and always add up to the fare.`,
  },
  whoSetsFare: {
    title: 'Who sets the fare?',
    body: `The host does, for the whole vehicle. We suggest ৳40 plus ৳25 a kilometre, and the host can choose anything from ৳0 to ৳5,000.

The fare is locked once the first seat is accepted. If the host raises it before that, waiting requests are withdrawn, so you are never booked at a fare that you didn’t see.`,
  },
  shareChanges: {
    title: 'Why did my share change?',
    body: `It falls when someone else joins your part of the route, and rises if they withdraw, don’t turn up or get off early.

Before you ask for a seat, you also see the most that you could pay: your share if you rode alone with the host. A share that you have paid never changes.`,
  },
  leavingEarly: {
    title: 'Do I pay less if I get off early?',
    body: `Yes. On the live trip, tap **${words.liveTrip.dropped}** as you get off, and your share is worked out up to that place. Don’t leave it for later: we count to where the vehicle is when you tap.

This needs internet, and a fresh location from your phone or the host’s. Without them, or within 300 m of your booked drop, you pay for the part that you booked.`,
  },
  cash: {
    title: 'How do I pay in cash?',
    body: `After your drop, open **${words.settle.title}** and hand the host the amount shown. Then tap **${words.settle.payCash}** and **${words.settle.cashConfirm}**.

The host confirms it on their phone, and your share shows as confirmed. If you can’t pay yet, ask the host to mark who got on.`,
  },
  online: {
    title: 'How do I pay by bKash, Nagad or Rocket?',
    body: `In **${words.settle.title}**, tap **${words.settle.payOnline}**. Copy the host’s number and the amount, and send the money from your own wallet app. Come back, enter the transaction ID and tap **${words.settle.sent}**.

If the host hasn’t given a wallet number, the ride is cash only. Pothmil never asks for your wallet’s PIN or code.`,
  },
  noBalance: {
    title: 'Does Pothmil keep a balance for me?',
    body: `No. Pothmil holds no money, so there is nothing to top up or withdraw. Your share goes straight to the host, and we take no part of it. Your wallet may charge its own fee.`,
  },
  paymentFailed: {
    title: 'What if my online payment fails?',
    body: `Your share stays unpaid. Try again, or pay in cash. First check your wallet’s statement, so that you don’t pay twice.

If the host says that the money didn’t arrive, the share goes back to unpaid. Pothmil can’t see or reverse a transfer, so take the transaction ID to your wallet’s helpline.`,
  },
  gettingPaid: {
    title: 'As a host, how do I get paid?',
    body: `You pay the driver, if there is one, and each joiner pays you. To be paid online, add a **${words.settings.wallet}** in Settings. A joiner sees it only once they owe you a share.

Pothmil doesn’t check transaction IDs. Look in your own wallet before you tap **${words.settle.received}**, which can’t be undone. If the money isn’t there, tap **${words.settle.notReceived}**.`,
  },
  notPickedUp: {
    title: 'Do I pay if I wasn’t picked up?',
    body: `No, but say so while the ride is still under way: open it and tap **${words.joining.notPickedUp}**. You can do this unless the host has marked you aboard.

When a ride ends, every seat that nobody has marked counts as ridden. If you were charged unfairly, report the host from that ride.`,
  },
};
