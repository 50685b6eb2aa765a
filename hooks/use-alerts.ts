import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { CREATE_ALERT } from '@/domain/calls/search';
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

/** Every try from one screen carries the same id, so a retry makes one alert. */
export function useCreateAlert(journey: Journey): Mutation {
  const [alertId] = useState(newId);
  return useMutation({ mutationFn: () => callServer(CREATE_ALERT, { alertId, journey }) });
}

export function useRemoveAlert(): Mutation<string> {
  return useMutation({ mutationFn: removeAlert });
}
