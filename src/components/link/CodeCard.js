import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useNow } from '../../hooks/useNow';
import { COLOR_SCHEMES, createStyleHook } from '../../theme';
import { formatDuration } from '../../utils/createFormatter';
import { Card, StatusChip } from '../common';

const MAX_CODE_SIZE = 264;
const HORIZONTAL_INSETS = 66;
const QUIET_ZONE = 18;
const WARNING_SEC = 30;
// Scanners expect dark modules on a light ground, in either theme.
const CODE_COLORS = COLOR_SCHEMES.light;

function Countdown({ expiresAt }) {
  const { t } = useTranslation('link');
  const remainingSec = Math.max(
    0,
    Math.floor((expiresAt - useNow(1000)) / 1000),
  );
  return (
    <StatusChip
      icon={Timer}
      tone={remainingSec <= WARNING_SEC ? 'warning' : 'accent'}
      label={t('show.validFor', { duration: formatDuration(remainingSec) })}
    />
  );
}

export function CodeCard({ qrText, expiresAt }) {
  const styles = useStyles();
  const { t } = useTranslation('link');
  const { width } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('show.codeLabel')}
        style={styles.code}
      >
        <QRCode
          value={qrText}
          size={Math.min(MAX_CODE_SIZE, width - HORIZONTAL_INSETS)}
          quietZone={QUIET_ZONE}
          color={CODE_COLORS.text}
          backgroundColor={CODE_COLORS.surface}
        />
      </View>
      <Countdown expiresAt={expiresAt} />
    </Card>
  );
}

const useStyles = createStyleHook(({ radii, spacing }) => ({
  card: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xl },
  code: { overflow: 'hidden', borderRadius: radii.icon },
}));
