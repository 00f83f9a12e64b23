import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Footnote,
  OfflineBanner,
  QueryFallback,
  Screen,
  ScreenHeader,
  Section,
  SegmentedControl,
} from '../../components/common';
import { useLastEntryDateQuery } from '../../hooks/useCalendar';
import { useSummaryPlanQuery } from '../../hooks/useSummaries';
import { useToday } from '../../hooks/useToday';
import { LEVELS, getPeriod } from '../../services/summaries/periods';
import { GenerateFooter } from './GenerateFooter';
import { PeriodPicker } from './PeriodPicker';
import { PlanNotices } from './PlanNotices';
import { SourcePicker } from './SourcePicker';

/** Opens on `params.date`, or else on the day of the journal's last entry. */
export function SummarizeScreen({ route }) {
  const { t } = useTranslation('summaries');
  const { journalId, date } = route.params;
  const today = useToday();
  const lastEntryDateQuery = useLastEntryDateQuery(journalId);

  return (
    <>
      <ScreenHeader title={t('form.title')} />
      {lastEntryDateQuery.data === undefined ? (
        <Screen>
          <QueryFallback query={lastEntryDateQuery} />
        </Screen>
      ) : (
        <SummarizeForm
          journalId={journalId}
          initialDate={date ?? lastEntryDateQuery.data ?? today}
        />
      )}
    </>
  );
}

function SummarizeForm({ journalId, initialDate }) {
  const { t } = useTranslation('summaries');
  const [level, setLevel] = useState('daily');
  const [date, setDate] = useState(initialDate);
  const [chosenSourceType, setChosenSourceType] = useState(null);
  const period = getPeriod(level, date);
  const planQuery = useSummaryPlanQuery(journalId, period);
  const plan = planQuery.data;
  const sourceType =
    plan?.sources[chosenSourceType]?.count > 0
      ? chosenSourceType
      : plan?.defaultSourceType;

  return (
    <Screen
      footer={
        plan && (
          <GenerateFooter
            journalId={journalId}
            plan={plan}
            sourceType={sourceType}
            isPlanLoading={planQuery.isPlaceholderData}
          />
        )
      }
    >
      <OfflineBanner message={t('form.offline')} />
      <Section title={t('form.kind')}>
        <SegmentedControl
          label={t('form.kind')}
          options={LEVELS.map(value => ({ value, label: t(`level.${value}`) }))}
          value={level}
          onChange={setLevel}
        />
      </Section>
      <Section title={t('form.period')}>
        <PeriodPicker
          journalId={journalId}
          period={period}
          date={date}
          onChangeDate={setDate}
        />
      </Section>
      {plan ? (
        <>
          <SourcePicker
            plan={plan}
            sourceType={sourceType}
            onChange={setChosenSourceType}
          />
          <PlanNotices
            journalId={journalId}
            plan={plan}
            sourceType={sourceType}
          />
          <Footnote icon={ShieldCheck}>{t('form.privacy')}</Footnote>
        </>
      ) : (
        <QueryFallback query={planQuery} />
      )}
    </Screen>
  );
}
