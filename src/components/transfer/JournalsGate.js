import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { useJournalsQuery } from '../../hooks/useJournals';
import { EmptyState, QueryFallback, Screen } from '../common';

/** Renders `children(journals)` once there is a journal to export. */
export function JournalsGate({ children }) {
  const { t } = useTranslation('transfer');
  const query = useJournalsQuery();
  if (query.data?.length > 0) {
    return children(query.data);
  }
  return (
    <Screen>
      {query.data ? (
        <EmptyState
          icon={BookOpen}
          title={t('noJournals.title')}
          message={t('noJournals.message')}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
