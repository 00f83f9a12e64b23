import { createContext, useContext } from 'react';

export const OverlayContext = createContext(null);

/**
 * @returns {{
 *   confirmAction: (dialog: {title: string, message?: string, confirmLabel: string, cancelLabel?: string, icon?: Function, isDestructive?: boolean}) => Promise<boolean>,
 *   showActionSheet: (sheet: {title?: string, actions: object[]}) => void,
 *   showToast: (message: string, options?: {tone?: 'success' | 'warning' | 'danger'}) => void,
 *   closeModals: () => void,
 * }} An action has the props of `ListRow`.
 */
export function useOverlay() {
  return useContext(OverlayContext);
}
