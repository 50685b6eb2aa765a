import type { Billing } from './billing';
import type { CrashReporter } from './crash-reporter';
import type { FaceCounter } from './face-counter';
import type { Firebase } from './firebase';
import type { Push } from './push';
import type { Tracker } from './tracker';

/** What an entry point hands in. */
export type Parts = {
  firebase: Firebase;
  push: Push;
  /** Null while no store sells the subscription. */
  billing: Billing | null;
  crashReporter: CrashReporter;
  faceCounter: FaceCounter;
  tracker: Tracker;
  /** Where riders reach an operator. */
  supportPhone: string;
};

// Held here and not in a React context, because the background location task runs with no React tree.
let handedIn: Parts | null = null;

export function handIn(parts: Parts): void {
  handedIn = parts;
}

export function parts(): Parts {
  if (!handedIn) throw new Error('No entry point has handed the parts in.');
  return handedIn;
}
