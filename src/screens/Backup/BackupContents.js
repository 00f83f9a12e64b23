import { useTranslation } from 'react-i18next';
import { CountList } from '../../components/transfer/CountList';

/** @param {{contents: import('../../services/backup/backup').BackupContents}} props */
export function BackupContents({ contents }) {
  const { t } = useTranslation('backup');
  return (
    <>
      <CountList
        title={t('contents')}
        counts={{
          journals: contents.journalCount,
          entries: contents.entryCount,
          summaries: contents.summaryCount,
          memos: contents.memoCount,
        }}
      />
      <CountList
        title={t('transfer:leftOut')}
        tone="warning"
        counts={{ unreadable: contents.omittedCount }}
        footnote={t('omitted')}
      />
    </>
  );
}
