import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OnThisDayCard } from '../../components/calendar/OnThisDayCard';
import { StreakNote } from '../../components/calendar/StreakNote';
import {
  Logo,
  OfflineBanner,
  QueryFallback,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/common';
import { CaptureCard } from '../../components/journals/CaptureCard';
import { Greeting } from '../../components/journals/Greeting';
import { JournalGrid } from '../../components/journals/JournalGrid';
import { NoJournalsState } from '../../components/journals/NoJournalsState';
import { SearchButton } from '../../components/search/SearchButton';
import { SettingsButton } from '../../components/settings/SettingsButton';
import { DismissibleRecoveryWarning } from '../../components/sync/RecoveryWarning';
import { SyncNotices } from '../../components/sync/SyncNotices';
import { SyncStatusButton } from '../../components/sync/SyncStatusButton';
import { useJournalsQuery } from '../../hooks/useJournals';
import { useReminderTap } from '../../hooks/useReminderTap';
import { createStyleHook } from '../../theme';

export function JournalsScreen() {
  const styles = useStyles();
  const { t } = useTranslation('journals');
  const journalsQuery = useJournalsQuery();
  const journals = journalsQuery.data;
  useReminderTap();

  return (
    <Screen>
      <ScreenHeader
        left={
          <View style={styles.brand}>
            <Logo size={28} />
            <Text variant="barTitle">{t('common:appName')}</Text>
          </View>
        }
        right={
          <>
            <SearchButton />
            <SettingsButton />
          </>
        }
      />
      <OfflineBanner message={t('offline')} />
      <Greeting />
      <SyncNotices />
      {!journals && <QueryFallback query={journalsQuery} />}
      {journals?.length === 0 && <NoJournalsState />}
      {journals?.length > 0 && (
        <>
          <CaptureCard>
            <StreakNote />
          </CaptureCard>
          <View style={styles.gridHeader}>
            <Text role="heading" variant="title">
              {t('title')}
            </Text>
            <SyncStatusButton />
          </View>
          <JournalGrid journals={journals} />
          <DismissibleRecoveryWarning />
          <OnThisDayCard />
        </>
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  gridHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: -spacing.xs,
  },
}));
