import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntryActions } from '../../hooks/useEntryActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useStopPlaybackOnBlur } from '../../hooks/useStopPlaybackOnBlur';
import { useToday } from '../../hooks/useToday';
import { createStyleHook, useTheme } from '../../theme';
import { addLocalDays } from '../../utils/localDate';
import { SectionLabel } from '../common';
import { SwipeableEntryRow } from './SwipeableEntryRow';

// New entries arrive at the top, and must not be scrolled out of view.
const SCROLL_ANCHORING = { disabled: true };

function createListItems(entries) {
  return entries.flatMap((entry, index) => {
    const row = { type: 'entry', key: entry.id, entry };
    return entry.localDate === entries[index - 1]?.localDate
      ? [row]
      : [{ type: 'date', key: `date-${entry.id}`, date: entry.localDate }, row];
  });
}

/** `entries`, newest first, under a heading for each day. */
export function EntryList({ entries, header, footer, onEndReached }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation('common');
  const { formatDate } = useFormatter();
  const today = useToday();
  const actions = useEntryActions();
  useStopPlaybackOnBlur();

  function getDateLabel(date) {
    if (date === today) {
      return t('today');
    }
    if (date === addLocalDays(today, -1)) {
      return t('yesterday');
    }
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isThisYear ? 'weekdayLong' : 'long');
  }

  return (
    <FlashList
      data={createListItems(entries)}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item }) =>
        item.type === 'date' ? (
          <SectionLabel style={styles.date}>
            {getDateLabel(item.date)}
          </SectionLabel>
        ) : (
          <SwipeableEntryRow entry={item.entry} actions={actions} />
        )
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.sm }}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
    />
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
  date: {
    marginHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
}));
