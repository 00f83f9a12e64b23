import FileLock from 'lucide-react-native/icons/file-lock';
import FileX from 'lucide-react-native/icons/file-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import {
  Banner,
  Card,
  EmptyState,
  Footnote,
  HeaderButton,
  PageTitle,
  QueryFallback,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/common';
import { MAX_SUMMARY_INPUT_LENGTH } from '../../constants/limits';
import { useJournal } from '../../hooks/useJournals';
import { usePeriodText } from '../../hooks/usePeriodText';
import { useSummaryQuery } from '../../hooks/useSummaries';
import { createStyleHook, useTheme } from '../../theme';
import { SourceList } from './SourceList';
import { useSummaryActions } from './useSummaryActions';

export function SummaryDetailScreen({ route }) {
  const { t } = useTranslation('summaries');
  const query = useSummaryQuery(route.params.summaryId);
  if (query.data) {
    return <SummaryContent summary={query.data} />;
  }
  return (
    <Screen>
      <ScreenHeader />
      {query.data === null ? (
        <EmptyState icon={FileX} tone="neutral" title={t('detail.deleted')} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

function SummaryContent({ summary }) {
  const { t } = useTranslation('summaries');
  const journal = useJournal(summary.journalId);
  const getPeriodText = usePeriodText();
  const { canRegenerate, isRegenerating, regenerateSummary, confirmDeletion } =
    useSummaryActions(summary, journal);
  const levelText = t(`level.${summary.period.level}`);
  const regeneration = {
    label: t('detail.regenerate'),
    onPress: regenerateSummary,
  };

  return (
    <Screen>
      <ScreenHeader
        right={
          <>
            {canRegenerate && (
              <HeaderButton
                icon={RefreshCw}
                isDisabled={isRegenerating}
                {...regeneration}
              />
            )}
            <HeaderButton
              icon={Trash2}
              label={t('deletion.confirm')}
              isDisabled={isRegenerating}
              onPress={confirmDeletion}
            />
          </>
        }
      />
      <PageTitle
        overline={journal?.name ? `${levelText} · ${journal.name}` : levelText}
        title={getPeriodText(summary.period)}
      />
      {summary.isOutOfDate && !isRegenerating && (
        <Banner
          title={t('outOfDate.label')}
          message={t('outOfDate.message')}
          action={
            canRegenerate && { ...regeneration, label: t('outOfDate.update') }
          }
        />
      )}
      {summary.isUnreadable ? (
        <EmptyState
          icon={FileLock}
          tone="warning"
          title={t('unreadable.title')}
          message={t('errors.record_unreadable')}
        />
      ) : (
        <>
          <Card>
            {isRegenerating && <RegenerationStatus />}
            <Text
              selectable
              variant="reading"
              color={isRegenerating ? 'textSecondary' : 'text'}
            >
              {summary.body}
            </Text>
          </Card>
          {summary.isInputCut && (
            <Footnote icon={Scissors}>
              {t('cut.done', { limit: MAX_SUMMARY_INPUT_LENGTH })}
            </Footnote>
          )}
          <SourceList summary={summary} />
        </>
      )}
    </Screen>
  );
}

function RegenerationStatus() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('summaries');
  return (
    <View role="status" style={styles.status}>
      <ActivityIndicator color={colors.accentStrong} />
      <Text
        variant="captionStrong"
        color="accentStrong"
        style={styles.statusText}
      >
        {t('detail.regenerating')}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
  statusText: { flex: 1 },
}));
