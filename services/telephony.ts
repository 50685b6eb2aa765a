import * as SMS from 'expo-sms';
import { Linking } from 'react-native';

import { Refusal } from '@/domain/refusal';
import { EMERGENCY_NUMBER } from '@/domain/sos';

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

export async function dialEmergencyNumber(): Promise<void> {
  try {
    await Linking.openURL(`tel:${EMERGENCY_NUMBER}`);
  } catch {
    throw new Refusal('no_dialler');
  }
}
