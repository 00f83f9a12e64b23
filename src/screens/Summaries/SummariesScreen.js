import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  HeaderButton,
  ListGroup,
  PageTitle,
  QueryFallback,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { SummaryOffer } from '../../components/summaries/SummaryOffer';
import { SummaryRow } from '../../components/summaries/SummaryRow';
import { isJournalWritable, useJournal } from '../../hooks/useJournals';
import { useSummaryGroupsQuery } from '../../hooks/useSummaries';

/** A journal's newest summaries, grouped by level. */
export function SummariesScreen({ navigation, route }) {
  const { t } = useTranslation('summaries');
  const { journalId } = route.params;
  const journal = useJournal(journalId);
  const groupsQuery = useSummaryGroupsQuery(journalId);
  const groups = groupsQuery.data;
  const canSummarize = journal?.entryCount > 0 && isJournalWritable(journal);
  const summarizeAction = {
    label: t('list.create'),
    onPress: () => navigation.navigate('Summarize', { journalId }),
  };

  return (
    <Screen>
      <ScreenHeader
        right={
          canSummarize &&
          groups?.length > 0 && (
            <HeaderButton icon={Plus} {...summarizeAction} />
          )
        }
      />
      <PageTitle
        overline={journal?.name || undefined}
        title={t('list.title')}
      />
      {!groups && <QueryFallback query={groupsQuery} />}
      {groups?.length === 0 && (
        <EmptyState
          icon={Layers}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={canSummarize && { icon: Sparkles, ...summarizeAction }}
        />
      )}
      {journal && groups?.length > 0 && <SummaryOffer journal={journal} />}
      {groups?.map(({ level, items, totalCount }) => (
        <ListGroup key={level} title={t(`group.${level}`)}>
          {items.map(summary => (
            <SummaryRow key={summary.id} summary={summary} />
          ))}
          {totalCount > items.length && (
            <Button
              variant="plain"
              label={t('list.showAll', { total: totalCount })}
              onPress={() =>
                navigation.navigate('LevelSummaries', { journalId, level })
              }
            />
          )}
        </ListGroup>
      ))}
    </Screen>
  );
}
