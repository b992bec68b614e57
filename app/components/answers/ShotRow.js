import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

export const SHOT_SIZE = 64;

/** A named photo in a form: its `thumbnail`, or the place for one, which `onTake` fills. */
export default function ShotRow({ shot: { label, required }, thumbnail, onTake }) {
  const pressable = onTake && !thumbnail;
  const need = required ? 'Required' : 'Optional';
  const Frame = pressable ? Touchable : View;
  return (
    <Frame
      {...(pressable && { 'aria-label': `Photograph: ${label}, ${need}`, onPress: onTake })}
      style={styles.row}
    >
      {thumbnail || (
        <View style={[styles.place, required && styles.needed]}>
          <Icon name="camera" size={24} color={required ? colors.accent : colors.label} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {!thumbnail && <Text variant="caption">{need}</Text>}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  place: {
    width: SHOT_SIZE,
    height: SHOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
  needed: { borderColor: colors.accent },
});
