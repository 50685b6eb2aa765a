import * as SMS from 'expo-sms';
import { Linking } from 'react-native';

import { Refusal } from '@/domain/refusal';

export type SmsDraft = { to: { phone: string }[]; text: string };

/** Opens the phone's SMS app, filled in. Android never says whether the message was then sent. */
export async function openComposer({ to, text }: SmsDraft): Promise<void> {
  const numbers = to.map(({ phone }) => phone);
  try {
    await SMS.sendSMSAsync(numbers, text);
  } catch {
    throw new Refusal('no_sms_app');
  }
}

export async function dial(number: string): Promise<void> {
  try {
    await Linking.openURL(`tel:${number}`);
  } catch {
    throw new Refusal('no_dialler');
  }
}
