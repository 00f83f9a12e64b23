import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { usePickedFile } from '../../hooks/usePickedFile';
import { useTask } from '../../hooks/useTask';

const CODE_ERRORS = ['recovery_code_wrong', 'recovery_code_length'];

/** The steps of a restore: pick a file, check its header, verify it, merge it. */
export function useRestore() {
  const { t } = useTranslation('backup');
  const { backup, restore, session } = useServices();
  const { confirmAction } = useOverlay();
  const [code, setCode] = useState('');

  const headerCheck = useTask(async file => {
    await backup.checkHeader(file);
    return file;
  });
  const verification = useTask(backup.verifyBackup);
  const merge = useTask(runMerge, { cancelledMessage: t('restore.cancelled') });
  const picker = usePickedFile({
    onPick(file) {
      verification.cancel();
      merge.cancel();
      headerCheck.start(file);
    },
  });
  const source = { file: picker.file, code };

  /** False again once a first attempt has erased the phone. */
  const needsErasure = () => session.store.getState().status === 'keyMissing';

  async function runMerge(input, options) {
    const run = needsErasure()
      ? restore.eraseAndRestore
      : restore.restoreBackup;
    try {
      return await run(input, options);
    } finally {
      picker.clearFile(input.file);
    }
  }

  async function startMerge() {
    const isConfirmed =
      !needsErasure() ||
      (await confirmAction({
        title: t('restore.erase.title'),
        message: t('restore.erase.message'),
        confirmLabel: t('restore.erase.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      merge.start(source);
    }
  }

  const isCodeError = CODE_ERRORS.includes(verification.error?.code);
  const fileError =
    headerCheck.error ??
    merge.error ??
    (isCodeError ? null : verification.error);

  return {
    picker,
    verification,
    merge,
    code,
    fileError,
    codeError: isCodeError ? verification.error : null,
    /** The picked file, while nothing is known to be wrong with it. */
    file: !fileError && headerCheck.result === picker.file ? picker.file : null,
    changeCode(text) {
      setCode(text);
      verification.cancel();
    },
    startVerification: () => verification.start(source),
    startMerge,
    needsErasure: needsErasure(),
  };
}
