import FileLock from 'lucide-react-native/icons/file-lock';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  QueryFallback,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { useEntryQuery } from '../../hooks/useEntries';
import { useEntryActions } from '../../hooks/useEntryActions';
import { EntryEditor } from './EntryEditor';

/** Opens the entry `entryId`, or a new entry in `journalId`. */
export function EntryDetailScreen({ navigation, route }) {
  const { t } = useTranslation('entries');
  const { entryId, journalId } = route.params;
  const entryQuery = useEntryQuery(entryId);
  const { confirmDeletion } = useEntryActions({ onDeleted: navigation.goBack });
  const entry = entryQuery.data;

  if (!entryId || (entry && !entry.isUnreadable)) {
    return (
      <EntryEditor
        key={entryId ?? journalId}
        initialEntry={entry}
        journalId={journalId}
      />
    );
  }

  return (
    <Screen background="surface">
      <ScreenHeader />
      {entry === undefined && <QueryFallback query={entryQuery} />}
      {entry === null && (
        <EmptyState icon={FileX} tone="neutral" title={t('deleted')} />
      )}
      {entry?.isUnreadable && (
        <EmptyState
          icon={FileLock}
          tone="warning"
          title={t('unreadable.preview')}
          message={t('unreadable.message')}
          action={{
            label: t('deletion.confirm'),
            variant: 'plainDanger',
            onPress: () => confirmDeletion(entry),
          }}
        />
      )}
    </Screen>
  );
}
