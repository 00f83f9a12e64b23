import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { Touchable } from './Touchable';

/** A bordered surface; a button when it has `onPress`. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const useStyles = createStyleHook(({ colors, radii, shadows, spacing }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
