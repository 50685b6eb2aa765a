import { db } from '@/dev/functions/dev-server';
import { paths } from '@/domain/paths';

/** Every ride with its seats, its listing if it has one, and its summaries by user id. */
export async function readCity() {
  const [rides, seats, listings, summaries] = await Promise.all([
    db.collection(paths.rides).get(),
    db.collectionGroup('seats').get(),
    db.collection(paths.listings).select('ride').get(),
    db.collectionGroup('rideSummaries').get(),
  ]);

  return rides.docs.map((ride) => {
    const ofThisRide = ({ docs }) => docs.filter((doc) => doc.get('rideId') === ride.id);
    return {
      ride: ride.data(),
      seats: ofThisRide(seats).map((seat) => seat.data()),
      listed: listings.docs.find(({ id }) => id === ride.id)?.get('ride'),
      summaries: Object.fromEntries(
        ofThisRide(summaries).map((summary) => [summary.ref.parent.parent.id, summary.data()]),
      ),
    };
  });
}
