import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Until the system has said otherwise, the phone counts as online. */
export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  // NetInfo would otherwise poll a Google address on the rider's data.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}

export function watchForeground(onChange: (isInFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => subscription.remove();
}
