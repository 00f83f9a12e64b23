import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  SwitchRow,
} from '../../components/common';
import { useAdapters } from '../../context/ServicesContext';
import { useTheme } from '../../theme';
import { NotificationPreview } from './NotificationPreview';
import { useReminder } from './useReminder';

export function ReminderScreen() {
  const { t } = useTranslation('reminder');
  const { permissions } = useAdapters();
  const { isEnabled, time, isBlocked, error, setEnabled, setTime } =
    useReminder();

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {isBlocked && (
        <Banner
          icon={BellOff}
          title={t('blocked.title')}
          message={t('blocked.message')}
          action={{
            label: t('common:openSettings'),
            onPress: permissions.openSettings,
          }}
        />
      )}
      {error && <Banner tone="danger" message={t('failed')} />}
      <NotificationPreview time={time} isEnabled={isEnabled && !isBlocked} />
      <ListGroup footnote={t('footnote')}>
        <SwitchRow
          icon={Bell}
          title={t('switch')}
          isOn={isEnabled}
          onChange={setEnabled}
        />
        {isEnabled && <TimeRow time={time} onChange={setTime} />}
      </ListGroup>
    </Screen>
  );
}

function TimeRow({ time, onChange }) {
  const { t, i18n } = useTranslation('reminder');
  const { colorScheme, colors } = useTheme();
  const { DatePickerView } = useAdapters();
  return (
    <ListRow
      icon={Clock}
      title={t('time')}
      trailing={
        <DatePickerView
          mode="time"
          // A fixed date, because today may lack an hour to daylight saving.
          value={new Date(2001, 0, 1, time.hour, time.minute)}
          onChange={date =>
            onChange({ hour: date.getHours(), minute: date.getMinutes() })
          }
          locale={i18n.language}
          colorScheme={colorScheme}
          accentColor={colors.accentStrong}
          accessibilityLabel={t('timeLabel')}
        />
      }
    />
  );
}
