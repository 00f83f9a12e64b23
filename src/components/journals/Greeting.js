import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useToday } from '../../hooks/useToday';
import { getWallClockTime } from '../../utils/createFormatter';
import { AccentTitle, PageTitle } from '../common';

function getDayPeriod(hour) {
  if (hour >= 5 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function Greeting() {
  const { t } = useTranslation('journals');
  const { clock } = useAdapters();
  const { formatDate } = useFormatter();
  const now = useNow();
  const today = useToday();
  const { hour } = getWallClockTime(now, clock.getUtcOffsetMinutes(now));
  return (
    <PageTitle
      overline={formatDate(today, 'weekdayLong')}
      title={<AccentTitle t={t} i18nKey={`greeting.${getDayPeriod(hour)}`} />}
    />
  );
}
