import { en as words } from '@/constants/translations/en';

export const rides = {
  matching: {
    title: 'How are rides matched?',
    body: `You see a ride when all of these hold:

- Your pickup is within 1 km of its route.
- Your drop is within 1 km of it too, further along.
- It leaves in the time that you chose, or within 30 minutes of now.

The rides that follow your way most closely come first. The host doesn’t change the route for you, so check the walk shown on each ride.`,
  },
  noRides: {
    title: 'What if there are no rides on my route?',
    body: `Tap **${words.find.offerRoute}** to host it yourself. Your places are filled in.

Or tap **${words.find.tellMe}**, and we send a notice when a matching ride is posted. It reaches you only while Pothmil is open, so look in now and then.

An alert ends with the time that you searched for. You can have 10, and remove them in Settings, under **${words.settings.alerts}**.`,
  },
  whoCanRide: {
    title: 'Why can’t I offer or join a ride?',
    body: `You need a verified selfie and at least one emergency contact. Home shows a notice until you are verified.

A selfie that the automatic check can’t pass waits for an operator. If it is rejected, you see why and can take another.`,
  },
  via: {
    title: 'Why should I add the places that I pass?',
    body: `Pothmil draws your route as straight lines between your stops. It doesn’t know the roads, so people along your real road may not find you.

When you offer a ride, add up to 3 places under **${words.offer.via}**. From Mirpur 10 to Gulshan 1, adding Agargaon lets someone going from Shewrapara to Mohakhali find you.`,
  },
  seats: {
    title: 'How many seats should I offer?',
    body: `Count the seats for others, without your own. We suggest a number for each vehicle:

- Rickshaw: 1
- CNG: 2
- Car or taxi: 3

You can choose from 1 to 4. A full ride leaves the search results, and comes back if a seat is freed.`,
  },
  womenOnly: {
    title: 'How do women-only rides work?',
    body: `Only riders who have told us that they are women can offer, find or join one. Tell us in Settings, under **${words.gender.title}**. Then turn on **${words.plan.womenOnly}** when you search or offer a ride.

Gender is self-declared: we don’t check it against any ID. You set it once, and only an operator can change it. The driver of a hired vehicle may be a man.`,
  },
  savedPlaces: {
    title: 'Can I save my home and work?',
    body: `Yes. In Settings, open **${words.settings.savedPlaces}** and set Home, Work and up to 8 other places. They come first whenever you choose a place, even with no internet.

Other riders see only the place, never that it is your home or work.`,
  },
  rideAgain: {
    title: 'How do I take the same ride again, or go back?',
    body: `Your latest routes are on Home, under **${words.home.commute}**. Older ones are in History.

- **${words.home.rideAgain}** takes the same route at the same time of day. If you hosted, check it and post. If you joined, you see the rides that match.
- **${words.home.returnTrip}** turns the route round, leaving now. You can change the time.`,
  },
  repeat: {
    title: 'Can I post the whole week at once?',
    body: `Yes. When you offer a ride for later, turn on **${words.offer.repeat}**. Sunday to Thursday are chosen, and you can change the days.

One ride is posted for each chosen day, up to 7 days ahead, or 30 with the subscription. Cancelling one day leaves the others as they are. It doesn’t renew itself, so post again when they run out.`,
  },
  cancelling: {
    title: 'Can I cancel?',
    body: `Yes, until the ride starts, and it costs nothing. Open the ride and tap **${words.joining.withdrawSeat}** or, as the host, **${words.hosting.cancel}**.

If a host cancels, everyone with a seat gets an SMS as well as a notice. A ride that hasn’t started 2 hours after its time is cancelled by itself.`,
  },
  notices: {
    title: 'Will I be told while the app is closed?',
    body: `Only two things reach you while Pothmil is closed:

- The reminder, 30 minutes before you leave. Allow notifications, and open the app once after your seat is accepted, so that your phone can set it.
- An SMS, if a ride on which you have a seat is cancelled.

Requests, answers, payments and alerts wait behind the bell on Home, and messages wait in the ride’s chat. Open the app when you are expecting one.`,
  },
  offline: {
    title: 'Can I post a ride with no internet?',
    body: `Yes. It waits on Home, and is posted once you are online with Pothmil open. Nobody can find it until then.

If its time has passed by more than 30 minutes, it isn’t posted, and you can post it again for a new time. Searching and joining need internet.`,
  },
};
