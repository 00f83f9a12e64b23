import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  ListGroup,
  ListRow,
  Logo,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/common';
import { useAdapters } from '../../context/ServicesContext';
import { createStyleHook } from '../../theme';

/** Each notice is the first line of the font's license, and is not translated. */
const FONT_NOTICES = {
  Inter:
    'Copyright 2020 The Inter Project Authors (https://github.com/rsms/inter)',
  'Noto Sans Thai':
    'Copyright 2022 The Noto Project Authors (https://github.com/notofonts/thai)',
};

export function AboutScreen() {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  const { device } = useAdapters();
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <View style={styles.brand}>
        <Logo />
        <Text role="heading" variant="display" style={styles.name}>
          {t('common:appName')}
        </Text>
        <Text color="textSecondary">
          {t('about.version', { version: device.getAppVersion() })}
        </Text>
      </View>
      <Banner
        tone="accent"
        icon={HeartHandshake}
        message={t('common:disclaimer')}
      />
      <ListGroup title={t('about.fonts')} footnote={t('about.fontLicense')}>
        {Object.entries(FONT_NOTICES).map(([name, notice]) => (
          <ListRow key={name} title={name} subtitle={notice} />
        ))}
      </ListGroup>
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  brand: { alignItems: 'center', paddingVertical: spacing.lg },
  name: { marginTop: spacing.md },
}));
