import { z } from 'zod';

import { NAME_MAX_LENGTH } from './name';
import { phoneSchema } from './phone';
import { because, Refusal } from './refusal';
import { toOneLine } from './typed-text';

/** Firestore rules cannot count documents, so the limit of five contacts is five fixed ids. */
export const CONTACT_IDS = ['1', '2', '3', '4', '5'] as const;
export type ContactId = (typeof CONTACT_IDS)[number];

export type EmergencyContact = {
  id: ContactId;
  userId: string;
  name: string;
  /** E.164, and never the user's own number. */
  phone: string;
  isTrusted: boolean;
};

export type ContactDetails = Pick<EmergencyContact, 'name' | 'phone' | 'isTrusted'>;

/** A contact on its way to being saved. A new one has no id yet. */
export type ContactDraft = ContactDetails & { id?: ContactId };

/** `others` are the user's contacts, without the one that is being edited. */
export function contactSchema(
  ownPhone: string,
  others: EmergencyContact[],
): z.ZodType<ContactDetails, ContactDetails> {
  const takenPhones = others.map((other) => other.phone);
  return z.object({
    name: z
      .string()
      .overwrite(toOneLine)
      .min(1, because('contact_name_length'))
      .max(NAME_MAX_LENGTH, because('contact_name_length')),
    phone: phoneSchema
      .refine((phone) => phone !== ownPhone, because('contact_own_number'))
      .refine((phone) => !takenPhones.includes(phone), because('contact_duplicate')),
    isTrusted: z.boolean(),
  });
}

/**
 * What saving a draft writes: the contact, and whoever stops being the trusted one.
 * Adding a number that is already there updates it, so that a retry adds nobody twice.
 */
export function contactChanges(
  userId: string,
  contacts: EmergencyContact[],
  draft: ContactDraft,
): EmergencyContact[] {
  const sameNumber = contacts.find(({ phone }) => phone === draft.phone);
  const freeId = CONTACT_IDS.find((id) => contacts.every((contact) => contact.id !== id));
  const id = draft.id ?? sameNumber?.id ?? freeId;
  if (!id) throw new Refusal('contacts_full');
  if (sameNumber && sameNumber.id !== id) throw new Refusal('contact_duplicate');

  const noLongerTrusted = contacts
    .filter((contact) => draft.isTrusted && contact.isTrusted && contact.id !== id)
    .map((contact) => ({ ...contact, isTrusted: false }));
  return [{ ...draft, id, userId }, ...noLongerTrusted];
}
