import { FlashList } from '@shopify/flash-list';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Card,
  EmptyState,
  QueryFallback,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { SummaryRow } from '../../components/summaries/SummaryRow';
import { useSummariesQuery } from '../../hooks/useSummaries';
import { createStyleHook, useTheme } from '../../theme';

/** Every summary of one level in a journal, newest first. */
export function LevelSummariesScreen({ route }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation('summaries');
  const { journalId, level } = route.params;
  const query = useSummariesQuery(journalId, level);
  const summaries = query.data?.pages.flatMap(page => page.items);
  const hasSummaries = summaries?.length > 0;

  return (
    <Screen isScrollable={!hasSummaries}>
      <ScreenHeader title={t(`group.${level}`)} />
      {!summaries && <QueryFallback query={query} />}
      {summaries?.length === 0 && (
        <EmptyState icon={Layers} title={t('list.emptyTitle')} />
      )}
      {hasSummaries && (
        <FlashList
          data={summaries}
          keyExtractor={summary => summary.id}
          renderItem={({ item }) => (
            <Card style={styles.card}>
              <SummaryRow summary={item} />
            </Card>
          )}
          contentContainerStyle={{
            paddingTop: spacing.lg,
            paddingBottom: insets.bottom + spacing.sm,
          }}
          onEndReached={() =>
            query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })
          }
          onEndReachedThreshold={1}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingVertical: 0,
    boxShadow: 'none',
  },
}));
