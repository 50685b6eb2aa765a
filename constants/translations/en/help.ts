export const help = {
  intro: 'Every answer opens without internet.',
  topics: {
    rides: { title: 'Rides & Matching', detail: 'Finding, offering and your daily commute' },
    fares: { title: 'Fares & Wallet', detail: 'Your share, cash and online payment' },
    safety: { title: 'Safety & Support', detail: 'SOS, trip sharing and your account' },
    guides: { title: 'Guides', detail: 'Booking, paying and more, step by step' },
  },
  questions: 'Common questions',
  steps: 'Step by step',
  videos: 'How-to videos',
  comingSoon: 'Coming soon',
  subscriptionDetail: 'No ads, and posting further ahead',
};
