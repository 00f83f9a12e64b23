import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  JournalIcon,
  OfflineBanner,
  Text,
} from '../../components/common';
import { ReadOnlyBanner } from '../../components/journals/ReadOnlyBanner';
import { SummariesButton } from '../../components/summaries/SummariesButton';
import { SummaryOffer } from '../../components/summaries/SummaryOffer';
import { createStyleHook } from '../../theme';

/** A longer name takes the smaller heading. */
const MAX_DISPLAY_LENGTH = 16;

/** The name, entry count and notices above a journal's entries. */
export function JournalOverview({ journal }) {
  const styles = useStyles();
  const { t } = useTranslation('journals');
  const name = journal.isUnreadable ? t('unreadable.name') : journal.name;
  return (
    <View style={styles.overview}>
      <OfflineBanner message={t('offline')} />
      <View style={styles.titleRow}>
        <View style={styles.identity}>
          <JournalIcon journal={journal} size={52} />
          <View style={styles.texts}>
            <Text
              role="heading"
              variant={name.length > MAX_DISPLAY_LENGTH ? 'heading' : 'display'}
            >
              {name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('common:entryCount', { count: journal.entryCount })}
            </Text>
          </View>
        </View>
        <SummariesButton journal={journal} />
      </View>
      {journal.isReadOnly && <ReadOnlyBanner />}
      {journal.isUnreadable && <Banner message={t('unreadable.message')} />}
      <SummaryOffer journal={journal} />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  overview: { gap: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  identity: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flexShrink: 1 },
}));
