import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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
import { formatLimit } from '../../components/paywall/limitText';
import { PlanLimitList } from '../../components/paywall/PlanLimitList';
import { PlanTable } from '../../components/paywall/PlanTable';
import { useAccount, useIsOnline } from '../../hooks/useAppStores';
import { useErrorText } from '../../hooks/useErrorText';
import { PLANS, PLAN_NAMES, getChangeKind } from '../../services/billing/plans';
import { useTheme } from '../../theme';
import { usePlanChange } from './usePlanChange';

/** The limit behind each value of the route's `reason` parameter. */
const LIMIT_NAMES_BY_REASON = {
  journalLimit: 'journalCount',
  transcriptionQuota: 'transcriptionsPerDay',
  recordingLength: 'maxRecordingSec',
  summaryQuota: 'summariesPerDay',
  sync: 'sync',
  pdfExport: 'pdfExport',
};

const PLAN_OPTIONS = PLANS.map(value => ({ value, label: PLAN_NAMES[value] }));

function formatReason(t, { plan, limits }, reason) {
  const limitName = LIMIT_NAMES_BY_REASON[reason];
  const limit = limits[plan][limitName];
  const isLimited = limit === false || typeof limit === 'number';
  if (!isLimited) {
    return t('reasons.none', { plan: PLAN_NAMES[plan] });
  }
  return t(`reasons.${reason}`, {
    plan: PLAN_NAMES[plan],
    count: Number(limit),
    value: formatLimit(t, limits[plan], limitName),
  });
}

export function PaywallScreen({ route }) {
  const account = useAccount();
  return account && <Paywall account={account} reason={route.params?.reason} />;
}

function Paywall({ account, reason }) {
  const { t } = useTranslation('paywall');
  const { isLargeText } = useTheme();
  const isOnline = useIsOnline();
  const [selectedPlan, setSelectedPlan] = useState('pro');
  const planChange = usePlanChange(account);
  const { isPending, isRestore } = planChange;
  const changeKind = getChangeKind(account.plan, selectedPlan);
  const buttonLabel = isPending
    ? t(isRestore ? 'restoring' : 'purchasing')
    : t(`actions.${changeKind}`, { plan: PLAN_NAMES[selectedPlan] });

  function selectPlan(plan) {
    if (!isPending) {
      planChange.clearOutcome();
      setSelectedPlan(plan);
    }
  }

  const planPicker = (
    <SegmentedControl
      label={t('planPicker')}
      options={PLAN_OPTIONS}
      value={selectedPlan}
      onChange={selectPlan}
      isDisabled={isPending}
    />
  );
  const actions = (
    <>
      <OfflineBanner message={t('offline')} />
      {isOnline && <OutcomeBanner planChange={planChange} />}
      <Button
        label={buttonLabel}
        variant={changeKind === 'upgrade' ? 'primary' : 'secondary'}
        isLoading={isPending}
        isDisabled={!isPending && (!isOnline || changeKind === 'none')}
        onPress={() => planChange.changePlan(selectedPlan)}
      />
    </>
  );
  const footnote = <Footnote isCentered>{t('footnote')}</Footnote>;

  return (
    <Screen
      footerVariant="plain"
      footer={
        !isLargeText && (
          <>
            {planPicker}
            {actions}
            {footnote}
          </>
        )
      }
    >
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
      {isLargeText ? (
        <>
          {planPicker}
          {actions}
          <PlanLimitList account={account} plan={selectedPlan} />
          {footnote}
        </>
      ) : (
        <PlanTable
          account={account}
          selectedPlan={selectedPlan}
          emphasizedLimitName={LIMIT_NAMES_BY_REASON[reason]}
          onSelectPlan={selectPlan}
        />
      )}
    </Screen>
  );
}

function OutcomeBanner({ planChange: { error, isNothingRestored } }) {
  const { t } = useTranslation('paywall');
  const getErrorText = useErrorText('paywall');
  if (isNothingRestored) {
    return <Banner tone="accent" message={t('nothingToRestore')} />;
  }
  if (!error) {
    return null;
  }
  const isUnavailable = error.code === 'purchase_unavailable';
  return (
    <Banner
      tone={isUnavailable ? 'warning' : 'danger'}
      title={t(isUnavailable ? 'unavailable' : 'failed')}
      message={getErrorText(error)}
    />
  );
}
