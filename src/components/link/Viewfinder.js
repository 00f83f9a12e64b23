import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAdapters } from '../../context/ServicesContext';
import { createStyleHook, useTheme } from '../../theme';

/** Four rounded corners in a 100 by 100 box. */
const CORNERS_PATH =
  'M17 31v-8a6 6 0 0 1 6-6h8M69 17h8a6 6 0 0 1 6 6v8M83 69v8a6 6 0 0 1-6 6h-8M31 83h-8a6 6 0 0 1-6-6v-8';

export function Viewfinder({ onScan, onError }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('link');
  const { ScannerView } = useAdapters();
  return (
    <View
      accessible
      role="img"
      aria-label={t('scan.cameraLabel')}
      style={styles.frame}
    >
      <ScannerView
        onScan={onScan}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.onColor}
            strokeWidth={1.2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  frame: {
    aspectRatio: 1.1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.shadow,
  },
}));
