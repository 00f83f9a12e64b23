import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { ListGroup, ListRow, Text } from '../common';

export function LinkSteps({ steps }) {
  const styles = useStyles();
  return (
    <ListGroup>
      {steps.map((step, index) => (
        <ListRow
          key={step}
          title={step}
          leading={
            <View style={styles.badge}>
              <Text variant="captionStrong" color="accentStrong">
                {index + 1}
              </Text>
            </View>
          }
        />
      ))}
    </ListGroup>
  );
}

const useStyles = createStyleHook(({ colors, radii, typography }) => {
  const size = typography.captionStrong.lineHeight + 10;
  return {
    badge: {
      width: size,
      height: size,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      backgroundColor: colors.accentTint,
    },
  };
});
