import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export function createKeepAwake() {
  return {
    activate() {
      activateKeepAwakeAsync();
    },
    deactivate() {
      deactivateKeepAwake();
    },
  };
}
