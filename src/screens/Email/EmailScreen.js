import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconSquare,
  OfflineBanner,
  PageTitle,
  QueryFallback,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { AddressForm } from './AddressForm';
import { CodeForm } from './CodeForm';
import { ConfirmedAddress } from './ConfirmedAddress';
import { useEmailQuery } from './useEmail';

export function EmailScreen() {
  const { t } = useTranslation('email');
  const emailQuery = useEmailQuery();
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <OfflineBanner message={t('offline')} />
      {emailQuery.data ? (
        <EmailSteps emailSettings={emailQuery.data} />
      ) : (
        <QueryFallback query={emailQuery} />
      )}
    </Screen>
  );
}

function EmailSteps({ emailSettings: { address, pendingAddress } }) {
  const { t } = useTranslation('email');
  // Held here, because the server forgets a pending address when its code expires.
  const [codeAddress, setCodeAddress] = useState(pendingAddress);
  const [isEditing, setIsEditing] = useState(false);

  function showCodeForm(sentAddress) {
    setCodeAddress(sentAddress);
    setIsEditing(false);
  }

  if (codeAddress && !isEditing) {
    return (
      <>
        <PageTitle
          variant="heading"
          title={t('code.title')}
          subtitle={t('code.message', { address: codeAddress })}
        />
        <CodeForm
          address={codeAddress}
          onConfirmed={() => setCodeAddress(null)}
          onChangeAddress={() => setIsEditing(true)}
        />
      </>
    );
  }
  return (
    <>
      <IconSquare icon={ShieldCheck} size={52} />
      <PageTitle
        variant="heading"
        title={t('headline')}
        subtitle={t('introduction')}
      />
      {address && !isEditing ? (
        <ConfirmedAddress
          address={address}
          onChangeAddress={() => setIsEditing(true)}
        />
      ) : (
        <AddressForm
          initialAddress={codeAddress ?? ''}
          onCodeSent={showCodeForm}
          onCancel={address && (() => showCodeForm(null))}
        />
      )}
    </>
  );
}
