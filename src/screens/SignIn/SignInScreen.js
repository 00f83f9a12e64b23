import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import {
  AccentTitle,
  Banner,
  Button,
  ErrorState,
  Footnote,
  IconSquare,
  ListRow,
  Logo,
  Screen,
  Text,
} from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useErrorText } from '../../hooks/useErrorText';
import { createStyleHook, useTheme } from '../../theme';
import { KeyMissingState } from './KeyMissingState';
import { useErasureAction } from './useErasureAction';

const FEATURE_ICONS = { speak: Mic, summaries: Sparkles, privacy: Lock };

/** After these the journals are still on the phone. */
const ERASABLE_REASONS = ['signedOut', 'unauthorized', 'deviceRevoked'];

const MIN_HERO_WIDTH = 375;

const REASON_TONES = {
  signedOut: 'accent',
  unauthorized: 'accent',
  deviceRevoked: 'warning',
  accountGone: 'warning',
};

export function SignInScreen() {
  const styles = useStyles();
  const { t } = useTranslation('signIn');
  const { session } = useServices();
  const { status, reason } = useStore(session.store);

  if (status === 'signedOut') {
    return <Welcome reason={reason} />;
  }
  return (
    <Screen hasHeader={false}>
      {status === 'keyMissing' && <KeyMissingState />}
      {status === 'startFailed' && (
        <ErrorState
          title={t('startFailed')}
          error={{ code: 'start_failed' }}
          onRetry={session.start}
        />
      )}
      {status === 'starting' && (
        <View
          accessible
          aria-busy
          aria-label={t('common:loading')}
          style={styles.splash}
        >
          <Logo size={96} />
        </View>
      )}
    </Screen>
  );
}

function Welcome({ reason }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { t } = useTranslation('signIn');
  const { session } = useServices();
  const getErrorText = useErrorText('signIn');
  const signIn = useMutation({ mutationFn: () => session.signIn() });
  const erasureAction = useErasureAction();
  const isNarrow = useWindowDimensions().width < MIN_HERO_WIDTH;
  const headlineVariant = isNarrow ? 'display' : 'hero';
  const disclaimer = <Footnote isCentered>{t('common:disclaimer')}</Footnote>;

  return (
    <Screen
      hasHeader={false}
      contentStyle={[styles.content, isNarrow && styles.narrowContent]}
      footerVariant="plain"
      footerStyle={!isNarrow && styles.footer}
      footer={
        <>
          {signIn.isError && (
            <Banner tone="danger" message={getErrorText(signIn.error)} />
          )}
          <Button
            label={t(signIn.isPending ? 'signingIn' : 'signIn')}
            isLoading={signIn.isPending}
            onPress={signIn.mutate}
          />
          {!isLargeText && disclaimer}
        </>
      }
    >
      <Logo size={isNarrow ? 52 : 76} />
      {reason in REASON_TONES && (
        <Banner
          tone={REASON_TONES[reason]}
          title={t(`reasons.${reason}.title`)}
          message={t(`reasons.${reason}.message`)}
          action={
            ERASABLE_REASONS.includes(reason) && {
              label: t('erasure.open'),
              onPress: erasureAction.onPress,
            }
          }
        />
      )}
      <View style={styles.introduction}>
        <Text role="heading" variant={headlineVariant}>
          <AccentTitle t={t} i18nKey="headline" variant={headlineVariant} />
        </Text>
        <Text variant={isNarrow ? 'body' : 'reading'} color="textSecondary">
          {t('tagline')}
        </Text>
      </View>
      <View>
        {Object.entries(FEATURE_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            leading={<IconSquare icon={icon} size={isNarrow ? 34 : 46} />}
            title={t(`features.${name}.title`)}
            subtitle={t(`features.${name}.message`)}
          />
        ))}
      </View>
      {isLargeText && disclaimer}
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  content: {
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
  },
  narrowContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
  introduction: { gap: spacing.md },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xl },
}));
