import { AppState } from 'react-native';

import { watchForeground } from './connection';

/** An iPhone's "inactive", as under a permission prompt, still counts as in front. */
export function isInFront(): boolean {
  return AppState.currentState !== 'background';
}

export function untilInFront(): Promise<void> {
  return new Promise((resolve) => {
    if (isInFront()) return resolve();
    const stopWatching = watchForeground((hasReturned) => {
      if (!hasReturned) return;
      stopWatching();
      resolve();
    });
  });
}
