import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Banner, ListGroup, ListRow } from '../../components/common';
import { useOverlay } from '../../context/OverlayContext';
import { useEmailErrorText, useEmailMutation } from './useEmail';

export function ConfirmedAddress({ address, onChangeAddress }) {
  const { t } = useTranslation('email');
  const { confirmAction, showToast } = useOverlay();
  const getErrorText = useEmailErrorText();
  const removal = useEmailMutation(
    async emailApi => {
      await emailApi.deleteEmail();
      return { isAvailable: true, address: null, pendingAddress: null };
    },
    () => showToast(t('removal.done')),
  );

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      icon: MailX,
      title: t('removal.title'),
      message: t('removal.message'),
      confirmLabel: t('removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate();
    }
  }

  return (
    <>
      {removal.isError && (
        <Banner tone="danger" message={getErrorText(removal.error)} />
      )}
      <ListGroup footnote={t('address.hint')}>
        <ListRow icon={MailCheck} title={address} subtitle={t('confirmed')} />
        <ListRow
          icon={Pencil}
          title={t('changeAddress')}
          onPress={onChangeAddress}
        />
        <ListRow
          icon={MailX}
          title={t('removal.open')}
          isDestructive
          isDisabled={removal.isPending}
          onPress={confirmRemoval}
        />
      </ListGroup>
    </>
  );
}
