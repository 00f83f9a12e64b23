import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { CaptionIcon } from './CaptionIcon';
import { Text } from './Text';

export function Footnote({ icon, isCentered = false, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.footnote, isCentered && styles.centered]}>
      {icon && <CaptionIcon icon={icon} color="textSecondary" />}
      <Text
        variant="caption"
        color="textSecondary"
        align={isCentered ? 'center' : undefined}
        style={styles.text}
      >
        {children}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  footnote: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 6,
    paddingHorizontal: spacing.xs,
  },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
}));
