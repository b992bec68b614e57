import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import { deskSizes } from '../ui/deskSizes';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

/** `checked` may be 'mixed'. With no `onPress` it only keeps its column's room. */
export default function TickBox({ label, checked, dense, onPress, ...rest }) {
  const target = [styles.target, dense && styles.denseTarget];
  if (!onPress) return <View style={target} />;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={target}
      {...rest}
    >
      <View style={[styles.box, dense && styles.denseBox, checked && styles.checked]}>
        {checked && (
          <Icon
            name={checked === 'mixed' ? 'remove' : 'checkmark'}
            size={dense ? 13 : 18}
            color={colors.onAccent}
          />
        )}
      </View>
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  // A click with Shift would otherwise select the text between two rows.
  target: { ...centred, width: sizes.target, height: sizes.target, userSelect: 'none' },
  denseTarget: { width: deskSizes.control, height: deskSizes.row - 1 },
  box: { ...centred, width: 24, height: 24, borderRadius: 6, borderWidth: 1.5, borderColor: colors.accent },
  denseBox: { width: 16, height: 16, borderRadius: 4, borderWidth: 1, borderColor: colors.controlBorder },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
});
