import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

function setAppState(state) {
  AppState.currentState = state;
  act(() => [...listeners].forEach((listener) => listener(state)));
}

/** The user locks the screen, or another app comes to the front. */
export const leaveApp = () => setAppState('background');

export const returnToApp = () => setAppState('active');

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});
