import NetInfo from '@react-native-community/netinfo';

/** @returns {import('./interfaces').Network} */
export function createNetwork() {
  // The default reachability check polls a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasOnline;
      // NetInfo repeats the first state and reports changes of interface too.
      return NetInfo.addEventListener(({ isConnected }) => {
        // Null means unknown, and a request is the way to find out.
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
