import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  AccentTitle,
  Banner,
  Button,
  Footnote,
  HeaderButton,
  OfflineBanner,
  PageTitle,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components/common';
import {
  LIMIT_NAMES_BY_REASON,
  formatReason,
} from '../../components/paywall/limitText';
import { PlanLimitList } from '../../components/paywall/PlanLimitList';
import { PlanTable } from '../../components/paywall/PlanTable';
import { useAccount, useIsOnline } from '../../hooks/useAppStores';
import { useErrorText } from '../../hooks/useErrorText';
import { PLANS, PLAN_NAMES, getChangeKind } from '../../services/billing/plans';
import { useTheme } from '../../theme';
import { usePlanChange } from './usePlanChange';

/** The width in points that the table needs at the default text size. */
const MIN_TABLE_WIDTH = 320;

const PLAN_OPTIONS = PLANS.map(value => ({ value, label: PLAN_NAMES[value] }));

export function PaywallScreen({ route }) {
  const account = useAccount();
  return account && <Paywall account={account} reason={route.params?.reason} />;
}

function Paywall({ account, reason }) {
  const { t } = useTranslation('paywall');
  const { isLargeText } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForTable = width / fontScale >= MIN_TABLE_WIDTH;
  const isOnline = useIsOnline();
  const [selectedPlan, setSelectedPlan] = useState('pro');
  const planChange = usePlanChange(account);
  const { isPending, isRestore } = planChange;
  const changeKind = getChangeKind(account.plan, selectedPlan);
  const actionLabel = isPending
    ? t(isRestore ? 'restoring' : 'purchasing')
    : t(`actions.${changeKind}`, { plan: PLAN_NAMES[selectedPlan] });

  function selectPlan(plan) {
    if (!isPending) {
      planChange.clearOutcome();
      setSelectedPlan(plan);
    }
  }

  const actions = (
    <>
      <SegmentedControl
        label={t('planPicker')}
        options={PLAN_OPTIONS}
        value={selectedPlan}
        onChange={selectPlan}
        isDisabled={isPending}
      />
      <OfflineBanner message={t('offline')} />
      {isOnline && <OutcomeBanner planChange={planChange} />}
      {changeKind === 'none' && !isPending ? (
        <Banner tone="success" title={actionLabel} />
      ) : (
        <Button
          label={actionLabel}
          isLoading={isPending}
          isDisabled={!isPending && !isOnline}
          onPress={() => planChange.changePlan(selectedPlan)}
        />
      )}
      <Footnote isCentered>{t('footnote')}</Footnote>
    </>
  );

  return (
    <Screen footer={!isLargeText && actions}>
      <ScreenHeader
        isFlat
        right={
          <HeaderButton
            label={t('restore')}
            isDisabled={isPending || !isOnline}
            onPress={planChange.restorePlan}
          />
        }
      />
      <PageTitle
        title={<AccentTitle t={t} i18nKey="headline" />}
        subtitle={t('subtitle', { reason: formatReason(t, account, reason) })}
      />
      {hasRoomForTable && (
        <PlanTable
          account={account}
          selectedPlan={selectedPlan}
          emphasizedLimitName={LIMIT_NAMES_BY_REASON[reason]}
          onSelectPlan={selectPlan}
        />
      )}
      {isLargeText && actions}
      {!hasRoomForTable && (
        <PlanLimitList account={account} plan={selectedPlan} />
      )}
    </Screen>
  );
}

function OutcomeBanner({ planChange: { error, isNothingRestored } }) {
  const { t } = useTranslation('paywall');
  const getErrorText = useErrorText('paywall');
  if (isNothingRestored) {
    return <Banner isAnnounced tone="accent" message={t('nothingToRestore')} />;
  }
  if (!error) {
    return null;
  }
  const isUnavailable = error.code === 'purchase_unavailable';
  return (
    <Banner
      isAnnounced
      tone={isUnavailable ? 'warning' : 'danger'}
      title={t(isUnavailable ? 'unavailable' : 'failed')}
      message={getErrorText(error)}
    />
  );
}
