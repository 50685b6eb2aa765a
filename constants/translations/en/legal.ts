// Model-written, and not reviewed by a lawyer. Change it whenever what the product keeps or shows changes.
export const legal = {
  terms: {
    title: 'Terms of use',
    sections: {
      service: {
        heading: 'What Pothmil is',
        body: 'Pothmil helps people going the same way to share a ride and split its fare. We own no vehicles and employ no drivers. We don’t inspect or insure a vehicle, or check anyone’s licence.',
      },
      account: {
        heading: 'Your account',
        body: 'You must be 18 or older. Use your own number, name and selfie, and never share your code. If you give your gender, give it truthfully.',
      },
      badge: {
        heading: 'What “verified” means',
        body: 'The rider received an SMS at their number and sent a selfie that we accepted. It is not a check of identity or background. Gender is self-declared. Use your own judgement before you get in.',
      },
      money: {
        heading: 'Fares and payment',
        body: 'The host sets the fare. Each part of the route is split equally among those aboard. Your share can rise if someone withdraws, but never past the “at most” amount that you were shown. You pay the host directly, in cash or by bKash, Nagad or Rocket. Pothmil holds no money, and can’t confirm or refund a transfer.',
      },
      conduct: {
        heading: 'How to behave',
        body: 'Turn up, or withdraw in good time, and pay your share. Harassment, threats, abusive messages, unsafe travel and false profiles are not tolerated. You can block or report a rider. Our operators read reports and may suspend an account.',
      },
      sos: {
        heading: 'In an emergency',
        body: 'SOS texts your emergency contacts and is shown to our operators. It doesn’t call the police, and an SMS can be late or fail. If you are in danger, call 999.',
      },
      subscription: {
        heading: 'The subscription',
        body: 'Where it is on sale, the subscription removes ads and lets you schedule 30 days ahead. Your app store bills, renews, cancels and refunds it. Deleting your account doesn’t cancel it.',
      },
      leaving: {
        heading: 'Leaving',
        body: 'You can delete your account in Settings whenever you are not on a ride. Shares that you owe remain owed.',
      },
    },
  },
  privacy: {
    title: 'Privacy notice',
    sections: {
      kept: {
        heading: 'What we keep',
        body: 'Your number, name, selfie, settings and emergency contacts. Your rides, stops, shares, transaction IDs, messages, ratings, blocks, reports and SOS events. If you add them: your gender, wallet number, saved places, alerts and subscription. We use these to run Pothmil and keep it safe, and we don’t sell them.',
      },
      riders: {
        heading: 'What other riders see',
        body: 'Your name, rating and badge, and the route and time of a ride that you offer. A host sees the stops that you ask for; other joiners see them once you and they are accepted. Riders never see your number, selfie or contacts. Your wallet number shows only to someone who owes you a share.',
      },
      location: {
        heading: 'Your location',
        body: 'It centres the map and fills in your pickup. During a ride it is sent every 15 seconds, in the background too, until you are dropped. Those still on the ride see it, and so does anyone holding a link to the trip.',
      },
      selfie: {
        heading: 'Your selfie',
        body: 'A program on your phone and one on our server count the faces in it. Neither works out who you are. Only you and our operators have access to it. Hidden details, such as where it was taken, are removed.',
      },
      operators: {
        heading: 'What operators see',
        body: 'Your name, number and selfie when they review it. After an SOS: where you were, your contacts, and the names and numbers of those on the ride. After a report: both riders, what was written and any reported message.',
      },
      others: {
        heading: 'Who else handles it',
        body: 'Google’s Firebase stores and processes the data, outside Bangladesh. It also gets crash reports, which carry a ride’s ID and details of your phone, but not your name or number. Google or Apple draws the map, and Google’s face counter may send Google usage figures, never the photo. A mail provider and an SMS gateway carry each SMS.',
      },
      time: {
        heading: 'For how long',
        body: 'Live locations and trip links go 2 hours after the ride ends. Messages and notices go after 30 days, and SOS events and closed reports after 180. The rest stays until you delete your account.',
      },
      deleting: {
        heading: 'Deleting it',
        body: 'Delete your account in Settings. Finished rides keep their amounts, without your name. An open SOS or report keeps your name and number until it is closed. If you were suspended, we keep a scrambled form of your number so that the suspension holds.',
      },
    },
  },
};
