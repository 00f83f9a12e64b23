import Clock from 'lucide-react-native/icons/clock';
import Import from 'lucide-react-native/icons/import';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  JournalIcon,
  ListGroup,
  ListRow,
  PageTitle,
  Screen,
} from '../../components/common';
import { CountList } from '../../components/transfer/CountList';
import { useJournal } from '../../hooks/useJournals';

/** @param {{plan: import('../../services/dayOne/dayOneImport').ImportPlan}} props */
export function ImportReview({ plan, onConfirm, onDone }) {
  const { t } = useTranslation('transfer');
  const journals = plan.journals.filter(journal => journal.newCount > 0);
  const hasNewEntries = plan.newCount > 0;
  return (
    <Screen
      footer={
        hasNewEntries ? (
          <Button
            icon={Import}
            label={t('import.confirm')}
            onPress={onConfirm}
          />
        ) : (
          <Button label={t('common:done')} onPress={onDone} />
        )
      }
    >
      {hasNewEntries ? (
        <PageTitle
          overline={t('import.ready')}
          title={t('common:entryCount', { count: plan.newCount })}
        />
      ) : (
        <PageTitle title={t('nothingNew')} subtitle={t('import.nothingNew')} />
      )}
      {hasNewEntries && (
        <ListGroup>
          {journals.map(journal => (
            <JournalRow key={journal.sourceIndex} journal={journal} />
          ))}
        </ListGroup>
      )}
      {plan.unknownZoneCount > 0 && (
        <Banner
          icon={Clock}
          message={t('import.unknownZones', { total: plan.unknownZoneCount })}
        />
      )}
      <CountList
        title={t('leftOut')}
        tone="neutral"
        counts={{
          existing: plan.existingCount,
          photos: plan.photoCount,
          audio: plan.audioCount,
          otherFiles: plan.otherCount,
          empty: plan.emptyCount,
        }}
        footnote={
          plan.photoCount + plan.audioCount + plan.otherCount > 0 &&
          t('import.attachments')
        }
      />
    </Screen>
  );
}

function JournalRow({ journal }) {
  const { t } = useTranslation('transfer');
  const existingJournal = useJournal(journal.existingId);
  return (
    <ListRow
      leading={<JournalIcon journal={existingJournal ?? journal} size={34} />}
      title={journal.name}
      subtitle={t(
        journal.existingId ? 'import.existingJournal' : 'import.newJournal',
      )}
      value={t('common:entryCount', { count: journal.newCount })}
    />
  );
}
