import AudioLines from 'lucide-react-native/icons/audio-lines';
import BookX from 'lucide-react-native/icons/book-x';
import { useTranslation } from 'react-i18next';
import { CalendarButton } from '../../components/calendar/CalendarButton';
import {
  EmptyState,
  QueryFallback,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { EntryList } from '../../components/entries/EntryList';
import { useEntriesQuery } from '../../hooks/useEntries';
import {
  isJournalWritable,
  useJournal,
  useJournalsQuery,
} from '../../hooks/useJournals';
import { JournalMenuButton } from './JournalMenuButton';
import { JournalOverview } from './JournalOverview';
import { JournalToolbar } from './JournalToolbar';

export function JournalDetailScreen({ route }) {
  const { t } = useTranslation('journals');
  const { journalId } = route.params;
  const journalsQuery = useJournalsQuery();
  const journal = useJournal(journalId);
  const entriesQuery = useEntriesQuery(journalId);

  if (!journal) {
    return (
      <Screen>
        <ScreenHeader />
        {journalsQuery.data ? (
          <EmptyState icon={BookX} tone="neutral" title={t('deleted')} />
        ) : (
          <QueryFallback query={journalsQuery} />
        )}
      </Screen>
    );
  }

  const isWritable = isJournalWritable(journal);
  const entries = entriesQuery.data?.pages.flatMap(page => page.items);
  const hasEntries = entries?.length > 0;

  function loadNextPage() {
    if (entriesQuery.hasNextPage) {
      entriesQuery.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <Screen
      isScrollable={!hasEntries}
      footer={isWritable && <JournalToolbar journal={journal} />}
    >
      <ScreenHeader
        right={
          <>
            <CalendarButton journal={journal} />
            <JournalMenuButton journal={journal} />
          </>
        }
      />
      {hasEntries ? (
        <EntryList
          entries={entries}
          header={<JournalOverview journal={journal} />}
          onEndReached={loadNextPage}
        />
      ) : (
        <JournalOverview journal={journal} />
      )}
      {!entries && <QueryFallback query={entriesQuery} />}
      {entries?.length === 0 && (
        <EmptyState
          icon={AudioLines}
          tintColor={journal.color}
          title={t('noEntries.title')}
          message={isWritable ? t('noEntries.message') : undefined}
        />
      )}
    </Screen>
  );
}
