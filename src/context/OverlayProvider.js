import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { ActionSheet } from '../components/common/ActionSheet';
import { ConfirmationDialog } from '../components/common/ConfirmationDialog';
import { Toast } from '../components/common/Toast';
import { useIsLocked } from '../hooks/useLock';
import { OverlayContext } from './OverlayContext';
import { useServices } from './ServicesContext';

const NO_OVERLAYS = { dialog: null, sheet: null, toast: null };

function createOverlayController() {
  const store = createStore(() => NO_OVERLAYS);

  /** Closes the dialog and the sheet; an open dialog resolves to `isConfirmed`. */
  function closeModals(isConfirmed = false) {
    store.getState().dialog?.resolve(isConfirmed);
    store.setState({ dialog: null, sheet: null });
  }

  function openModal(state) {
    closeModals();
    Keyboard.dismiss();
    store.setState(state);
  }

  return {
    store,
    closeModals,
    confirmAction: dialog =>
      new Promise(resolve => openModal({ dialog: { ...dialog, resolve } })),
    showActionSheet: sheet => openModal({ sheet }),
    showToast: (message, { tone = 'success' } = {}) =>
      store.setState({ toast: { message, tone } }),
    hideToast: () => store.setState({ toast: null }),
  };
}

export function OverlayProvider({ children }) {
  const { session } = useServices();
  const [controller] = useState(createOverlayController);
  const overlays = useStore(controller.store);
  // An overlay mounted after the lock screen would lie above it.
  const { dialog, sheet, toast } = useIsLocked() ? NO_OVERLAYS : overlays;

  // A dialog or sheet refers to a screen that a session change unmounts.
  useEffect(
    () =>
      session.store.subscribe((state, previousState) => {
        if (state.status !== previousState.status) {
          controller.closeModals();
        }
      }),
    [session, controller],
  );

  return (
    <OverlayContext value={controller}>
      <View
        collapsable={false}
        aria-hidden={Boolean(dialog || sheet)}
        style={styles.content}
      >
        {children}
      </View>
      {sheet && (
        <ActionSheet {...sheet} onClose={() => controller.closeModals()} />
      )}
      {dialog && (
        <ConfirmationDialog {...dialog} onClose={controller.closeModals} />
      )}
      {toast && <Toast toast={toast} onHide={controller.hideToast} />}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
