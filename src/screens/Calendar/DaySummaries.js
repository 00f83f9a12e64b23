import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components/common';
import { SummaryRow } from '../../components/summaries/SummaryRow';
import { isJournalWritable } from '../../hooks/useJournals';
import { useSummariesOnDateQuery } from '../../hooks/useSummaries';

/** The summaries that cover `date`, and a way to make the day's own. */
export function DaySummaries({ journal, date, hasText }) {
  const { t } = useTranslation('summaries');
  const navigation = useNavigation();
  const summaries = useSummariesOnDateQuery(journal.id, date).data;
  if (!summaries) {
    return null;
  }
  const canSummarize =
    hasText &&
    isJournalWritable(journal) &&
    !summaries.some(summary => summary.period.level === 'daily');
  if (summaries.length === 0 && !canSummarize) {
    return null;
  }

  return (
    <ListGroup title={t('list.title')}>
      {canSummarize && (
        <ListRow
          icon={Sparkles}
          title={t('calendar:summarizeDay')}
          onPress={() =>
            navigation.navigate('Summarize', { journalId: journal.id, date })
          }
        />
      )}
      {summaries.map(summary => (
        <SummaryRow
          key={summary.id}
          summary={summary}
          title={t(`title.${summary.period.level}`)}
        />
      ))}
    </ListGroup>
  );
}
