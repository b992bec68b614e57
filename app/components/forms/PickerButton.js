import { Keyboard, StyleSheet } from 'react-native';
import { colors, sizes, space } from '../../constants/theme';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** The closed face of a phone's picker. */
export default function PickerButton({ label, shown, placeholder, open, onPress, disabled }) {
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={shown ?? placeholder}
      aria-expanded={open}
      disabled={disabled}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={styles.face}
    >
      <Text variant="input" color={shown ? colors.text : colors.label} style={styles.value}>
        {shown ?? placeholder}
      </Text>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color={colors.label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.md },
  value: { flex: 1 },
});
