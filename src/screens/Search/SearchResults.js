import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import TextSearch from 'lucide-react-native/icons/text-search';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  EmptyState,
  LoadingState,
  QueryFallback,
  SectionLabel,
} from '../../components/common';
import { useSearchQuery } from '../../hooks/useSearch';
import { createStyleHook, useTheme } from '../../theme';
import { SearchResultCard } from './SearchResultCard';

const SCROLL_PROPS = {
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
};
// Another query is another list, which starts at its top.
const SCROLL_ANCHORING = { disabled: true };

export const SearchResults = memo(function SearchResults(props) {
  const styles = useStyles();
  const searchQuery = useSearchQuery(props.query, props.journalId);
  if (
    props.query !== '' &&
    !searchQuery.isError &&
    searchQuery.data?.matches.length > 0
  ) {
    return <MatchList searchQuery={searchQuery} {...props} />;
  }
  return (
    <ScrollView {...SCROLL_PROPS} contentContainerStyle={styles.message}>
      <SearchMessage searchQuery={searchQuery} {...props} />
    </ScrollView>
  );
});

function SearchMessage({ searchQuery, query, journalId, onChangeJournal }) {
  const { t } = useTranslation('search');
  if (query === '') {
    return (
      <EmptyState
        icon={TextSearch}
        title={t('idle.title')}
        message={t('idle.message')}
      />
    );
  }
  if (searchQuery.isError) {
    return <QueryFallback query={searchQuery} />;
  }
  // After a finished search the cache is warm, and a spinner would only flicker.
  if (searchQuery.isFetching && !searchQuery.data?.terms.length) {
    return <LoadingState message={t('searching')} />;
  }
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('noResults.title')}
      message={t('noResults.message')}
      action={
        journalId && {
          variant: 'secondary',
          label: t('noResults.searchAll'),
          onPress: () => onChangeJournal(null),
        }
      }
    />
  );
}

function MatchList({ searchQuery, query, journalId }) {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation('search');
  const listRef = useRef(null);
  const { terms, matches } = searchQuery.data;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, journalId]);

  return (
    <>
      <View style={styles.status}>
        <SectionLabel role="status" style={styles.count}>
          {t('resultCount', { count: matches.length })}
        </SectionLabel>
        {searchQuery.isFetching && (
          <ActivityIndicator
            accessibilityLabel={t('searching')}
            color={colors.accent}
          />
        )}
      </View>
      <FlashList
        {...SCROLL_PROPS}
        ref={listRef}
        data={matches}
        keyExtractor={match => match.id}
        renderItem={({ item }) => (
          <SearchResultCard match={item} terms={terms} />
        )}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.sm }}
      />
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  message: { flexGrow: 1, paddingHorizontal: spacing.lg },
  status: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  count: { flex: 1 },
}));
