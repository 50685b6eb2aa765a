import { TEXT_TRIP_LINK } from '@/domain/calls/safety';
import { Refusal } from '@/domain/refusal';
import type { ContactResult } from '@/domain/sos';
import type { TripShare } from '@/domain/trip-share';

import { defineAction } from '../action';
import { dataOf } from '../snapshots';
import { wordsIn } from '../words';
import { loadContacts, textContacts } from './text-contacts';
import { tripShareRef, tripUrl } from './trip-links';

export const textTripLink = defineAction(TEXT_TRIP_LINK, async ({ request, ...sender }) => {
  const { server, user } = sender;
  const ref = tripShareRef(server, request.token);
  const share = dataOf<TripShare>(await ref.get());
  if (share?.riderId !== user.id) throw new Refusal('link_revoked');
  const trusted = (await loadContacts(server, user.id)).filter(({ isTrusted }) => isTrusted);
  if (trusted.length === 0) throw new Refusal('no_trusted_contact');

  const contacts = trusted.map<ContactResult>(({ name, phone }) => ({
    name,
    phone,
    smsStatus: share.textedTo.includes(phone) ? 'sent' : null,
  }));
  const url = tripUrl(server, request.token);
  const text = wordsIn(user.locale)('safetySms.tripLink', { name: user.name, url });
  const results = await textContacts(sender, 'tripLink', contacts, text);

  const reached = results.filter(({ smsStatus }) => smsStatus === 'sent');
  await ref.update({ textedTo: reached.map(({ phone }) => phone) });
  return results;
});
