import { CLOSE_REPORT } from '@/domain/calls/console';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';
import type { Report } from '@/domain/report';

import { forgetInReport } from '../account/forget-in-cases';
import { defineAction } from '../action';
import { dataOf } from '../snapshots';

export const closeReport = defineAction(CLOSE_REPORT, async ({ server, user, request }) => {
  const ref = server.db.collection(paths.reports).doc(request.reportId);
  const report = dataOf<Report>(await ref.get());
  if (!report) throw new Refusal('case_gone');
  if (report.reportedId === user.id) throw new Refusal('own_case');

  await ref.update({ status: 'closed' });
  await forgetInReport(server, report);
});
