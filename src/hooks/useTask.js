import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useOverlay } from '../context/OverlayContext';
import { useAdapters } from '../context/ServicesContext';

/**
 * A mutation for long work: `runTask(input, {signal, onProgress})`. It keeps the
 * screen awake, and is cancelled by `cancel` or by leaving the screen. A task
 * that can stop half done gives the `cancelledMessage` that says so.
 */
export function useTask(runTask, { onSuccess, cancelledMessage } = {}) {
  const { keepAwake } = useAdapters();
  const { showToast } = useOverlay();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef(null);

  const mutation = useMutation({
    mutationFn(input) {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setProgress(0);
      const onProgress = value => signal.aborted || setProgress(value);
      return runTask(input, { signal, onProgress });
    },
    onError(error) {
      if (error.code === 'cancelled' && cancelledMessage) {
        showToast(cancelledMessage, { tone: 'warning' });
      }
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  useEffect(() => {
    if (mutation.isPending) {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }
  }, [keepAwake, mutation.isPending]);

  return {
    progress,
    isRunning: mutation.isPending,
    result: mutation.data,
    error: mutation.error,
    start: input => mutation.mutate(input, { onSuccess }),
    /** Also forgets the result or the error. */
    cancel() {
      controllerRef.current?.abort();
      mutation.reset();
    },
  };
}
