import { en as words } from '@/constants/translations/en';

export const guides = {
  booking: {
    title: 'Book a seat',
    body: `1. On Home, tap **${words.find.title}**.
2. Choose your pickup, your destination and when, then tap **${words.find.search}**.
3. Open a ride. Check the host’s rating, the walk and your share.
4. Tap **${words.joining.request}**. Keep Pothmil open, or come back, for the host’s answer.
5. Once you are accepted, agree where to meet in the ride’s chat.
6. When the ride starts, open **${words.ride.liveTrip}** and allow location.
7. As you get off, tap **${words.liveTrip.dropped}** and pay your share.`,
  },
  scheduling: {
    title: 'Schedule a ride',
    body: `1. On Home, tap **${words.offer.title}**.
2. Choose your pickup and destination, and the places that you pass.
3. Tap **${words.plan.later}** and pick the day and time: up to 7 days ahead, or 30 with the subscription.
4. Choose the vehicle and seats, check the fare, and tap **${words.offer.post}**.
5. Open the ride now and then, and tap **${words.hosting.accept}** on the requests that suit you.
6. When you set off, tap **${words.hosting.start}**. You can from 30 minutes before the time.
7. Mark each joiner **${words.hosting.aboard}** or **${words.hosting.noShow}**. When you arrive, tap **${words.hosting.end}**.`,
  },
  paying: {
    title: 'Pay your share',
    body: `1. **${words.settle.title}** opens when you get off. To pay later, open the ride from History.
2. Check the amount. The fare picture shows who shared each stretch.
3. For cash, hand it to the host, then tap **${words.settle.payCash}** and **${words.settle.cashConfirm}**.
4. Or tap **${words.settle.payOnline}**, and send it to the host’s number from your wallet app. Enter the transaction ID and tap **${words.settle.sent}**.
5. The host confirms it. History shows anything that you still owe.`,
  },
  subscribing: {
    title: 'Get the subscription',
    body: `1. In Settings, tap **${words.settings.subscription}**. If it says **${words.subscription.notOnSale}**, it can’t be bought for now.
2. Read the price and how it renews, then tap **${words.subscription.buy}**.
3. Pay in your phone’s app store. Once the payment is confirmed, ads go and you can post 30 days ahead.
4. On a new phone, sign in with the same number. If the subscription is missing, tap **${words.subscription.restore}**.
5. To stop, cancel it in the app store. It lasts until its end date, and rides that you have posted stay.`,
  },
};
