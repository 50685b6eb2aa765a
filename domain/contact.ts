/** Firestore rules cannot count documents, so the limit of five contacts is five fixed ids. */
export const CONTACT_IDS = ['1', '2', '3', '4', '5'] as const;

export type EmergencyContact = {
  id: (typeof CONTACT_IDS)[number];
  userId: string;
  name: string;
  /** E.164, and never the user's own number. */
  phone: string;
  isTrusted: boolean;
};
