import { useMutation } from '@tanstack/react-query';
import { useOverlay } from '../context/OverlayContext';
import { useErrorText } from './useErrorText';

/** `useMutation` that reports a failure in a toast, with the error texts of `namespace`. */
export function useActionMutation({ namespace, ...options }) {
  const { showToast } = useOverlay();
  const getErrorText = useErrorText(namespace);
  return useMutation({
    ...options,
    onError: error => showToast(getErrorText(error), { tone: 'danger' }),
  });
}
