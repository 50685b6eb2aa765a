// Only a reminder is written ahead. Any other notice is due on arrival, whatever a phone's clock says.
import type { Notice } from './notice';
import type { Instant } from './time';

export function isDue(notice: Notice, now: Instant): boolean {
  return notice.kind !== 'reminder' || notice.dueAt <= now;
}

/** What a phone has yet to show: the reminders still ahead, and news that has been neither shown nor read. */
export function noticesToShow(notices: Notice[], shownIds: string[], now: Instant): Notice[] {
  return notices.flatMap((notice) => {
    if (notice.kind === 'reminder') return notice.dueAt > now ? [notice] : [];
    if (notice.isRead || shownIds.includes(notice.id)) return [];
    return [{ ...notice, dueAt: Math.min(notice.dueAt, now) }];
  });
}
