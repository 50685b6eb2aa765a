/**
 * Waits for every task before it reports any failure. `Promise.all` would answer at the first, and
 * Cloud Functions take the processor away from whatever is still running after the answer.
 */
export async function finishAll(tasks: Promise<unknown>[]): Promise<void> {
  const outcomes = await Promise.allSettled(tasks);
  const failures = outcomes.flatMap((outcome) =>
    outcome.status === 'rejected' ? [outcome.reason] : [],
  );
  if (failures.length === 1) throw failures[0];
  if (failures.length > 1) throw new AggregateError(failures, `${failures.length} tasks failed.`);
}
