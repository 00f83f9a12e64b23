import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  MonthGrid,
  MonthGridLegend,
} from '../../components/calendar/MonthGrid';
import { PeriodCard } from '../../components/calendar/PeriodCard';
import {
  HeaderButton,
  QueryFallback,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { EntryList } from '../../components/entries/EntryList';
import { useMaxDate } from '../../hooks/useCalendar';
import { useActiveDates, useEntriesQuery } from '../../hooks/useEntries';
import { useJournal } from '../../hooks/useJournals';
import { useSummarizedDates } from '../../hooks/useSummaries';
import { useToday } from '../../hooks/useToday';
import { getPeriod } from '../../services/summaries/periods';
import { createStyleHook } from '../../theme';
import { DaySummaries } from './DaySummaries';
import { EmptyDay } from './EmptyDay';

/** A month of one journal, above the entries and summaries of the chosen day. */
export function CalendarScreen({ route }) {
  const styles = useStyles();
  const { t } = useTranslation('calendar');
  const { journalId } = route.params;
  const journal = useJournal(journalId);
  const today = useToday();
  const [date, setDate] = useState(today);
  const query = useEntriesQuery(journalId, { startDate: date, endDate: date });
  const entries = query.data?.pages.flatMap(page => page.items);

  return (
    <Screen isScrollable={false}>
      <ScreenHeader
        title={journal?.name || t('title')}
        right={
          date !== today && (
            <HeaderButton
              label={t('common:today')}
              onPress={() => setDate(today)}
            />
          )
        }
      />
      <EntryList
        entries={entries ?? []}
        header={
          <MonthCard journalId={journalId} date={date} onChangeDate={setDate} />
        }
        footer={
          <View style={styles.footer}>
            {query.isError && <QueryFallback query={query} />}
            {entries?.length === 0 && <EmptyDay date={date} />}
            {entries && journal && (
              <DaySummaries
                journal={journal}
                date={date}
                hasText={entries.some(entry => entry.previewText !== '')}
              />
            )}
          </View>
        }
        onEndReached={() =>
          query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })
        }
      />
    </Screen>
  );
}

function MonthCard({ journalId, date, onChangeDate }) {
  const month = getPeriod('monthly', date);
  const maxDate = useMaxDate(journalId);
  const activeDates = useActiveDates({ journalId, ...month });
  const summarizedDates = useSummarizedDates(journalId, 'daily', month);
  const summarizedWeekDates = useSummarizedDates(journalId, 'weekly', month);
  return (
    <PeriodCard
      period={month}
      date={date}
      maxDate={maxDate}
      onChangeDate={onChangeDate}
    >
      <MonthGrid
        month={month}
        activeDates={activeDates}
        summarizedDates={summarizedDates}
        summarizedWeekDates={summarizedWeekDates}
        selectedDate={date}
        maxDate={maxDate}
        onSelectDate={onChangeDate}
      />
      <MonthGridLegend />
    </PeriodCard>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  footer: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
}));
