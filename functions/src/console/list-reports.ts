import { LIST_REPORTS } from '@/domain/calls/console';
import type { ReportEntry } from '@/domain/console';
import { paths } from '@/domain/paths';
import type { Report } from '@/domain/report';

import { defineAction } from '../action';
import type { Server } from '../server';
import { readPage } from './read-page';
import { suspendedNumberRef } from '../users/suspended-number';

const REPORTS_A_PAGE = 10;

async function toEntry(server: Server, report: Report): Promise<ReportEntry> {
  const { id, reason, details, messageBody, status, createdAt, people } = report;
  const reporter = people.find((person) => person.id === report.reporterId) ?? null;
  const reported = people.find((person) => person.id === report.reportedId);
  const entry = { id, reason, details, messageBody, status, createdAt, reporter };
  if (!reported) return { ...entry, reported: null };

  const suspension = await suspendedNumberRef(server, reported.phone).get();
  return { ...entry, reported: { ...reported, isSuspended: suspension.exists } };
}

export const listReports = defineAction(LIST_REPORTS, async ({ server, request }) => {
  const reports = server.db.collection(paths.reports);
  const groups = ['open', 'closed'].map((status) => reports.where('status', '==', status));
  const page = await readPage<Report>(
    { groups, timeField: 'createdAt', direction: 'desc', pageSize: REPORTS_A_PAGE },
    request.after,
  );
  const entries = await Promise.all(page.entries.map((report) => toEntry(server, report)));
  return { entries, next: page.next };
});
