import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useJournalsQuery } from '../../hooks/useJournals';
import { Banner } from '../common';

/** Says so if the phone now has more journals than the plan allows. */
export function ReadOnlyNotice() {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const { data: journals } = useJournalsQuery();
  if (!journals?.some(journal => journal.isReadOnly)) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon={Lock}
      message={t('readOnly')}
      action={{
        label: t('common:seePlans'),
        onPress: () =>
          navigation.navigate('Paywall', { reason: 'journalLimit' }),
      }}
    />
  );
}
