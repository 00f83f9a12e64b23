import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, JournalIcon, StatusChip, Text } from '../../components/common';
import { LEVEL_ICONS } from '../../components/summaries/levelIcons';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournal } from '../../hooks/useJournals';
import { usePeriodText } from '../../hooks/usePeriodText';
import { createExcerpt } from '../../services/search/excerpt';
import { getPeriod } from '../../services/summaries/periods';
import { createStyleHook, useTheme } from '../../theme';

/** An entry or summary that matches `terms`, with the matches highlighted. */
export const SearchResultCard = memo(function SearchResultCard({
  match,
  terms,
}) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { t } = useTranslation('summaries');
  const navigation = useNavigation();
  const journal = useJournal(match.journalId);
  const { formatTime } = useFormatter();
  const getPeriodText = usePeriodText();
  const isSummary = match.recordType === 'summary';
  const dateText = getPeriodText(
    getPeriod(match.level ?? 'daily', match.localDate),
  );
  const details = [
    journal?.name,
    dateText,
    !isSummary && formatTime(match.createdAt, match.utcOffsetMinutes),
  ];

  function openMatch() {
    if (isSummary) {
      navigation.push('SummaryDetail', { summaryId: match.id });
    } else {
      navigation.push('EntryDetail', { entryId: match.id });
    }
  }

  return (
    <Card style={styles.card} onPress={openMatch}>
      <View style={styles.header}>
        <View style={styles.origin}>
          {journal && <JournalIcon journal={journal} size={20} />}
          <Text variant="caption" color="textSecondary" style={styles.details}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {isSummary && (
          <StatusChip
            icon={LEVEL_ICONS[match.level]}
            label={t(`title.${match.level}`)}
          />
        )}
      </View>
      <Text numberOfLines={isLargeText ? 5 : 3}>
        {createExcerpt(match, terms).map(({ text, isMatch }, index) =>
          isMatch ? (
            <Text
              key={index}
              variant="label"
              color="accentStrong"
              style={styles.highlight}
            >
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </Card>
  );
});

const useStyles = createStyleHook(({ colors, spacing }) => ({
  card: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingVertical: 14,
    boxShadow: 'none',
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  origin: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  details: { flexShrink: 1 },
  highlight: { backgroundColor: colors.accentTint },
}));
