import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSetting } from '../../hooks/useAppStores';
import { useToday } from '../../hooks/useToday';
import { getMonthRange } from '../../utils/localDate';

export const PRESETS = ['all', 'year', 'month'];

/** Undefined stands for all dates. */
function getPresetRange(preset, today) {
  const year = today.slice(0, 'YYYY'.length);
  return {
    year: { startDate: `${year}-01-01`, endDate: `${year}-12-31` },
    month: getMonthRange(today),
  }[preset];
}

/** The choices of the Export screen, and what a PDF of them would hold. */
export function useExportForm(journals, initialJournalId) {
  const { pdfExport } = useServices();
  const today = useToday();
  const lastJournalId = useSetting('lastJournalId');
  const [journalId, setJournalId] = useState(initialJournalId ?? lastJournalId);
  const [{ preset, range }, setSelection] = useState({ preset: 'all' });
  const [hasSummaries, setHasSummaries] = useState(true);

  const journal = journals.find(({ id }) => id === journalId) ?? journals[0];
  const request = { journalId: journal.id, range };
  const query = useQuery({
    queryKey: ['local', 'pdfDescription', request],
    queryFn: () => pdfExport.describeExport(request),
    placeholderData: keepPreviousData,
  });
  const shownRange = range ?? {
    startDate: query.data?.firstDate ?? today,
    endDate: query.data?.lastDate ?? today,
  };

  /** The other end follows, so that the range never turns over. */
  function setRangeEnd(name, date) {
    const { startDate, endDate } = { ...shownRange, [name]: date };
    setSelection({
      preset: null,
      range:
        startDate <= endDate
          ? { startDate, endDate }
          : { startDate: date, endDate: date },
    });
  }

  return {
    journal,
    preset,
    range: shownRange,
    hasSummaries,
    query,
    request: { ...request, hasSummaries },
    setJournalId,
    setHasSummaries,
    setRangeEnd,
    setPreset: name =>
      setSelection({ preset: name, range: getPresetRange(name, today) }),
  };
}
