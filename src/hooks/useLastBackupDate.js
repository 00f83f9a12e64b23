import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

/** A local date; null before the first backup, and undefined while it loads. */
export function useLastBackupDate() {
  const { backup } = useServices();
  return useQuery({
    queryKey: ['local', 'lastBackupDate'],
    queryFn: () => backup.getLastBackupDate(),
  }).data;
}
