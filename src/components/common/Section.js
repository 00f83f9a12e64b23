import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { SectionLabel } from './SectionLabel';

export function Section({ title, children, style }) {
  return (
    <View style={[useStyles().section, style]}>
      {title && <SectionLabel>{title}</SectionLabel>}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  section: { gap: spacing.sm },
}));
