import ChartColumn from 'lucide-react-native/icons/chart-column';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mic from 'lucide-react-native/icons/mic';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Server from 'lucide-react-native/icons/server';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AccentTitle,
  Card,
  IconSquare,
  PageTitle,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/common';
import { createStyleHook } from '../../theme';

const TOPIC_ICONS = {
  device: Smartphone,
  recordings: Mic,
  summaries: Sparkles,
  sync: RefreshCw,
  server: Server,
  stats: ChartColumn,
  exports: Share,
  recovery: KeyRound,
};

export function PrivacyScreen() {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <ScreenHeader title={t('privacy.title')} />
      <PageTitle
        title={<AccentTitle t={t} i18nKey="privacy.headline" />}
        subtitle={t('privacy.introduction')}
      />
      {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
        <Card key={topic} style={styles.card}>
          <View style={styles.heading}>
            <IconSquare icon={icon} />
            <Text role="heading" variant="title" style={styles.title}>
              {t(`privacy.${topic}.title`)}
            </Text>
          </View>
          <Text>{t(`privacy.${topic}.message`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
