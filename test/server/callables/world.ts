// A moment at which every callable has something to do. Each id says what its user or ride is for.
import { db } from '@/dev/functions/dev-server';
import { lastCodeSentTo } from '@/dev/functions/sms-outbox';
import { callAs } from '@/dev/seed/call-as';
import { fileReport, queueSelfie } from '@/dev/seed/operator-work';
import { createAccount, createOperator, createRider } from '@/dev/seed/riders';
import { anOffer, askForSeat, setOff, takeSeat } from '@/dev/seed/rides';
import { raiseSos } from '@/dev/seed/safety';
import { END_RIDE, POST_RIDE, START_RIDE } from '@/domain/calls/rides';
import { CREATE_TRIP_LINK } from '@/domain/calls/safety';
import { PAY_SHARE } from '@/domain/calls/settling';
import { REQUEST_CODE } from '@/domain/calls/sign-in';

import { asJpegBase64, noFace } from '../../support/photos';

const post = (host, rideId) => callAs(host, POST_RIDE, { rideId, offer: anOffer(), waitedMs: 0 });

export async function buildWorld() {
  const [host, joiner, payer, planner, asker, stranger] = await Promise.all(
    ['host', 'joiner', 'payer', 'planner', 'asker', 'stranger'].map((id) => createRider({ id })),
  );
  await createOperator({ id: 'operator' });
  // These two hold the role, so that only their standing can keep them out.
  await createOperator({ id: 'suspended', standing: 'suspended' });
  await createOperator({ id: 'deleting', standing: 'deleting' });
  await queueSelfie(await createAccount({ id: 'newcomer', verification: 'pending' }));

  await post(host, 'finished');
  await takeSeat('finished', joiner);
  await takeSeat('finished', payer);
  await setOff('finished');
  await callAs(host, END_RIDE, { rideId: 'finished' });
  await callAs(payer, PAY_SHARE, { rideId: 'finished', amount: 100, transactionId: null });

  await post(host, 'moving');
  await takeSeat('moving', joiner);
  await callAs(host, START_RIDE, { rideId: 'moving' });

  await post(planner, 'planned');
  await askForSeat('planned', asker);

  const { phone } = stranger;
  await callAs(null, REQUEST_CODE, { phone, locale: 'en' });

  return {
    phone,
    code: await lastCodeSentTo(db, phone),
    token: (await callAs(joiner, CREATE_TRIP_LINK, { rideId: 'moving' })).token,
    sosId: (await raiseSos('moving', joiner)).id,
    reportId: await fileReport('moving', joiner, host),
    jpegBase64: await asJpegBase64(noFace()),
  };
}
