import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Footnote({ icon, isCentered = false, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.footnote, isCentered && styles.centered]}>
      {icon && <Icon icon={icon} color="textSecondary" size={16} />}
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
  footnote: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs },
  centered: { alignItems: 'center', justifyContent: 'center' },
  text: { flexShrink: 1 },
}));
