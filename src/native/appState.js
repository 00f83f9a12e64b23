import { AppState } from 'react-native';

// iOS can also report 'unknown' while the app launches.
const normalizeState = state =>
  state === 'active' || state === 'background' ? state : 'inactive';

/** @returns {import('./interfaces').AppState} */
export function createAppState() {
  return {
    getState: () => normalizeState(AppState.currentState),

    subscribe(listener) {
      const subscription = AppState.addEventListener('change', state =>
        listener(normalizeState(state)),
      );
      return () => subscription.remove();
    },
  };
}
