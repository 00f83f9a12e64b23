import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useActionMutation } from '../../hooks/useActionMutation';
import { useIsOnline } from '../../hooks/useAppStores';
import { isJournalWritable } from '../../hooks/useJournals';
import { useSummaryOffers } from '../../hooks/useSummaries';
import { useToday } from '../../hooks/useToday';
import { createStyleHook } from '../../theme';
import { Icon, IconButton, Text } from '../common';
import { PeriodPills } from './PeriodPills';

/** Offers the last finished day, week and month that have no summary. */
export function SummaryOffer({ journal }) {
  const styles = useStyles();
  const { t } = useTranslation('summaries');
  const navigation = useNavigation();
  const { summaryPlanner } = useServices();
  const isOnline = useIsOnline();
  const periods = useSummaryOffers(journal.id, useToday());
  const dismissal = useActionMutation({
    mutationFn: () => summaryPlanner.dismissOffers(journal.id, periods),
  });
  if (periods.length === 0 || !isOnline || !isJournalWritable(journal)) {
    return null;
  }

  return (
    <View style={styles.offer}>
      <View style={styles.titleRow}>
        <Icon icon={Sparkles} color="accentStrong" size={18} />
        <Text role="heading" variant="label" style={styles.title}>
          {t('offer.title')}
        </Text>
        <IconButton
          icon={X}
          label={t('offer.dismiss')}
          color="textSecondary"
          onPress={dismissal.mutate}
          style={styles.dismiss}
        />
      </View>
      <Text variant="caption" color="textSecondary">
        {t('offer.message')}
      </Text>
      <PeriodPills
        journalId={journal.id}
        periods={periods}
        onGenerated={({ id }) =>
          navigation.push('SummaryDetail', { summaryId: id })
        }
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  offer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  dismiss: { margin: -spacing.md, marginLeft: 0 },
}));
