import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useAdapters } from '../../context/ServicesContext';
import { useIsLocked } from '../../hooks/useLock';
import { LockScreen } from './LockScreen';

/**
 * Covers `children` while the app is locked. They stay mounted, so a recording
 * continues and a draft stays open. The cover has no animation, and lies above
 * native sheets, which a view in the root controller would not.
 */
export function LockGate({ children }) {
  const isLocked = useIsLocked();
  const { appState } = useAdapters();
  const isInBackground = useSyncExternalStore(
    appState.subscribe,
    () => appState.getState() === 'background',
  );
  const { width, height } = useSafeAreaFrame();
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          {/* Above a full-screen modal the overlay attaches to the key window, and
              there is none in the background. It is mounted again on return. */}
          <FullWindowOverlay
            key={isInBackground ? 'background' : 'foreground'}
            unstable_accessibilityContainerViewIsModal
          >
            <View aria-modal style={{ width, height }}>
              <LockScreen />
            </View>
          </FullWindowOverlay>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0 },
});
