import { Pressable, StyleSheet } from 'react-native';
import useOwnTaps from './useOwnTaps';

/** Whatever can be tapped: a button by default, dimmed while pressed or disabled. For `meaning`, see useOwnTaps. */
export default function Touchable({
  style,
  hoveredStyle = styles.hovered,
  disabled,
  onPress,
  meaning,
  ...rest
}) {
  const taps = useOwnTaps(onPress, meaning);
  // In a browser Pressable answers the space bar only on a button, but checkboxes and radios must too.
  function toggleOnSpace(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  }
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onKeyDown={'aria-checked' in rest && !disabled ? toggleOnSpace : undefined}
      style={({ pressed, hovered }) => [
        style,
        hovered && hoveredStyle,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...taps}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
