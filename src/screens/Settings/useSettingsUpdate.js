import { useServices } from '../../context/ServicesContext';
import { useActionMutation } from '../../hooks/useActionMutation';

/** Returns `updateSettings(changes)`, which reports a failed save in a toast. */
export function useSettingsUpdate() {
  const { settings } = useServices();
  return useActionMutation({ mutationFn: settings.update }).mutate;
}
