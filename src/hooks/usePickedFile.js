import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '../context/ServicesContext';
import { logError } from '../utils/logError';

const removeCopy = (files, file) =>
  files.remove(file.path).catch(error => logError('removePickedFile', error));

/**
 * The picker's copy of a file, which is removed when another replaces it, on
 * `clearFile` and when the screen closes.
 */
export function usePickedFile({ onPick }) {
  const { filePicker, files } = useAdapters();
  const [file, setFile] = useState(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      if (file) {
        removeCopy(files, file);
      }
    };
  }, [files, file]);

  const picking = useMutation({
    async mutationFn() {
      const pickedFile = await filePicker.pickFile();
      if (pickedFile && isMountedRef.current) {
        setFile(pickedFile);
        onPick(pickedFile);
      } else if (pickedFile) {
        await removeCopy(files, pickedFile);
      }
    },
  });

  return {
    file,
    isPicking: picking.isPending,
    error: picking.error && { code: 'picker_failed' },
    pickFile: () => picking.mutate(),
    /** Does nothing if another file has been picked since `usedFile`. */
    clearFile: usedFile =>
      setFile(currentFile => (currentFile === usedFile ? null : currentFile)),
  };
}
