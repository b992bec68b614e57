import { Pressable, StyleSheet } from 'react-native';

/** Whatever can be tapped: a button by default, dimmed while pressed or disabled. */
export default function Touchable({ style, disabled, ...rest }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
