import { orderBy, where } from 'firebase/firestore';

import { paths } from '@/domain/paths';
import type { Alert } from '@/domain/search/alert';

import { querySource, type Source } from './sources';
import { save } from './writes';

export function alertsSource(userId: string): Source<Alert[]> {
  return querySource(paths.alerts, userId, [where('userId', '==', userId), orderBy('expiresAt')]);
}

export function removeAlert(alertId: string): Promise<void> {
  return save({ path: `${paths.alerts}/${alertId}`, remove: true });
}
