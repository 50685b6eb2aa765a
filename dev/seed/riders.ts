import { randomInt, randomUUID } from 'node:crypto';

import type { Block } from '@/domain/block';
import type { EmergencyContact } from '@/domain/contact';
import { paths } from '@/domain/paths';
import type { Pin } from '@/domain/point';
import type { SavedPlace } from '@/domain/saved-place';
import { DAY_MS } from '@/domain/time';
import { newUser, type User } from '@/domain/user';

import { db } from '../functions/dev-server';

export function randomPhone(): string {
  return `+88017${randomInt(10_000_000, 100_000_000)}`;
}

export function subscribed(): Partial<User> {
  return { isSubscriber: true, subscribedUntil: Date.now() + 30 * DAY_MS };
}

export async function addContact(
  user: User,
  details: Partial<EmergencyContact> = {},
): Promise<EmergencyContact> {
  const contact: EmergencyContact = {
    id: '1',
    userId: user.id,
    name: 'Ammu',
    phone: randomPhone(),
    isTrusted: true,
    ...details,
  };
  await db.collection(paths.contacts(user.id)).doc(contact.id).set(contact);
  return contact;
}

/** A verified account, in English, with no emergency contact yet. */
export async function createAccount(profile: Partial<User> = {}): Promise<User> {
  const id = profile.id ?? randomUUID();
  const user: User = {
    ...newUser(id, randomPhone(), 'en', Date.now()),
    name: 'Rumi',
    selfieUrl: paths.selfie(id),
    verification: 'verified',
    ...profile,
  };
  await db.doc(paths.user(id)).set(user);
  return user;
}

/** Someone who can post and join: verified, with one trusted contact. */
export async function createRider(profile: Partial<User> = {}): Promise<User> {
  const user = await createAccount(profile);
  await addContact(user);
  return user;
}

export async function createOperator(profile: Partial<User> = {}): Promise<User> {
  const user = await createRider(profile);
  await db.collection(paths.roles).doc(user.id).set({ operator: true });
  return user;
}

export async function block(owner: User, other: User): Promise<void> {
  const entry: Block = { riderIds: [owner.id, other.id], name: other.name, createdAt: Date.now() };
  await db.collection(paths.blocks(owner.id)).doc(other.id).set(entry);
}

export async function savePlace(owner: User, id: 'home' | 'work', pin: Pin): Promise<void> {
  const place: SavedPlace = { ...pin, id, name: '' };
  await db.collection(paths.savedPlaces(owner.id)).doc(id).set(place);
}
