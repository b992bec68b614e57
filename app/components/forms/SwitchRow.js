import { useRef } from 'react';
import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';
import { colors, sizes, space } from '../../constants/theme';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import useOwnTaps from '../ui/useOwnTaps';
import useRoom from '../ui/useRoom';

const browserThumb = Platform.OS === 'web' && { activeThumbColor: colors.text };

export default function SwitchRow({ icon, label, hint, value, onChange, disabled }) {
  // In large text the hint needs the whole width.
  const { large } = useRoom();
  const taps = useOwnTaps(() => !disabled && onChange(!value));
  // A Switch reports its change without the touch that made it.
  const touch = useRef(null);
  function noteTouch({ nativeEvent: { changedTouches, timestamp, timeStamp } }) {
    const { pageX, pageY } = changedTouches[0];
    touch.current = { pageX, pageY, timestamp, timeStamp };
  }
  function onSwitched() {
    taps.onPress({ nativeEvent: touch.current });
    touch.current = null;
  }
  const explanation = hint ? <Text variant="caption">{hint}</Text> : null;
  return (
    <View>
      <View style={styles.row}>
        {icon && !large && <Icon name={icon} color={colors.accent} />}
        <Pressable accessible={false} tabIndex={-1} {...taps} style={styles.words}>
          <Text variant="strong">{label}</Text>
          {!large && explanation}
        </Pressable>
        <Switch
          aria-label={label}
          value={Boolean(value)}
          onPointerDown={taps.onPointerDown}
          onTouchStart={noteTouch}
          onValueChange={onSwitched}
          disabled={disabled}
          trackColor={{ false: colors.controlBorder, true: colors.accent }}
          ios_backgroundColor={colors.controlBorder}
          thumbColor={colors.text}
          {...browserThumb}
        />
      </View>
      {large && explanation && <View style={styles.below}>{explanation}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  below: { paddingBottom: space.md },
  words: { flex: 1, minHeight: sizes.target, justifyContent: 'center', gap: 2, paddingVertical: space.md },
});
