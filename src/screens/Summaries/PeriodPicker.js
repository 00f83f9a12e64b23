import { MonthGrid } from '../../components/calendar/MonthGrid';
import { PeriodCard } from '../../components/calendar/PeriodCard';
import { WeekStrip } from '../../components/common';
import { useMaxDate } from '../../hooks/useCalendar';
import { useActiveDates } from '../../hooks/useEntries';
import { useToday } from '../../hooks/useToday';
import { getWeekRange, listLocalDates } from '../../utils/localDate';

/** The days around `period`, with those that have entries tinted. */
export function PeriodPicker({ journalId, period, date, onChangeDate }) {
  const today = useToday();
  const maxDate = useMaxDate(journalId);
  const isDaily = period.level === 'daily';
  const range = isDaily ? getWeekRange(date) : period;
  const activeDates = useActiveDates({ journalId, ...range });

  return (
    <PeriodCard
      period={period}
      date={date}
      maxDate={maxDate}
      onChangeDate={onChangeDate}
    >
      {period.level === 'monthly' ? (
        <MonthGrid month={period} activeDates={activeDates} />
      ) : (
        <WeekStrip
          dates={listLocalDates(range)}
          activeDates={activeDates}
          selectedDate={isDaily ? date : today}
          maxDate={maxDate}
          onSelectDate={isDaily ? onChangeDate : undefined}
        />
      )}
    </PeriodCard>
  );
}
