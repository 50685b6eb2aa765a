import { isRefusal } from '@/domain/refusal';

import { parts } from './parts';

/** Reports a fault. A rule saying no, or a lost connection, is not one. */
export function reportFailure(error: Error): void {
  if (isRefusal(error, 'unexpected')) parts().crashReporter.report(error, null);
}
