import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { REPORT_RIDER } from '@/domain/calls/safety';
import type { Complaint } from '@/domain/report';
import { callServer } from '@/services/call-server';
import { newId } from '@/services/ids';

import type { Mutation } from './use-call';

type Subject = { rideId: string; riderId: string; messageId: string | null };

/** One id serves every try, so that a lost reply does not file the report twice. */
export function useReport(subject: Subject): Mutation<Complaint> {
  const [id] = useState(() => newId());
  return useMutation({
    mutationFn: (complaint: Complaint) =>
      callServer(REPORT_RIDER, { id, ...subject, ...complaint }),
  });
}
