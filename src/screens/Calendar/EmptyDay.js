import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useTranslation } from 'react-i18next';
import { IconSquare, ListGroup, ListRow } from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';

export function EmptyDay({ date }) {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormatter();
  return (
    <ListGroup title={formatDate(date, 'weekdayLong')}>
      <ListRow
        leading={<IconSquare icon={CalendarSearch} tone="neutral" />}
        title={t('emptyDay.title')}
        subtitle={t('emptyDay.message')}
      />
    </ListGroup>
  );
}
