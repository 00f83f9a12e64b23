import Mic from 'lucide-react-native/icons/mic';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';
import {
  Banner,
  Button,
  Logo,
  Screen,
  StatusChip,
  Text,
} from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useBiometricsMethod } from '../../hooks/useLock';
import { applyAlpha, createStyleHook } from '../../theme';
import { METHOD_ICONS } from './methodIcons';

export function LockScreen() {
  const styles = useStyles();
  const { t } = useTranslation('lock');
  const { lock, recording } = useServices();
  const { isAuthenticating, hasFailed } = useStore(lock.store);
  const isRecording = useStore(
    recording.store,
    state => state.status === 'recording',
  );
  const method = useBiometricsMethod();

  // The keyboard lies above the cover, and would still type into an open entry.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Screen
      hasHeader={false}
      contentStyle={styles.content}
      footerVariant="plain"
      footerStyle={styles.footer}
      footer={
        <>
          {hasFailed && <Banner tone="danger" message={t('failed')} />}
          <Button
            icon={METHOD_ICONS[method]}
            label={t(`unlock.${method}`)}
            isLoading={isAuthenticating}
            onPress={lock.unlock}
          />
        </>
      }
    >
      <View style={styles.halo}>
        <View style={styles.innerHalo}>
          <Logo />
        </View>
      </View>
      <Text role="heading" variant="display" align="center">
        {t('title')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('message')}
      </Text>
      {isRecording && (
        <StatusChip
          icon={Mic}
          tone="danger"
          label={t('recording')}
          style={styles.chip}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  halo: {
    marginBottom: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.round,
    backgroundColor: applyAlpha(colors.accent, 0.06),
  },
  innerHalo: {
    padding: spacing.xxl,
    borderRadius: radii.round,
    backgroundColor: applyAlpha(colors.accent, 0.1),
  },
  chip: { marginTop: spacing.md },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xl },
}));
