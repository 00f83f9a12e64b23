import Eraser from 'lucide-react-native/icons/eraser';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListGroup, ListRow } from '../../components/common';
import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useActionMutation } from '../../hooks/useActionMutation';
import { useAccount } from '../../hooks/useAppStores';
import { useTheme } from '../../theme';

/** Each name is both a method of the session and a key of the texts. */
const ACTIONS = [
  { name: 'signOut', icon: LogOut, isDestructive: false },
  { name: 'signOutAndErase', icon: Eraser, isDestructive: true },
  { name: 'deleteAccount', icon: Trash2, isDestructive: true },
];

export function AccountSection() {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const { session } = useServices();
  const { confirmAction } = useOverlay();
  // The server erases an account together with its last device.
  const context = useAccount()?.deviceCount > 1 ? 'linked' : undefined;
  const mutation = useActionMutation({ mutationFn: name => session[name]() });

  async function confirmAndRun({ name, icon, isDestructive }) {
    const isConfirmed = await confirmAction({
      icon,
      isDestructive,
      title: t(`${name}.title`),
      message: t(`${name}.message`, { context }),
      confirmLabel: t(`${name}.confirm`),
    });
    if (isConfirmed) {
      mutation.mutate(name);
    }
  }

  return (
    <ListGroup title={t('sections.account')}>
      {ACTIONS.map(action => (
        <ListRow
          key={action.name}
          icon={action.icon}
          title={t(`${action.name}.open`)}
          isDestructive={action.isDestructive}
          isDisabled={mutation.isPending}
          hasChevron={false}
          trailing={
            mutation.isPending &&
            mutation.variables === action.name && (
              <ActivityIndicator color={colors.text} />
            )
          }
          onPress={() => confirmAndRun(action)}
        />
      ))}
    </ListGroup>
  );
}
