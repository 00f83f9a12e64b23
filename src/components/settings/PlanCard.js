import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '../../context/ServicesContext';
import { useAccount } from '../../hooks/useAppStores';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { PLAN_NAMES } from '../../services/billing/plans';
import { createStyleHook } from '../../theme';
import { Card, PillButton, ProgressBar, Text } from '../common';

const NO_USAGE = { transcriptions: 0, summaries: 0 };

export function PlanCard() {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { clock } = useAdapters();
  const { formatTime } = useFormatter();
  const now = useNow();
  const account = useAccount();
  if (!account) {
    return null;
  }

  const limits = account.limits[account.plan];
  const resetsAt = Date.parse(account.resetsAt);
  // Offline, the cached usage may belong to a day that has ended.
  const usage = now < resetsAt ? account.usage : NO_USAGE;
  const resetTime = formatTime(resetsAt, clock.getUtcOffsetMinutes(resetsAt));

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View accessible>
          <Text variant="overline" color="accentStrong">
            {t('plan.title')}
          </Text>
          <Text variant="heading">{PLAN_NAMES[account.plan]}</Text>
        </View>
        <PillButton
          label={t(account.plan === 'free' ? 'plan.upgrade' : 'plan.change')}
          onPress={() => navigation.navigate('Paywall')}
        />
      </View>
      <UsageMeter
        label={t('plan.transcriptions')}
        used={usage.transcriptions}
        limit={limits.transcriptionsPerDay}
      />
      <UsageMeter
        label={t('plan.summaries')}
        used={usage.summaries}
        limit={limits.summariesPerDay}
      />
      <Text variant="caption" color="textSecondary">
        {t('plan.resetsAt', { time: resetTime })}
      </Text>
    </Card>
  );
}

/** A null `limit` is unlimited, and has no bar. */
function UsageMeter({ label, used, limit }) {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  const isUnlimited = limit === null;
  const isExhausted = !isUnlimited && used >= limit;
  return (
    <View accessible style={styles.meter}>
      <View style={styles.row}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Text
          variant={isExhausted ? 'captionStrong' : 'caption'}
          color={isExhausted ? 'warning' : 'textSecondary'}
        >
          {t(isUnlimited ? 'plan.unlimited' : 'plan.usage', { used, limit })}
        </Text>
      </View>
      {!isUnlimited && <ProgressBar label={label} progress={used / limit} />}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  meter: { gap: 6 },
  label: { flexShrink: 1 },
}));
