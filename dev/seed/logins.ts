// Made-up people, for the emulators only.
import type { Locale } from '@/domain/locale';
import type { User } from '@/domain/user';

import { createOperator, createRider, subscribed } from './riders';

type Login = {
  about: string;
  banglaName: string;
  profile: Partial<User> & Pick<User, 'name' | 'phone'>;
};

export function rated(ratingSum: number, ratingCount: number): Partial<User> {
  return { ratingSum, ratingCount, ratingAvg: ratingSum / ratingCount };
}

export const TEST_LOGINS = {
  nusrat: {
    about: 'verified, a woman, with a seat booked and a share to pay',
    banglaName: 'নুসরাত জাহান',
    profile: { name: 'Nusrat Jahan', phone: '+8801700000001', gender: 'woman', ...rated(58, 12) },
  },
  tanvir: {
    about: 'verified, hosts a ride with a request waiting, takes bKash',
    banglaName: 'তানভীর আহমেদ',
    profile: {
      name: 'Tanvir Ahmed',
      phone: '+8801700000002',
      wallet: { provider: 'bkash', number: '01900000002' },
      ...rated(146, 31),
    },
  },
  farhana: {
    about: 'subscriber, hosts women-only rides',
    banglaName: 'ফারহানা ইসলাম',
    profile: {
      name: 'Farhana Islam',
      phone: '+8801700000003',
      gender: 'woman',
      ...subscribed(),
      ...rated(44, 9),
    },
  },
  imran: {
    about: 'verified, with no ratings yet',
    banglaName: 'ইমরান হোসেন',
    profile: { name: 'Imran Hossain', phone: '+8801700000004' },
  },
  sadia: {
    about: 'selfie pending',
    banglaName: 'সাদিয়া আফরিন',
    profile: { name: 'Sadia Afrin', phone: '+8801700000005', verification: 'pending' },
  },
  rafiq: {
    about: 'operator',
    banglaName: 'রফিক উদ্দিন',
    profile: { name: 'Rafiq Uddin', phone: '+8801700000009' },
  },
} satisfies Record<string, Login>;

export type LoginName = keyof typeof TEST_LOGINS;
export type Cast = Record<LoginName, User>;

/** Each login's name is also its user id. */
export async function createTestLogins(locale: Locale): Promise<Cast> {
  const entries = Object.entries(TEST_LOGINS).map(async ([id, { profile, banglaName }]) => {
    const create = id === 'rafiq' ? createOperator : createRider;
    const name = locale === 'bn' ? banglaName : profile.name;
    return [id, await create({ ...profile, id, name, locale })];
  });
  return Object.fromEntries(await Promise.all(entries));
}
