import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMemories } from '../../hooks/useCalendar';
import { useJournalsQuery } from '../../hooks/useJournals';
import { JournalIcon, ListGroup, ListRow } from '../common';

/** Entries from this date in the past; nothing when there are none. */
export function OnThisDayCard() {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const journals = useJournalsQuery().data;
  const memories = useMemories();
  if (memories.length === 0) {
    return null;
  }

  return (
    <ListGroup title={t('onThisDay.title')}>
      {memories.map(({ id, journalId, previewText, yearCount }) => {
        const journal = journals?.find(item => item.id === journalId);
        return (
          <ListRow
            key={id}
            leading={journal && <JournalIcon journal={journal} size={34} />}
            title={
              yearCount > 0
                ? t('onThisDay.yearsAgo', { count: yearCount })
                : t('onThisDay.monthAgo')
            }
            subtitle={previewText}
            subtitleLineCount={2}
            onPress={() => navigation.navigate('EntryDetail', { entryId: id })}
          />
        );
      })}
    </ListGroup>
  );
}
