import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useActionMutation } from '../../hooks/useActionMutation';
import { useSetting } from '../../hooks/useAppStores';
import { useBiometricsMethod } from '../../hooks/useLock';
import { METHOD_ICONS } from './methodIcons';

/** The lock's switch in Settings. */
export function LockRow() {
  const { t } = useTranslation('lock');
  const { lock } = useServices();
  const isEnabled = useSetting('lockEnabled');
  const method = useBiometricsMethod();
  const change = useActionMutation({ mutationFn: lock.setEnabled });
  const hasNoPasscode = method === 'none';
  return (
    <SwitchRow
      icon={METHOD_ICONS[method]}
      title={t(`setting.${method}`)}
      subtitle={hasNoPasscode ? t('needsPasscode') : undefined}
      isOn={change.isPending ? change.variables : isEnabled}
      isDisabled={change.isPending || (hasNoPasscode && !isEnabled)}
      onChange={change.mutate}
    />
  );
}
