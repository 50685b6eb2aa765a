import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { CREATE_ALERT } from '@/domain/calls/search';
import { watchesFor } from '@/domain/commute';
import type { Alert } from '@/domain/search/alert';
import type { Journey } from '@/domain/search/journey';
import { alertsSource, removeAlert } from '@/services/alerts';
import { callServer } from '@/services/call-server';
import { newId } from '@/services/ids';

import type { Mutation } from './use-call';
import { type Loadable, useLive } from './use-live';
import { useNow } from './use-now';
import { useUser } from './use-profile';

export function useAlerts(): Loadable<Alert[]> {
  const alerts = useLive(alertsSource(useUser().id));
  const now = useNow();
  return { ...alerts, data: alerts.data?.filter((alert) => alert.expiresAt > now) };
}

/** Whether an alert watches for this journey, and the way to set one. */
export function useJourneyAlert(journey: Journey): { isSet: boolean; create: Mutation } {
  const alerts = useAlerts().data ?? [];
  const now = useNow();
  // The id lasts until it has made an alert, so a retry makes no second one.
  const [alertId, setAlertId] = useState(newId);
  const create = useMutation({
    mutationFn: () => callServer(CREATE_ALERT, { alertId, journey }),
    onSuccess: () => setAlertId(newId()),
  });

  const isListed = alerts.some((alert) => watchesFor(alert, journey, now));
  // The reply stands in only until the listener has the alert, which can then end or be removed.
  const { isSuccess, reset } = create;
  useEffect(() => {
    if (isListed && isSuccess) reset();
  }, [isListed, isSuccess, reset]);

  return { isSet: isListed || isSuccess, create };
}

export function useRemoveAlert(): Mutation<string> {
  return useMutation({ mutationFn: removeAlert });
}
