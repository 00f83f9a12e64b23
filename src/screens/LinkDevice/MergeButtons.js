import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useActionMutation } from '../../hooks/useActionMutation';

export function MergeButtons() {
  const { t } = useTranslation('link');
  const { linkJoining } = useServices();
  const decision = useActionMutation({
    mutationFn: isConfirmed =>
      isConfirmed ? linkJoining.confirmMerge() : linkJoining.reset(),
  });
  return (
    <>
      <Button
        label={t('merge.confirm')}
        onPress={() => decision.mutate(true)}
      />
      <Button
        variant="plain"
        label={t('common:cancel')}
        onPress={() => decision.mutate(false)}
      />
    </>
  );
}
