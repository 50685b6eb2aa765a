import { useMutation, useQuery } from '@tanstack/react-query';

import { pointSchema } from '@/domain/pin';
import type { Point } from '@/domain/point';
import { parseOrRefuse } from '@/domain/refusal';
import { MINUTE_MS } from '@/domain/time';
import { findCurrentPoint, hasDeniedLocation } from '@/services/location';

import type { Mutation } from './use-call';

/** Android would otherwise ask to switch location on at every return to the app. */
const QUIETLY = { mayShowUserSettingsDialog: false };

/** Where the phone is, for centring a map. It asks for permission once, and is null without it. */
export function useCurrentPoint(): Point | null {
  const { data } = useQuery({
    queryKey: ['current-point'],
    // A failure is kept as null. An error would be retried on focus, and Android's own prompt changes the focus.
    queryFn: async () =>
      (await hasDeniedLocation()) ? null : findCurrentPoint(QUIETLY).catch(() => null),
    staleTime: 5 * MINUTE_MS,
  });
  return data ?? null;
}

/** Finds the phone when asked, as a place to ride from or to. */
export function useLocate(): Mutation<void, Point> {
  return useMutation({
    mutationFn: async () => parseOrRefuse(pointSchema, await findCurrentPoint()),
  });
}
