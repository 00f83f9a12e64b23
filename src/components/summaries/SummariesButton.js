import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../common';

export function SummariesButton({ journal }) {
  const { t } = useTranslation('summaries');
  const navigation = useNavigation();
  return (
    <PillButton
      icon={Layers}
      label={t('list.title')}
      onPress={() =>
        navigation.navigate('Summaries', { journalId: journal.id })
      }
    />
  );
}
