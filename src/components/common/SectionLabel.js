import { createStyleHook } from '../../theme';
import { Text } from './Text';

export function SectionLabel({ style, ...props }) {
  return (
    <Text
      role="heading"
      variant="overline"
      color="textSecondary"
      style={[useStyles().label, style]}
      {...props}
    />
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  label: { paddingHorizontal: spacing.xs },
}));
