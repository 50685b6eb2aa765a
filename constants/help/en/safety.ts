import { en as words } from '@/constants/translations/en';

export const safety = {
  sos: {
    title: 'What does SOS do?',
    body: `Open your ride and hold SOS for 2 seconds. Every emergency contact gets an SMS with your name, your number, the time and a map link, and Pothmil’s operators can see it. The app tells nobody on the ride.

SOS doesn’t call the police. For police or an ambulance, tap **${words.sos.call}**.

It works from when your seat is accepted until 2 hours after the ride ends. If you are safe, or pressed it by mistake, tap **${words.sos.safe}**.`,
  },
  sosOffline: {
    title: 'Does SOS work with no data?',
    body: `Yes, with one more tap. Your phone’s SMS app opens with the message and your contacts filled in, and **you must press send**. It needs mobile signal, and costs what your SIM charges for SMS.

The same happens if our SMS fails, or we don’t answer within 8 seconds. **${words.sos.call}** needs no data either.`,
  },
  sharing: {
    title: 'How can my family follow my trip?',
    body: `On the live trip, tap **${words.tripLink.title}**. Text the link to your trusted contact, or send it with any app. They need no account. Making the link needs internet.

Anyone with the link sees where you are, the route, the host’s name, the vehicle and any SOS of yours. Your location is hidden once you get off or the host ends the ride. The link stops working 2 hours after the ride ends. To stop it sooner, tap **${words.tripLink.revoke}**.`,
  },
  contacts: {
    title: 'What are emergency and trusted contacts?',
    body: `Emergency contacts get your SOS. You need one before your first ride, and can keep up to 5 in Settings.

A trusted contact is one of them whom you also mark to get your trip link. The link is sent only when you choose to send it.`,
  },
  badge: {
    title: 'What does the verified badge mean?',
    body: `The rider signed in with a code sent to their phone, and gave a selfie that shows one clear face.

**It is not an ID check.** We don’t check national IDs, driving licences, vehicles or police records. Look at the rating, meet in a busy place, and match the plate if the host has given one.`,
  },
  privacy: {
    title: 'What can other riders see about me?',
    body: `Your name, rating and badge. The host sees your pickup and drop when you ask for a seat, and other joiners see them once you are both accepted. The stops and time of a ride that you offer show to anyone who finds it.

Riders never see your selfie, your contacts or the number that you sign in with. If you host and have added a wallet number, joiners who owe you a share see that number.`,
  },
  location: {
    title: 'When is my location shared?',
    body: `During a ride, your phone sends it every 15 seconds, in the background too. It starts only once you open Pothmil on that ride and allow location. The people riding with you and anyone with your trip link can see it. An SOS also carries it.

It stops when you get off or the ride ends. We keep only your latest location, and delete it 2 hours after the end. The location in an SOS stays with that SOS.`,
  },
  report: {
    title: 'How do I block or report someone?',
    body: `Open the ride and tap the three dots beside their name.

- **${words.blocking.block}** hides your rides from each other, and they aren’t told. A seat that is already booked stays until one of you gives it up.
- **${words.reporting.report}** goes to Pothmil’s operators, who can suspend an account. You can report a chat message too.

A report may not be read at once. If you are in danger, call 999.`,
  },
  support: {
    title: 'How do I reach an operator?',
    body: `In Help or Settings, tap **${words.settings.callSupport}**. It is an ordinary phone call, so it needs no internet.

It is not an emergency line. If you are in danger, call 999.`,
  },
  deleting: {
    title: 'How do I delete my account?',
    body: `In Settings, tap **${words.deleteAccount.title}**. You can’t while you are on a ride.

Your profile, selfie, contacts and messages are removed, and your upcoming rides and seats are cancelled. Finished rides keep their amounts, without your name. An open SOS or report stays with operators until it is closed.

Deleting doesn’t cancel a subscription. Do that in your phone’s app store.`,
  },
};
