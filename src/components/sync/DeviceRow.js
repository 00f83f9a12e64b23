import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useActionMutation } from '../../hooks/useActionMutation';
import { useFormatter } from '../../hooks/useFormatter';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { toLocalDate } from '../../utils/localDate';
import { ListRow, Text, Touchable } from '../common';

function RemoveButton({ device }) {
  const { t } = useTranslation('sync');
  const { colors } = useTheme();
  const { api, account } = useServices();
  const { confirmAction, showToast } = useOverlay();
  const { id, name } = device;
  const removal = useActionMutation({
    async mutationFn() {
      await api.devices.revokeDevice(id);
      await account.requestRefresh();
      showToast(t('devices.removed', { name }));
    },
  });

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      icon: Smartphone,
      title: t('devices.removeTitle', { name }),
      message: t('devices.removeMessage'),
      confirmLabel: t('devices.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate();
    }
  }

  return removal.isPending ? (
    <ActivityIndicator color={colors.text} />
  ) : (
    <Touchable
      aria-label={t('devices.removeLabel', { name })}
      onPress={confirmRemoval}
      style={styles.remove}
    >
      <Text variant="captionStrong" color="danger">
        {t('devices.remove')}
      </Text>
    </Touchable>
  );
}

export function DeviceRow({ device }) {
  const { t } = useTranslation('sync');
  const { clock } = useServices();
  const { formatDate } = useFormatter();
  const { isLargeText } = useTheme();
  if (device.isCurrent) {
    return (
      <ListRow
        icon={Smartphone}
        title={device.name}
        value={t('devices.current')}
      />
    );
  }
  const linkedAt = Date.parse(device.linkedAt);
  const linkDate = toLocalDate(linkedAt, clock.getUtcOffsetMinutes(linkedAt));
  const removeButton = <RemoveButton device={device} />;
  return (
    <>
      <ListRow
        icon={Smartphone}
        title={device.name}
        subtitle={t('devices.addedOn', { date: formatDate(linkDate) })}
        trailing={!isLargeText && removeButton}
      />
      {isLargeText && <View style={styles.stackedButton}>{removeButton}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  remove: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  stackedButton: { alignItems: 'flex-end', paddingBottom: 8 },
});
