import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

function getActiveListeners() {
  const { calls, results } = AppState.addEventListener.mock;
  return calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
}

/** Reports 'active', 'inactive' or 'background' through the preset's AppState mock. */
export function changeAppState(appState) {
  return act(async () => {
    getActiveListeners().forEach(listener => listener(appState));
  });
}
