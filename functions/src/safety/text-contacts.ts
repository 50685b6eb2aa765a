import type { EmergencyContact } from '@/domain/contact';
import { paths } from '@/domain/paths';
import { isRefusal } from '@/domain/refusal';
import type { ContactResult } from '@/domain/sos';
import type { Instant } from '@/domain/time';
import type { User } from '@/domain/user';

import { spendDailyAllowance } from '../rate-limit';
import type { Server } from '../server';
import { trySms } from '../sms/try-sms';
import { listOf } from '../snapshots';

/** Far above real need. Contacts are any numbers that a rider types, so with no ceiling this would be a way to flood one. */
export const SENDS_A_DAY = { sos: 50, safe: 50, tripLink: 10 };

export type Sender = { server: Server; user: User; now: Instant };

export async function loadContacts({ db }: Server, userId: string): Promise<EmergencyContact[]> {
  return listOf(await db.collection(paths.contacts(userId)).get());
}

export function withStatus(
  contacts: Pick<ContactResult, 'name' | 'phone'>[],
  smsStatus: ContactResult['smsStatus'],
): ContactResult[] {
  return contacts.map(({ name, phone }) => ({ name, phone, smsStatus }));
}

/** A fault in the counter must not hold an SOS back, so only a spent allowance says no. */
async function maySend(
  { server, user, now }: Sender,
  kind: keyof typeof SENDS_A_DAY,
): Promise<boolean> {
  try {
    await spendDailyAllowance(server, `${kind}-sms/${user.id}`, SENDS_A_DAY[kind], now);
    return true;
  } catch (error) {
    return !isRefusal(error, 'too_many_requests');
  }
}

/** Texts, all at once, each contact who is not yet `sent`. Past the allowance they fail, and the phone's composer takes over. */
export async function textContacts(
  sender: Sender,
  kind: keyof typeof SENDS_A_DAY,
  contacts: ContactResult[],
  text: string,
): Promise<ContactResult[]> {
  const isAllowed = await maySend(sender, kind);
  return Promise.all(
    contacts.map(async (contact) => {
      if (contact.smsStatus === 'sent') return contact;
      const smsStatus = isAllowed ? await trySms(sender.server, contact.phone, text) : 'failed';
      return { ...contact, smsStatus };
    }),
  );
}
