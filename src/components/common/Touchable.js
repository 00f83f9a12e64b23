import { Pressable, StyleSheet } from 'react-native';

/** A `Pressable` button that dims while pressed or disabled. */
export function Touchable({ isDisabled = false, style, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
