import { ScrollView, View } from 'react-native';
import { createStyleHook } from '../../theme';

/** The surface of a dialog or an action sheet; its content scrolls above `footer`. */
export function ModalPanel({
  contentStyle,
  footer,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  return (
    <View aria-modal style={[styles.panel, style]} {...props}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={contentStyle}
      >
        {children}
      </ScrollView>
      {footer}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows }) => ({
  panel: {
    width: '100%',
    flexShrink: 1,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
