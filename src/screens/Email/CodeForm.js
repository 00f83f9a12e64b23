import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, TextField } from '../../components/common';
import { useOverlay } from '../../context/OverlayContext';
import { useEmailErrorText, useEmailMutation } from './useEmail';

const CODE_LENGTH = 6;

export function CodeForm({ address, onConfirmed, onChangeAddress }) {
  const { t, i18n } = useTranslation('email');
  const { showToast } = useOverlay();
  const getErrorText = useEmailErrorText();
  const [code, setCode] = useState('');
  const confirmation = useEmailMutation(
    emailApi => emailApi.confirmCode(code),
    () => {
      showToast(t('code.confirmed'));
      onConfirmed();
    },
  );
  const resending = useEmailMutation(
    emailApi => emailApi.requestCode({ address, language: i18n.language }),
    () => {
      setCode('');
      showToast(t('code.resent'));
    },
  );

  function confirmCode() {
    resending.reset();
    confirmation.mutate();
  }

  function resendCode() {
    confirmation.reset();
    resending.mutate();
  }

  return (
    <>
      <TextField
        label={t('code.label')}
        variant="heading"
        value={code}
        // A pasted code may hold spaces, so `maxLength` would cut off digits.
        onChangeText={text =>
          setCode(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        error={getErrorText(confirmation.error ?? resending.error)}
        hint={t('code.hint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button
        label={t('code.submit')}
        isLoading={confirmation.isPending}
        isDisabled={code.length < CODE_LENGTH || resending.isPending}
        onPress={confirmCode}
      />
      <View>
        <Button
          label={t('code.resend')}
          variant="plain"
          isLoading={resending.isPending}
          isDisabled={confirmation.isPending}
          onPress={resendCode}
        />
        <Button
          label={t('code.changeAddress')}
          variant="plain"
          onPress={onChangeAddress}
        />
      </View>
    </>
  );
}
