import { CHANGE_GENDER } from '@/domain/calls/console';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';
import { mayRideWomenOnly } from '@/domain/ride-rules/allowed';

import { defineAction } from '../action';
import { leaveUpcomingRides } from '../rides/leave-upcoming-rides';
import { liveUser } from '../users/load-users';

export const changeGender = defineAction(CHANGE_GENDER, async ({ server, user, request, now }) => {
  const { userId, gender } = request;
  if (userId === user.id) throw new Refusal('own_case');
  const ref = server.db.doc(paths.user(userId));

  const changed = await server.db.runTransaction(async (tx) => {
    const rider = liveUser(await tx.get(ref));
    if (!rider) throw new Refusal('account_gone');
    tx.update(ref, { gender });
    return { ...rider, gender };
  });

  if (!mayRideWomenOnly(changed)) {
    await leaveUpcomingRides(server, userId, now, (ride) => ride.womenOnly);
  }
});
