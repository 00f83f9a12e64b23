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
  const { session, sync } = useServices();
  const { confirmAction } = useOverlay();
  // The server erases an account together with its last device.
  const isLinked = useAccount()?.deviceCount > 1;
  const mutation = useActionMutation({ mutationFn: name => session[name]() });
  const preparation = useActionMutation({
    mutationFn: () => sync.prepareForErase(),
  });
  const pendingName = [mutation, preparation].find(
    ({ isPending }) => isPending,
  )?.variables;

  async function confirmAndRun(
    { name, icon, isDestructive },
    { unsentCount = 0, memoCount = 0 } = {},
  ) {
    const paragraphs = [
      t(`${name}.message`, { context: isLinked ? 'linked' : undefined }),
      unsentCount > 0 && t('signOutAndErase.unsent', { total: unsentCount }),
      memoCount > 0 && t('signOutAndErase.memos', { total: memoCount }),
    ];
    const isConfirmed = await confirmAction({
      icon,
      isDestructive,
      title: t(`${name}.title`),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t(`${name}.confirm`),
    });
    if (isConfirmed) {
      mutation.mutate(name);
    }
  }

  function startAction(action) {
    if (action.name === 'signOutAndErase' && isLinked) {
      // Syncs what it can first, so that the dialog counts only real losses.
      preparation.mutate(action.name, {
        onSuccess: losses => confirmAndRun(action, losses),
      });
    } else {
      confirmAndRun(action);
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
          isDisabled={pendingName !== undefined}
          hasChevron={false}
          trailing={
            pendingName === action.name && (
              <ActivityIndicator color={colors.text} />
            )
          }
          onPress={() => startAction(action)}
        />
      ))}
    </ListGroup>
  );
}
