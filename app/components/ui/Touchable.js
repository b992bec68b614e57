import { Pressable, StyleSheet } from 'react-native';

/** Whatever can be tapped: a button by default, dimmed while pressed or disabled. */
export default function Touchable({ style, disabled, ...rest }) {
  // In a browser Pressable answers the space bar only on a button, but checkboxes and radios must too.
  function toggleOnSpace(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    rest.onPress();
  }
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onKeyDown={'aria-checked' in rest && !disabled ? toggleOnSpace : undefined}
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
