import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components/common';
import { LANGUAGE_NAMES } from '../../constants/languages';
import { useSetting } from '../../hooks/useAppStores';
import { ReminderRow } from '../Reminder/ReminderRow';

export function GeneralSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const language = useSetting('language');
  const spokenLanguage = useSetting('spokenLanguage');
  const appearance = useSetting('appearance');
  return (
    <ListGroup title={t('sections.general')}>
      <ListRow
        icon={Languages}
        title={t('language.title')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => navigation.navigate('Language')}
      />
      <ListRow
        icon={AudioLines}
        title={t('spokenLanguage.title')}
        value={LANGUAGE_NAMES[spokenLanguage] ?? t('spokenLanguage.automatic')}
        onPress={() => navigation.navigate('SpokenLanguage')}
      />
      <ListRow
        icon={SunMoon}
        title={t('appearance.title')}
        value={t(`appearance.${appearance}.title`)}
        onPress={() => navigation.navigate('Appearance')}
      />
      <ReminderRow />
    </ListGroup>
  );
}
