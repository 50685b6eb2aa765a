import { CREATE_ALERT } from '@/domain/calls/search';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';
import { MAX_ALERTS, newAlert } from '@/domain/search/alert';

import { defineAction } from '../action';

export const createAlert = defineAction(CREATE_ALERT, async ({ server, user, request, now }) => {
  const alert = newAlert(`${user.id}_${request.alertId}`, request.journey, user, now);
  const alerts = server.db.collection(paths.alerts);

  await server.db.runTransaction(async (tx) => {
    const waiting = await tx.get(
      alerts.where('userId', '==', user.id).where('expiresAt', '>', now),
    );
    if (waiting.docs.some(({ id }) => id === alert.id)) return;
    if (waiting.size >= MAX_ALERTS) throw new Refusal('too_many_alerts');
    tx.set(alerts.doc(alert.id), alert);
  });
});
