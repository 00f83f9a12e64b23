import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailRequest } from '../../api/generated/schemas';
import { Button, TextField } from '../../components/common';
import { useEmailErrorText, useEmailMutation } from './useEmail';

export function AddressForm({ initialAddress, onCodeSent, onCancel }) {
  const { t, i18n } = useTranslation('email');
  const getErrorText = useEmailErrorText();
  const [address, setAddress] = useState(initialAddress);
  const [isInvalid, setIsInvalid] = useState(false);
  const codeRequest = useEmailMutation(
    (emailApi, request) => emailApi.requestCode(request),
    ({ pendingAddress }) => onCodeSent(pendingAddress),
  );

  function changeAddress(text) {
    setAddress(text);
    setIsInvalid(false);
  }

  function submitAddress() {
    const request = EmailRequest.safeParse({
      address: address.trim(),
      language: i18n.language,
    });
    setIsInvalid(!request.success);
    if (request.success && !codeRequest.isPending) {
      codeRequest.mutate(request.data);
    }
  }

  return (
    <>
      <TextField
        label={t('address.label')}
        icon={Mail}
        value={address}
        onChangeText={changeAddress}
        onSubmitEditing={submitAddress}
        error={
          isInvalid
            ? t('errors.invalid_request')
            : getErrorText(codeRequest.error)
        }
        hint={t('address.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button
        label={t('address.submit')}
        isLoading={codeRequest.isPending}
        onPress={submitAddress}
      />
      {onCancel && (
        <Button label={t('common:cancel')} variant="plain" onPress={onCancel} />
      )}
    </>
  );
}
