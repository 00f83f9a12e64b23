import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';

function createRenderer(content) {
  return () => <View style={styles.slot}>{content}</View>;
}

/**
 * Configures the native header of the enclosing screen and renders nothing.
 * `left`, `center` and `right` are elements; `left` replaces the back or close
 * button. An `isFlat` header blends into the screen's background.
 */
export function ScreenHeader({
  title = '',
  left,
  center,
  right,
  isFlat = false,
}) {
  const navigation = useNavigation();
  const { colors } = useTheme();

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitle: center ? createRenderer(center) : undefined,
      headerRight: right ? createRenderer(right) : undefined,
      headerShadowVisible: !isFlat,
      headerStyle: {
        backgroundColor: isFlat ? colors.background : colors.surface,
      },
      ...(left && { headerLeft: createRenderer(left) }),
    });
  }, [navigation, colors, title, left, center, right, isFlat]);

  return null;
}

const styles = StyleSheet.create({
  slot: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
});
