import * as Haptics from 'expo-haptics';

import { reportFailure } from './failures';

export function feelHoldStart(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy).catch(reportFailure);
}

export function feelHoldDone(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(reportFailure);
}
